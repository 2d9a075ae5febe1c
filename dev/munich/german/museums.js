export const museums = {
  'node/307738674': {
    name: 'Deutsches Jagd- und Fischereimuseum',
    history:
      'Dieses Museum sieht aus wie eine Kirche, weil es fünf Jahrhunderte lang eine war. Die Augustiner begannen ihre gotische Basilika kurz vor 1300 und kleideten sie 1620 barock ein. 1803 endeten die Gottesdienste, und heute gehört der Bau der Jagd und dem Angeln.',
    facts: [
      'Die Kirche war gleich zwei Johannes geweiht: dem Täufer und dem Evangelisten.',
      'Das Museum teilt sein Dach mit Läden und mit Büros des Polizeipräsidiums.',
    ],
  },
  'node/60013074': {
    name: 'Spielzeugmuseum',
    history:
      'Das Spielzeug hat eine feine Adresse: das Alte Rathaus, von dem aus München bis 1874 regiert wurde. Jörg von Halsbach baute den Saal in den 1470er-Jahren, in den Fünfzigern setzte man ihn wieder zusammen.',
    facts: [
      'Derselbe Baumeister errichtete die Frauenkirche.',
      'Der Turm sieht mittelalterlich aus und wurde 1974 fertig.',
    ],
  },
  'node/261030708': {
    name: 'Residenzmuseum und Schatzkammer',
    history:
      'Bayerns Kronschatz blieb im Schloss, als die Herrscher 1918 auszogen. Diesen Flügel, den Königsbau, ließ Leo von Klenze ab 1826 wie einen italienischen Palast des 15. Jahrhunderts aussehen.',
    facts: [
      'Der Bau des Flügels dauerte neun Jahre, die Reparatur nach dem Krieg vierundzwanzig.',
      'Links und rechts der erhöhten Mitte liegen Dachterrassen.',
    ],
  },
  'node/307729970': {
    name: 'Deutsches Theatermuseum',
    history:
      'Hier erzählen Erinnerungsstücke die Geschichte der deutschen Bühne. Der lange Bau über den Nordarkaden des Hofgartens war immer zum Schauen da: Er entstand ab 1779 als Gemäldegalerie.',
    facts: [
      'Das Museum selbst ist über hundert Jahre alt.',
      'Den Wiederaufbau des Flügels plante Josef Wiedemann 1952.',
    ],
  },
  'node/443435665': {
    name: 'Feuerwehrmuseum',
    history:
      'Münchens Feuerwehr bewahrt ihre Geschichte in der Hauptwache auf. Das Haus von 1904 ist ein erstaunlich verspielter Arbeitsplatz, mit Arkaden, einer Loggia und geschwungenen Giebeln.',
    facts: [
      'Seine fünf Geschosse mischen Jugendstil mit barocken Schnörkeln.',
      'Es brauchte zwei Architekten: Carl Hocheder den Älteren und Robert Rehlen.',
    ],
  },
  'node/656253064': {
    name: 'Bier- und Oktoberfestmuseum',
    history:
      'Das Museum des Münchner Biers zwängt sich in ein Bürgerhaus mit vier niedrigen Stockwerken. Unten ist es vermutlich spätgotisch, im 17. und 18. Jahrhundert wurde aufgestockt.',
    facts: [
      'Eine Treppe wie seine nennt man Himmelsleiter.',
      '2005 gewann das Haus einen Fassadenpreis der Stadt.',
    ],
  },
  'way/24164434': {
    name: 'Jüdisches Museum',
    history:
      'Das Museum widmet sich dem jüdischen Leben und der jüdischen Kultur in München. Mit einem Kulturhaus und der Synagoge Ohel Jakob bildet es das Jüdische Zentrum am St.-Jakobs-Platz.',
    facts: [
      'Der Glaswürfel auf der Synagoge nebenan steht für ein Zelt und erinnert an vierzig Jahre in der Wüste.',
      'Das Hauptportal der Synagoge wurde in Budapest gefertigt.',
    ],
  },
  'way/25695553': {
    name: 'Museum Fünf Kontinente',
    history:
      'Ein Haus, das Bayern vorzeigen sollte, nimmt heute die ganze Welt auf. Eduard Riedel entwarf es für das Bayerische Nationalmuseum, gebaut wurde von 1858 bis 1865.',
    facts: [
      'Im ersten Stock hat ein Teil der ursprünglichen Wandbilder überdauert.',
      'Seine Bauweise hat einen eigenen Namen: Maximilianstil.',
    ],
  },
  'relation/2360164': {
    name: 'Münchner Stadtmuseum',
    history:
      'Die Stadt verwahrt ihre Erinnerungen dort, wo früher ihre Waffen lagen. Lukas Rottaler vollendete das spätgotische Zeughaus 1493, und von dort hat sich das Museum um zwei Höfe ausgebreitet.',
    facts: [
      'Eine Sammlung gehört den Puppen, eine andere den Musikinstrumenten.',
      'Das Portal am Anbau sieht nach Renaissance aus und stammt aus den 1920er-Jahren.',
    ],
  },
  'relation/3866522': {
    name: 'Deutsches Museum',
    history:
      'Eines der größten Technikmuseen der Welt zieht sich rund 500 Meter an der Isar entlang. Die Arbeiten begannen 1906 nach Plänen Gabriel von Seidls, und allein das Haupthaus brauchte neunzehn Jahre.',
    facts: [
      'Unter dem klassischen Kleid steckt Stahlbeton.',
      'Die Kuppeln auf dem Dach sind Sternwarten.',
      'Sein voller Name verspricht Meisterwerke der Naturwissenschaft und Technik.',
    ],
  },
};
