import { credits } from '../credits.js';

export const fountains = [
  {
    osmRef: 'way/117873670',
    name: 'Fish Fountain',
    lat: 48.13724,
    lon: 11.57616,
    history:
      'A bronze carp has pride of place on Marienplatz. Josef Henselmann made the fountain in 1954, and found room on it for three figures from its forerunner of the 1860s.',
    facts: [
      'Three more figures from the old fountain ended up inside one of the town gates.',
      'The basin is cut from shell limestone.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/599314016',
    name: 'Mercury Fountain',
    lat: 48.13615,
    lon: 11.57899,
    history:
      'Mercury has done some travelling. Designed by Friedrich von Thiersch in 1902, his fountain was set up on Maximiliansplatz in 1911 and only landed here in 1975.',
    facts: [
      'The figure copies one made by Giambologna around 1580.',
      'Thiersch also worked on a larger scale: he built the city’s domed law courts.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/599314051',
    name: 'Wolf Fountain',
    lat: 48.1384,
    lon: 11.58094,
    history:
      'A fairy tale is playing out in the middle of this little square. Heinrich Düll and Georg Pezold set their wolf here in 1904.',
    facts: [
      'It is also called the Little Red Riding Hood Fountain.',
      'The square, Am Kosttor, bears the name of a gate.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/699694753',
    name: 'Fountain of the Norns',
    lat: 48.14273,
    lon: 11.57186,
    history:
      'The Norns stand holding a bowl between them, with three basins at their feet. Hubert Netzer made them in 1907 for a much busier spot.',
    facts: [
      'The fountain was moved here from Karlsplatz in 1964.',
      'It is carved from shell limestone.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/3043955632',
    name: 'Wittelsbach Fountain',
    lat: 48.14132,
    lon: 11.56932,
    history:
      'Adolf von Hildebrand spread this broad fountain across the end of the park between 1891 and 1895. Two bowls rise in the middle, with a sculpted group on either side.',
    facts: [
      'The bowls are shell limestone, but the figures are marble.',
      'The left-hand group was damaged in the war and restored by Theodor Georgii.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/26558549',
    name: 'Neptune Fountain',
    lat: 48.14128,
    lon: 11.56522,
    history:
      'A colossal Neptune commands this pool in the manner of the great Baroque fountains. He is much younger than he acts: Joseph Wackerle made him in 1937.',
    facts: [
      'He arrived just as the garden around him became a city park.',
      'The fountain is lit after dark.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/201633475',
    name: 'Richard Strauss Fountain',
    lat: 48.13866,
    lon: 11.56959,
    history:
      'An opera is wrapped around this bronze column. Hans Wimmer covered it with scenes from Richard Strauss’s Salome, and balanced a bowl on top.',
    facts: ['It also goes by the name Salome Fountain.', 'The sculptor dated it 1961.'],
    ...credits.monuments,
  },
];
