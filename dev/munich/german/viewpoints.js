export const viewpoints = {
  'way/225984496': {
    name: 'Alter Peter',
    history:
      'Der Alte Peter ist der Turm der ältesten Kirche der Innenstadt. Rund um St. Peter lebten schon Mönche, bevor München 1158 offiziell gegründet wurde. Seine heutige Gestalt hat der Turm seit 1621, und den Aufstieg belohnt er mit einem Blick über die ganze Stadt.',
    facts: ['Er ist 91 Meter hoch.', 'Unter der gotischen Kirche liegt eine romanische.'],
  },
  'node/596134014': {
    name: 'Turm des Neuen Rathauses',
    history:
      'Er sieht mittelalterlich aus, doch dieser 85 Meter hohe Turm ist ein Kind des frühen 20. Jahrhunderts. Georg von Hauberrisser baute rund vierzig Jahre am Rathaus, begann 1867 im Osten und hob sich den Turm bis zuletzt auf. Jeden Tag drängen sich unten die Leute für das Glockenspiel.',
    facts: [
      'Das Rathaus hat 400 Zimmer.',
      'Fast der ganze Keller ist ein Wirtshaus.',
      'Auf dem Balkon im ersten Stock werden Fußballtitel gefeiert.',
    ],
  },
  'way/222512592': {
    name: 'Südturm der Frauenkirche',
    history:
      'Die Zwillingstürme des Doms beherrschen Münchens Silhouette, und dieser hier hat die Aussicht. Die Backsteinkirche stand 1488, ihre berühmten runden Hauben kamen erst 1524 und 1525 dazu.',
    facts: ['Dem Turm fehlt nur wenig zu 100 Metern.', 'Der Ausguck ist zugleich ein Glockenturm.'],
  },
};
