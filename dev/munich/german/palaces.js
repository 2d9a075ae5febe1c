export const palaces = {
  'relation/7456359': {
    name: 'Residenz',
    history:
      'Am Anfang stand im 14. Jahrhundert eine kleine Burg mit Wassergraben. Generationen von Wittelsbacher Herzögen, Kurfürsten und Königen bauten an und regierten Bayern von hier aus bis 1918.',
    facts: [
      'Das Schloss legt sich um acht Höfe.',
      'Unter der Nordostecke verbergen sich Reste der mittelalterlichen Burg.',
      'Sein Rokokotheater wurde 1956 in einem anderen Flügel wieder aufgebaut.',
    ],
  },
  'way/91268641': {
    name: 'Palais Holnstein',
    history:
      'François de Cuvilliés der Ältere begann dieses Rokokohaus 1735 für den Adel. 1818 schlug es einen frommeren Weg ein und wurde zum Palais des Erzbischofs.',
    facts: [
      'Es ist auch als Palais Königsfeld bekannt.',
      'Hinter der Schaufassade umschließen seine Flügel einen Hof.',
    ],
  },
  'way/25507219': {
    name: 'Palais Ludwig Ferdinand',
    history:
      'Leo von Klenze entwarf dieses Palais 1825 und machte ihm das schönste Kompliment eines Architekten: Er wohnte 25 Jahre darin. Später zog Siemens mit Büros ein.',
    facts: [
      'Um 1850 wuchs es um drei Fensterachsen nach Westen.',
      'Die Eingangsseite liegt um die Ecke, im Osten.',
    ],
  },
  'relation/1380364': {
    name: 'Palais Lerchenfeld',
    history:
      'Der üppige Barockstuck entstand irgendwann nach 1726, wohl nach einem Entwurf von Ignaz Anton Gunetzrhainer. Er ist eine Maske: Der Krieg zerstörte das Palais, das Haus dahinter stammt von 1957.',
    facts: [
      'Hinter die festliche Front zog das Bestattungsamt der Stadt.',
      'Beim Münchner Fassadenpreis 2005 bekam es ein Lob.',
    ],
  },
  'relation/6618880': {
    name: 'Palais Toerring-Jettenbach',
    history:
      'München gab seine Briefe einst in einem Stück Florenz auf. In den 1830er-Jahren setzte Leo von Klenze der Hauptpost diese lange Bogenhalle vor. Die Idee lieh er sich von Brunelleschis Findelhaus.',
    facts: [
      'Dreizehn Bögen stehen in der Reihe.',
      'Friedrich Bürklein führte den Entwurf ab 1858 an der Ost- und Südseite weiter.',
    ],
  },
  'relation/14897': {
    name: 'Justizpalast',
    history:
      'Dieser Palast wurde für das Recht gebaut, und kein Fürst hätte mehr verlangen können. Friedrich von Thiersch türmte zwischen 1891 und 1897 vier Geschosse neubarocker Pracht auf.',
    facts: [
      'Bei aller alten Tracht ist die Kuppel aus Eisen und Glas.',
      'Im Block verstecken sich zwei Höfe.',
    ],
  },
  'way/95545771': {
    name: 'Palais Rechberg',
    history:
      'Dieses Haus von 1678 hatte selten seine Ruhe. Jean-Baptiste Métivier, der hier wohnte, baute es um 1817 um, und die 1870er-Jahre brachten mehr Höhe und ein neues Gesicht zur Straße.',
    facts: [
      'Man kennt es auch als Radspielerhaus.',
      'Sein Garten hütet zwei Brunnen aus dem 18. Jahrhundert.',
    ],
  },
};
