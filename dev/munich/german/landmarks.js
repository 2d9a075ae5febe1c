export const landmarks = {
  'way/23632546': {
    name: 'Hofbräuhaus',
    history:
      'Münchens berühmtestes Wirtshaus bekam seine heutige Form 1897, als Max Littmann ältere Häuser zu einem malerischen Ganzen im Stil der Renaissance verband. Rund 2.500 Gäste finden Platz.',
    facts: [
      'Stammgäste halten ihre eigenen Krüge unter Verschluss.',
      'Die Brauerei dahinter gehört dem Staat.',
      'Such den Löwen auf dem Brunnen im Biergarten.',
    ],
  },
  'way/240014249': {
    name: 'Viktualienmarkt',
    history:
      'Das ist Münchens Speisekammer, voll mit Obst, Fisch, Fleisch und Gewürzen. Über den Ständen steht ein weiß-blauer Maibaum, und wenn es warm ist, öffnet dazwischen ein Biergarten.',
    facts: [
      'Nach bayerischem Brauch muss ein gestohlener Maibaum ausgelöst werden, meist mit Bier.',
      'Im Leberkäse der Metzger steckt weder Leber noch Käse.',
      'Aus dem Kartoffelbrunnen und dem Honigbrunnen fließt Trinkwasser.',
    ],
  },
  'way/25505402': {
    name: 'Feldherrnhalle',
    history:
      'König Ludwig I. wollte das bayerische Heer ehren und schaute dafür nach Florenz. Friedrich von Gärtner nahm sich die Loggia dei Lanzi zum Muster und vollendete die offene Halle 1844.',
    facts: [
      'Die beiden Feldherren aus Bronze sind Tilly und Wrede.',
      'Die Marmorlöwen traten ihren Dienst erst 1906 an.',
    ],
  },
  'way/23458583': {
    name: 'Nationaltheater',
    history:
      'München hat seine Oper dreimal gebaut. Karl von Fischers Theater von 1818 brannte bald ab, Leo von Klenzes Ersatz wurde 1943 zerstört, und das Haus vor dir war 1963 fertig.',
    facts: [
      'Schau nach oben: Die Front hat zwei Giebel hintereinander.',
      'Hier ist die Bayerische Staatsoper zu Hause.',
    ],
  },
  'way/233918201': {
    name: 'Ruffinihaus',
    history:
      'Gabriel von Seidl machte aus einem Block mit Läden und Wohnungen fast ein Stück Konditorkunst. Die bunten Fassaden von 1905 sind dick mit Stuck nach Art des Barock belegt.',
    facts: [
      'Der Block hat nur drei Seiten.',
      'Jede hat ihre eigene Adresse: Rindermarkt, Rosental und Sendlinger Straße.',
    ],
  },
  'way/4240786': {
    name: 'Max-Joseph-Denkmal',
    history:
      'Seit 1835 thront König Max I. Joseph über diesem Platz. Drei Männer brachten ihn hierher: Leo von Klenze entwarf, Christian Daniel Rauch modellierte und Johann Baptist Stiglmaier goss.',
    facts: [
      'Acht Laternen stehen im Kreis um ihn.',
      'Vermutlich waren sie Probestücke für das Gaslicht, das 1846 anging.',
    ],
  },
  'node/282330035': {
    name: 'Denkmal für Ludwig I.',
    history:
      'Seit 1862 sitzt König Ludwig I. über dem Odeonsplatz im Sattel. Max von Widnmann formte die Bronze, Ferdinand von Miller goss sie.',
    facts: [
      'Ein Jahr später schufen beide die Statue eines Dichters, die Ludwig selbst aufstellen ließ.',
      'Die große Halle am Ende des Platzes entstand auf seinen Wunsch.',
    ],
  },
  'node/282331992': {
    name: 'Denkmal für Kurfürst Maximilian I.',
    history:
      'Kurfürst Maximilian I. reitet überlebensgroß über den Wittelsbacherplatz. Die Bronze von 1839 ist das gemeinsame Werk von Bertel Thorwaldsen und Leo von Klenze.',
    facts: [
      'Klenze wohnte 25 Jahre lang an genau diesem Platz.',
      'Der Stein des Sockels heißt Granitmarmor.',
    ],
  },
  'node/658947409': {
    name: 'Schillerdenkmal',
    history:
      'Friedrich Schiller steht in Bronze an der Ostspitze der Anlagen am Maximiliansplatz. Max Widnmann entwarf die Statue, Ferdinand von Miller goss sie.',
    facts: [
      'Die Inschrift sorgt dafür, dass du den Stifter kennst: König Ludwig I.',
      'Versuch, die Jahreszahl MDCCCLXIII zu lesen. Heraus kommt 1863.',
    ],
  },
  'node/699687227': {
    name: 'Liebigdenkmal',
    history:
      'Justus Liebig sitzt am oberen Ende seiner eigenen Treppe. Michael Wagmüller begann die Figur, erlebte ihr Ende aber nicht, und Wilhelm von Rümann vollendete das Denkmal von 1883.',
    facts: [
      'Der Marmor kam aus Carrara.',
      'Rümann meißelte später die beiden Löwen am Odeonsplatz.',
    ],
  },
  'node/801551587': {
    name: 'Harmlos',
    history:
      'Diese Marmorfigur an der Ecke des Hofgartens geht auf das Jahr 1803 zurück. Sie stammt von Franz Jakob Schwanthaler und trägt einen der sanftesten Namen der Stadt.',
    facts: [
      'Ihr Name ist eigentlich ein Eigenschaftswort.',
      'Du siehst eine Kopie. Das Original steht geschützt in einem Museum.',
    ],
  },
  'node/292910962': {
    name: 'Kriegerdenkmal',
    history:
      'Dieses Denkmal gilt den Gefallenen des Ersten Weltkriegs. Karl Knappe, Thomas Wechs und Eberhard Finsterwalder errichteten es zwischen 1924 und 1926 vor dem damaligen Armeemuseum.',
    facts: [
      'Bernhard Bleekers liegender Soldat war aus rotem Marmor. 1972 trat eine Kopie aus Bronze an seine Stelle.',
      'Das frühere Museum ist heute die Bayerische Staatskanzlei.',
    ],
  },
  'node/677225858': {
    name: 'Bismarckdenkmal',
    history:
      'Otto von Bismarck steht am Isarufer, gleich nördlich der Boschbrücke. Fritz Behn meißelte den Gründer des Deutschen Reichs 1931.',
    facts: [
      'Die Inschrift nennt ihn auch einen Ehrenbürger Münchens.',
      'Der Stein ist Porphyr aus Rochlitz.',
    ],
  },
};
