export const parks = {
  'way/150797532': {
    name: 'Hofgarten',
    history:
      'Zwischen 1613 und 1617 legte der Hof seinen Garten neben der Residenz an. Arkaden schützen zwei Seiten, und das italienische Muster der Beete kehrte nach 1945 zurück. In der Mitte steht seit 1615 der Dianatempel.',
    facts: [
      'Die Figur auf der Kuppel des Tempels ist die Kopie einer bronzenen Bavaria von etwa 1590.',
      'Fresken aus den 1820er-Jahren säumen die Arkade am Gartentor.',
    ],
  },
  'way/144135867': {
    name: 'Alter Botanischer Garten',
    history:
      'Friedrich Ludwig von Sckell gestaltete dieses Gelände zwischen 1808 und 1814 für die Botanik. In den 1930er-Jahren wurde daraus ein Park für alle.',
    facts: [
      'An seiner Nordseite stand von 1854 bis 1931 der Glaspalast.',
      'Seinen Platz haben ein Café und ein Ausstellungspavillon eingenommen.',
    ],
  },
  'way/3812129': {
    name: 'Dichtergarten',
    history:
      'Der Dichtergarten liegt gleich hinter dem Hofgarten und pflegt vornehmen Umgang. Such die Denkmäler für Heinrich Heine und Fjodor Tjutschew, und das für Chopin, der sich unter die Dichter gemischt hat.',
    facts: [
      'Sein Konfuzius war ein Geschenk der chinesischen Provinz Shandong.',
      'Sein zweiter Name klingt weniger lyrisch: Finanzgarten.',
    ],
  },
  'way/158913019': {
    name: 'Nußbaumpark',
    history:
      'Dieser grüne Keil entstand im 19. Jahrhundert gleich vor dem Sendlinger Tor. Zwei Büsten wachen über ihn, die von Ernest von Grossi und die von Friedrich Bezold.',
    facts: [
      'Grossis Büste, ein Werk Ludwig Schwanthalers, ist 69 Jahre älter als ihr Sockel.',
      'Bezolds Denkmal ist zugleich ein Brunnen.',
    ],
  },
  'way/17952908': {
    name: 'Auf der Insel',
    history:
      'Über diese Isarinsel herrscht der Gott des falschen Flusses. Adolf von Hildebrand vollendete seinen Vater-Rhein-Brunnen 1903, und ein Teil des Parks ordnet sich um ihn.',
    facts: [
      'Vater Rhein stand zuerst in Straßburg und zog 1932 hierher.',
      'Der Name des Parks sagt schlicht, wo er liegt.',
    ],
  },
};
