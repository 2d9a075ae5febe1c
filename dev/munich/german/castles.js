export const castles = {
  'node/5418220511': {
    name: 'Alter Hof',
    history:
      'Vor der Residenz gab es diesen Hof. Mitte des 13. Jahrhunderts machten ihn die Wittelsbacher zu ihrem ersten Sitz in München. Vieles ist seither neu gebaut worden, doch Turm und Erker des Südflügels blicken seit etwa 1460 auf ihn herab.',
    facts: [
      'Im Westflügel stecken Mauern aus dem 14. Jahrhundert.',
      'Die gemalten Muster außen greifen einen Schmuck des 15. und 16. Jahrhunderts auf.',
    ],
  },
  'way/36944085': {
    name: 'Maxturm',
    history:
      'Ein Turm ist alles, was von der Herzog-Max-Burg blieb, einem weitläufigen Schloss der 1590er-Jahre. Den Rest nahm der Krieg. In den Fünfzigern umgaben Theo Pabst und Sep Ruf den Überlebenden mit klaren Flachdachbauten.',
    facts: [
      'Er ist 30 Meter hoch.',
      'Seine modernen Nachbarn entstanden für die Justiz und die Verwaltung des Erzbischofs.',
    ],
  },
  'way/337782843': {
    name: 'Sendlinger Tor',
    history:
      'Seit dem 15. Jahrhundert bewachen zwei Türme diesen Weg in die Stadt. Arnold Zenetti setzte das Tor 1860 instand, und nach dem Krieg musste es noch einmal geflickt werden.',
    facts: [
      'Zähl nach: Jeder Turm hat sechs Seiten.',
      'Der große Bogen wirkt mittelalterlich, stammt aber erst von 1906.',
    ],
  },
  'relation/6035286': {
    name: 'Isartor',
    history:
      'Wer 1337 hier ankam, stand vor einer kleinen Festung: erst ein ummauerter Vorhof, dahinter ein breiter Torturm. Fünf Jahrhunderte später richtete Friedrich von Gärtner sie wieder her, und Bernhard Neher malte 1835 ein Fresko dazu.',
    facts: ['Beide Seitentürme haben acht Ecken.', 'Die Turmuhren sind Neulinge von 2005.'],
  },
  'way/52103816': {
    name: 'Karlstor',
    history:
      'Seit etwa 1300 steht dieses Tor am Westrand der Altstadt. Seinen Hauptturm hat es unterwegs verloren, und was übrig war, kleidete Arnold Zenetti ab 1861 neugotisch ein.',
    facts: [
      'Bis 1791 hieß es Neuhauser Tor.',
      'Drei Bronzefiguren im mittleren Bogen standen früher auf dem Fischbrunnen am Marienplatz.',
    ],
  },
  'way/400525847': {
    name: 'Löwenturm',
    history:
      'Sein Alter behält der Löwenturm für sich: Am ehesten kommt das 15. Jahrhundert infrage. Seine nackten Ziegel ragen dort auf, wo Münchens allererste Befestigung verlief.',
    facts: [
      'Er steht über dem Bett des Bachs, der den Stadtgraben füllte.',
      'Die Zinnen sind ein neugotischer Nachtrag.',
    ],
  },
  'way/554606330': {
    name: 'Jungfernturm',
    history:
      'An diesen rauen Ziegeln läuft man leicht vorbei, dabei sind sie eines der seltenen Stücke Stadtmauer über der Erde. Die ältesten Teile gehen auf die Zeit um 1300 zurück. Darin sitzt eine Wand des Jungfernturms, der kurz vor 1500 dazukam.',
    facts: [
      'Erhalten ist die Seite, die zur Stadt schaute.',
      'Selbst die Tafel, die an den Turm erinnert, ist eine Antiquität aus dem 19. Jahrhundert.',
    ],
  },
};
