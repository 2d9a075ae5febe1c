import { credits } from '../credits.js';
import { trace } from '../grid.js';

export const parks = [
  {
    osmRef: 'way/150797532',
    name: 'Hofgarten',
    lat: 48.14288,
    lon: 11.58003,
    outline: [trace('789,438.5 782.5,425 811.5,419 818,433')],
    history:
      'The court laid out its garden beside the Residenz between 1613 and 1617. Arcades shelter two sides, and the Italian pattern of its beds was brought back after 1945. In the middle stands the Temple of Diana, there since 1615.',
    facts: [
      'The figure on the temple’s dome is a copy of a bronze Bavaria from about 1590.',
      'Frescoes from the 1820s line the arcade by the garden gate.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/144135867',
    name: 'Old Botanical Garden',
    lat: 48.14172,
    lon: 11.56412,
    outline: [
      trace(
        '661,407 620.5,419.5 624,424.5 629.5,426.5 636.5,427.5 642.5,426 639.5,421 647.5,418.5 650.5,423.5 658.5,419 661.5,413',
      ),
    ],
    history:
      'Friedrich Ludwig von Sckell laid out this ground for botanists between 1808 and 1814. In the 1930s it was remade as a park for everyone.',
    facts: [
      'A palace of glass, the Glaspalast, stood on its north side from 1854 to 1931.',
      'A café and an exhibition pavilion have taken the palace’s place.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/3812129',
    name: 'Dichtergarten',
    lat: 48.14422,
    lon: 11.58103,
    outline: [trace('803.5,448.5 820.5,445 829,439.5 819.5,436 791.5,442 792,443 800.5,442')],
    history:
      'The Poets’ Garden lies just behind the Hofgarten and keeps distinguished company. Look for the memorials to Heinrich Heine and Fyodor Tyutchev, and for Chopin, who has slipped in among the writers.',
    facts: [
      'Its Confucius was a present from the Chinese province of Shandong.',
      'Its other name is less lyrical: Finanzgarten, the Finance Garden.',
    ],
    ...credits.map,
  },
  {
    osmRef: 'way/158913019',
    name: 'Nußbaumpark',
    lat: 48.13269,
    lon: 11.56396,
    outline: [
      trace('630,319 625.5,329 626,331.5 653.5,335 651,334 644.5,333.5 645.5,329.5 649,328'),
    ],
    history:
      'This wedge of green was laid out in the 19th century, just outside the Sendlinger Tor. Two busts watch over it, of Ernest von Grossi and Friedrich Bezold.',
    facts: [
      'Grossi’s bust, by Ludwig Schwanthaler, is 69 years older than its pedestal.',
      'Bezold’s memorial of 1914 doubles as a fountain.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/17952908',
    name: 'Auf der Insel',
    lat: 48.13272,
    lon: 11.58701,
    outline: [trace('858.5,321 864,326.5 874.5,336 881.5,334.5 867,318.5')],
    history:
      'The god of the wrong river presides over this island in the Isar. Adolf von Hildebrand finished his Father Rhine fountain in 1903, and part of the park is arranged around it.',
    facts: [
      'Father Rhine first stood in Strasbourg, and moved here in 1932.',
      'The park’s name simply means “on the island”.',
    ],
    ...credits.monuments,
  },
];
