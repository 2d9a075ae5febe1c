export const churches = {
  'way/225698612': {
    name: 'Frauenkirche',
    history:
      'Jörg von Halsbach begann Münchens riesigen Backsteindom 1468. Der Sage nach kam der Teufel zur Besichtigung, blieb am Eingang stehen und spottete über eine Kirche, die scheinbar keine Fenster hatte.',
    facts: [
      'Ein schwarzer Fußabdruck zeigt, wo er stand. Er überstand den Krieg, der innen vieles zerstörte.',
      'Die Halle soll 20.000 Menschen fassen.',
    ],
  },
  'way/25514390': {
    name: 'Theatinerkirche',
    history:
      'Diese Kirche ist der Dank für ein Baby. Als 1662 der lang ersehnte Erbe kam, antworteten Kurfürst Ferdinand Maria und Henriette Adelaide von Savoyen mit italienischem Barock und einer 71 Meter hohen Kuppel.',
    facts: [
      'Die beiden Türme fehlten im ersten Plan.',
      'Die Fassade wurde erst 1768 fertig, über hundert Jahre nach Baubeginn.',
      'Ihr Vorbild ist Sant’Andrea della Valle in Rom.',
    ],
  },
  'way/36943165': {
    name: 'St. Michael',
    history:
      'Herzog Wilhelm V. wollte ein Bollwerk der Gegenreformation und baute den Jesuiten ab 1583 diese gewaltige Halle unter einem Tonnengewölbe. Sie gab dem frühen Barock in ganz Süddeutschland den Ton vor.',
    facts: [
      'Nördlich der Alpen ist keine Renaissancekirche größer.',
      'In der Gruft liegt Ludwig II., der Märchenkönig.',
    ],
  },
  'way/47515468': {
    name: 'Asamkirche',
    history:
      'Die Brüder Cosmas Damian und Egid Quirin Asam bauten dieses schmale Barockwunder zwischen 1733 und 1746 und wollten es für sich behalten. Die Bürger protestierten, bis man sie einließ.',
    facts: ['Innen läuft eine Empore ganz herum.', 'Du betrittst sie durch einen ovalen Vorraum.'],
  },
  'way/48605346': {
    name: 'Allerheiligenkirche am Kreuz',
    history:
      'Schlichte Ziegel und ein hoher Turm kennzeichnen diese kleine gotische Kirche von etwa 1485. Im 17. und 18. Jahrhundert kam manches dazu, Ende der Vierzigerjahre baute man sie einfacher wieder auf.',
    facts: ['Der Raum ist nur drei Joche lang.', 'Der Turm kam etwas später und steht am Chor.'],
  },
  'way/53157733': {
    name: 'Herzogspitalkirche',
    history:
      'Zwei Epochen teilen sich diese Adresse. Die Kirche schufen Alexander von Branca und Herbert Groethuysen Mitte der Fünfziger, doch im Hof lebt ein Barockturm von 1728 weiter.',
    facts: [
      'Der alte Turm stammt von Johann Andrea Trubillio.',
      'Zum fünfstöckigen Kloster aus Ziegeln gehörte einst ein Wohnheim für Mädchen.',
    ],
  },
  'way/83892492': {
    name: 'Damenstiftskirche',
    history:
      'Johann Baptist Gunetzrhainer baute diese spätbarocke Kirche zwischen 1732 und 1735. Das Schauspiel findet innen statt, wo kühn geformte Wände zu einer Kuppel aufsteigen.',
    facts: [
      'Sie ist der heiligen Anna geweiht.',
      'Einem anderen Gunetzrhainer, Ignaz Anton, schreibt man ein Palais in derselben Straße zu.',
    ],
  },
  'way/88438056': {
    name: 'Salvatorkirche',
    history:
      'Diese Ziegelkirche wurde 1494 für einen Friedhof vollendet. Seit 1829 hören ihre spätgotischen Mauern die griechisch-orthodoxe Liturgie.',
    facts: [
      'Sie stand nach nur etwa zwei Jahren.',
      'Geh außen herum zum Chor: Er endet in einem Vieleck.',
    ],
  },
  'way/91268639': {
    name: 'Dreifaltigkeitskirche',
    history:
      'Giovanni Antonio Viscardi hat seine Kuppelkirche nie fertig gesehen. Der Bau begann 1711. Nach seinem Tod übernahm Enrico Zuccalli und vollendete ihn 1718.',
    facts: [
      'Ihr Turm steht abseits, weiter nördlich auf dem Klostergelände.',
      'Hinter der reichen Fassade sammelt sich alles um einen Raum in der Mitte.',
    ],
  },
  'way/125213617': {
    name: 'Bürgersaal',
    history:
      'Diese Barockfassade von 1710 steht brav in der Häuserreihe und verbirgt zwei Kirchen übereinander. Den Entwurf zeichnete Giovanni Antonio Viscardi.',
    facts: [
      'In der unteren Kirche liegt Pater Rupert Mayer begraben.',
      'Dem Namen nach ist sie gar keine Kirche, sondern ein Saal.',
    ],
  },
  'way/388187792': {
    name: 'Allerheiligen-Hofkirche',
    history:
      'Leo von Klenze gab dem Königshof eine byzantinische Kirche hinter romanisch anmutender Front, fertig war sie 1837. Nach dem Krieg blieb sie jahrzehntelang beschädigt. Als Saal für Kultur ist sie zurückgekehrt.',
    facts: [
      'Ein Notdach von Hans Döllgast rettete sie 1971, der Wiederaufbau dauerte bis 2003.',
      'Die Front besteht aus grünem Sandstein aus Kelheim.',
    ],
  },
  'way/400412297': {
    name: 'St. Willibrord',
    history:
      'Münchens kleine englische Kirche entstand 1912 und 1913, neugotisch und aus unverputzten Ziegeln. Heute gehört sie den Altkatholiken.',
    facts: [
      'Zuerst war sie dem heiligen Georg geweiht.',
      'Das Grün ringsum folgt der Linie der alten Befestigung.',
    ],
  },
  'way/91010431': {
    name: 'Karmeliterkirche',
    history:
      'Die frühbarocke Kirche der Karmeliten von 1660 zog kurz nach 1800 einen klassizistischen Mantel an. 1944 schwer getroffen, wurde sie außen repariert und innen aufgeteilt und nahm das Archiv des Erzbistums auf.',
    facts: [
      'Gegen den Brauch zeigte die Kirche nach Westen.',
      'Sie war dem heiligen Nikolaus geweiht.',
    ],
  },
  'way/4239284': {
    name: 'St. Matthäus',
    history:
      'Gustav Gsaenger zeichnete diese evangelische Bischofskirche in weiten, ungleichen Schwüngen. Ab 1953 wuchs sie aus Stahlbeton empor, mit einem Glockenturm wie ein italienischer Campanile.',
    facts: [
      'Eine einzige Dachwelle deckt Kirche, Gemeindesaal und die Wohnung des Mesners.',
      'Das Marmormosaik in der Apsis schuf Angela Gsaenger.',
    ],
  },
  'way/19330628': {
    name: 'St. Lukas',
    history:
      'Eine große Kuppel erhebt sich über dieser evangelischen Kirche an der Isar. Albert Schmidt baute sie zwischen 1893 und 1896, in einem Stil auf halbem Weg von der Romanik zur Gotik.',
    facts: [
      'Trotz ihrer Masse stand sie nach etwa drei Jahren.',
      'Sie ist um eine Mitte geplant statt entlang eines Langhauses.',
    ],
  },
};
