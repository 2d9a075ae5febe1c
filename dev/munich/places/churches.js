import { credits } from '../credits.js';

export const churches = [
  {
    osmRef: 'way/225698612',
    mergedRefs: ['relation/2181619'],
    name: 'Frauenkirche',
    lat: 48.1386,
    lon: 11.5736,
    history:
      'Jörg von Halsbach began Munich’s huge brick cathedral in 1468. Legend says the devil came to inspect it, stopped at the entrance and jeered at a church that seemed to have no windows.',
    facts: [
      'A black footprint marks the spot where he stood. It survived the war that wrecked much of the interior.',
      'The hall is said to have room for 20,000 people.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'way/25514390',
    name: 'Theatinerkirche',
    lat: 48.14205,
    lon: 11.5766,
    history:
      'This church is a thank-you for a baby. When their long-awaited heir arrived in 1662, Elector Ferdinand Maria and Henriette Adelaide of Savoy answered with Italian Baroque and a dome 71 metres high.',
    facts: [
      'The two towers were not in the first plan.',
      'The front was only finished in 1768, more than a century after work began.',
      'Its model is Sant’Andrea della Valle in Rome.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'way/36943165',
    name: 'St Michael’s Church',
    lat: 48.13895,
    lon: 11.57041,
    history:
      'Duke William V wanted a stronghold for the Counter-Reformation, and from 1583 he built the Jesuits this vast barrel-vaulted hall. It set the tone for early Baroque across southern Germany.',
    facts: [
      'No Renaissance church north of the Alps is larger.',
      'Ludwig II, the fairy-tale king, lies in the crypt.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'way/47515468',
    name: 'Asam Church',
    lat: 48.13521,
    lon: 11.56952,
    history:
      'The brothers Cosmas Damian and Egid Quirin Asam built this narrow Baroque marvel between 1733 and 1746, and meant to keep it for themselves. The townspeople objected until they were let in.',
    facts: ['A gallery runs all the way round the inside.', 'You enter through an oval vestibule.'],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'way/48605346',
    name: 'All Saints at the Cross',
    lat: 48.13568,
    lon: 11.56784,
    history:
      'Plain brick and a tall tower mark out this small Gothic church of about 1485. It gained additions in the 1600s and 1700s, then was rebuilt more simply in the late 1940s.',
    facts: [
      'The hall is only three bays long.',
      'The tower came a little later, and stands at the choir end.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/53157733',
    name: 'Herzogspitalkirche',
    lat: 48.13745,
    lon: 11.56755,
    history:
      'Two ages share this address. The church is a work of the mid-1950s by Alexander von Branca and Herbert Groethuysen, but in the courtyard a Baroque tower of 1728 lives on.',
    facts: [
      'The old tower is by Johann Andrea Trubillio.',
      'The five-storey brick convent once included a hostel for girls.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/83892492',
    name: 'Damenstiftskirche',
    lat: 48.13735,
    lon: 11.56927,
    history:
      'Johann Baptist Gunetzrhainer built this late Baroque church between 1732 and 1735. The drama is on the inside, where boldly modelled walls rise to a dome.',
    facts: [
      'It is dedicated to St Anne.',
      'Another Gunetzrhainer, Ignaz Anton, is credited with a palace down the same street.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/88438056',
    name: 'Salvatorkirche',
    lat: 48.14164,
    lon: 11.57485,
    history:
      'This brick church was finished in 1494 to serve a graveyard. Since 1829 its late Gothic walls have heard the Greek Orthodox liturgy.',
    facts: [
      'It went up in only about two years.',
      'Walk round to see the choir, which ends in a polygon.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/91268639',
    name: 'Holy Trinity Church',
    lat: 48.14082,
    lon: 11.57078,
    history:
      'Giovanni Antonio Viscardi never saw his domed church finished. Work began in 1711; after his death Enrico Zuccalli took over, and completed it in 1718.',
    facts: [
      'Its tower stands apart, further north in the convent grounds.',
      'Behind the elaborate front, the plan gathers around one central space.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/125213617',
    name: 'Bürgersaal',
    lat: 48.13903,
    lon: 11.56826,
    history:
      'Standing in line with the houses of the street, this Baroque front of 1710 hides two churches, one above the other. Giovanni Antonio Viscardi drew the design.',
    facts: ['Father Rupert Mayer is buried in the lower church.', 'The name means Citizens’ Hall.'],
    ...credits.monuments,
  },
  {
    osmRef: 'way/388187792',
    name: 'Court Church of All Saints',
    lat: 48.1405,
    lon: 11.5799,
    history:
      'Leo von Klenze gave the royal court a Byzantine church behind a Romanesque-style front, finished in 1837. War left it damaged for decades. It has come back as a hall for cultural events.',
    facts: [
      'An emergency roof by Hans Döllgast secured it in 1971, and rebuilding lasted until 2003.',
      'The front is of green sandstone from Kelheim.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/400412297',
    name: 'St Willibrord',
    lat: 48.13238,
    lon: 11.56912,
    history:
      'Munich’s little English church was built in 1912 and 1913, in bare brick and Gothic Revival style. It now belongs to the Old Catholics.',
    facts: [
      'It was first dedicated to St George.',
      'The green around it lies on the line of the old fortifications.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/91010431',
    name: 'Carmelite Church',
    lat: 48.14031,
    lon: 11.57131,
    history:
      'The Carmelites’ early Baroque church of 1660 put on a classical coat in the early 1800s. Badly hit in 1944, it was repaired outside and divided up within, and took in the archive of the archdiocese.',
    facts: ['Against custom, the church pointed west.', 'It was dedicated to St Nicholas.'],
    ...credits.monuments,
  },
  {
    osmRef: 'way/4239284',
    name: 'St Matthew’s Church',
    lat: 48.13318,
    lon: 11.56487,
    history:
      'Gustav Gsaenger drew this Lutheran bishop’s church in sweeping, lopsided curves. It rose in reinforced concrete from 1953, with a bell tower like an Italian campanile.',
    facts: [
      'One wave of a roof covers the church, the parish hall and the sexton’s flat.',
      'The marble mosaic in the apse is by Angela Gsaenger.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/19330628',
    name: 'St Luke’s Church',
    lat: 48.13519,
    lon: 11.58739,
    history:
      'A great dome rises over this Lutheran church by the Isar. Albert Schmidt built it between 1893 and 1896, in a style caught halfway between Romanesque and Gothic.',
    facts: [
      'For all its bulk, it took only about three years to build.',
      'It is planned around a centre instead of a long nave.',
    ],
    ...credits.monuments,
  },
];
