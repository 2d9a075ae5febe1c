import { credits } from '../credits.js';

export const castles = [
  {
    osmRef: 'node/5418220511',
    name: 'Alter Hof',
    lat: 48.1382,
    lon: 11.57801,
    history:
      'Before the Residenz there was this courtyard. The Wittelsbachs made it their first Munich seat in the mid-1200s, and although much has been rebuilt, the tower and oriel of the south wing still look down from about 1460.',
    facts: [
      'The west wing hides walls from the 1300s.',
      'The painted patterns outside renew a decoration of the 15th and 16th centuries.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/36944085',
    name: 'Maxturm',
    lat: 48.14069,
    lon: 11.56964,
    history:
      'One tower is all that is left of the Herzog-Max-Burg, a sprawling palace of the 1590s. War took the rest. In the 1950s Theo Pabst and Sep Ruf surrounded the survivor with crisp, flat-roofed blocks.',
    facts: [
      'It stands 30 metres tall.',
      'Its modern neighbours were built for the law courts and the archbishop’s offices.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/337782843',
    name: 'Sendlinger Tor',
    lat: 48.13405,
    lon: 11.56772,
    history:
      'Two towers have guarded this way into town since the 1400s. Arnold Zenetti restored the gate in 1860, and it needed patching again after the war.',
    facts: [
      'Count the sides: each tower has six.',
      'The great arch looks medieval, but dates only from 1906.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'relation/6035286',
    name: 'Isartor',
    lat: 48.13511,
    lon: 11.58183,
    history:
      'Anyone entering here in 1337 met a small fortress: a walled forecourt, with a broad gate tower behind it. Five centuries later Friedrich von Gärtner restored it, and Bernhard Neher added a fresco in 1835.',
    facts: [
      'Both flanking towers are eight-sided.',
      'The tower clocks are newcomers, fitted in 2005.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/52103816',
    name: 'Karlstor',
    lat: 48.13901,
    lon: 11.56676,
    history:
      'This gate has stood at the western edge of the old town since about 1300. It lost its main tower along the way, and in 1861 Arnold Zenetti began dressing what remained in Gothic Revival style.',
    facts: [
      'Until 1791 it was called the Neuhauser Tor.',
      'Three bronze figures in the middle archway once stood on the Fish Fountain in Marienplatz.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/400525847',
    name: 'Löwenturm',
    lat: 48.13585,
    lon: 11.57398,
    history:
      'The Lion Tower keeps its age to itself: the best guess is the 1400s. Its bare brick rises where Munich’s very first defences once ran.',
    facts: [
      'It stands over the bed of the stream that filled the town moat.',
      'The battlements are a Gothic Revival afterthought.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/554606330',
    name: 'Jungfernturm',
    lat: 48.14214,
    lon: 11.57421,
    history:
      'This stretch of rough brick is easy to walk past, yet it is a rare piece of Munich’s town wall still above ground. The oldest parts go back to about 1300. Set into it is one face of the Maiden’s Tower, added in the late 1400s.',
    facts: [
      'The side that survives is the one that faced the town.',
      'Even the plaque recalling the tower is an antique, from the 19th century.',
    ],
    ...credits.monuments,
  },
];
