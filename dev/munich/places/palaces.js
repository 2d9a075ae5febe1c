import { credits } from '../credits.js';
import { trace } from '../grid.js';

export const palaces = [
  {
    osmRef: 'relation/7456359',
    name: 'Residenz',
    lat: 48.14117,
    lon: 11.57931,
    outline: [trace('775,405 779,422 811,415.5 810,413 806,414 800.5,401.5 792,403.5 791,401.5')],
    history:
      'It began in the 1300s as a small castle with a moat. Generations of Wittelsbach dukes, electors and kings kept adding to it, and ruled Bavaria from here until 1918.',
    facts: [
      'The palace wraps around eight courtyards.',
      'Remains of the medieval castle lie hidden under the north-east corner.',
      'Its Rococo theatre was put up again in a different wing in 1956.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'way/91268641',
    name: 'Palais Holnstein',
    lat: 48.14092,
    lon: 11.57504,
    history:
      'François de Cuvilliés the Elder began this Rococo town house for the nobility in 1735. In 1818 it took a more pious turn and became the archbishop’s palace.',
    facts: [
      'It also goes by the name Palais Königsfeld.',
      'Behind the showy front, its wings enclose a courtyard.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/25507219',
    name: 'Palais Ludwig Ferdinand',
    lat: 48.14389,
    lon: 11.57632,
    history:
      'Leo von Klenze designed this palace in 1825, then paid it an architect’s best compliment: he lived in it for 25 years. Later it became offices for Siemens.',
    facts: [
      'Around 1850 it was stretched westwards by three bays.',
      'The entrance front is round the corner, on the east side.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'relation/1380364',
    name: 'Palais Lerchenfeld',
    lat: 48.13697,
    lon: 11.56848,
    history:
      'The lavish Baroque stucco went up some time after 1726, probably to a design by Ignaz Anton Gunetzrhainer. It is a mask: war destroyed the palace, and the building behind dates from 1957.',
    facts: [
      'This festive front became home to the city’s funeral office.',
      'It earned an honourable mention in Munich’s façade prize of 2005.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'relation/6618880',
    name: 'Palais Toerring-Jettenbach',
    lat: 48.13911,
    lon: 11.57806,
    outline: [trace('774,390.5 775.5,394.5 787,392 784.5,387.5')],
    history:
      'Munich once posted its letters in a piece of Florence. In the 1830s Leo von Klenze gave the main post office this long arcade, borrowing the idea from Brunelleschi’s home for foundlings.',
    facts: [
      'There are thirteen arches in the row.',
      'Friedrich Bürklein carried the design round to the east and south sides from 1858.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'relation/14897',
    name: 'Justizpalast',
    lat: 48.14049,
    lon: 11.56468,
    outline: [trace('640.5,411 657.5,405.5 653,399 636,404')],
    history:
      'This palace was built for the law, and no prince could have asked for more. Friedrich von Thiersch raised its four storeys of Baroque Revival grandeur between 1891 and 1897.',
    facts: [
      'For all the old-world dress, the dome is made of iron and glass.',
      'Two courtyards are tucked inside the block.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/95545771',
    name: 'Palais Rechberg',
    lat: 48.13602,
    lon: 11.56973,
    history:
      'Built in 1678, this house has rarely been left alone. Jean-Baptiste Métivier, who lived here, altered it around 1817, and the 1870s brought extra height and a new face to the street.',
    facts: [
      'It is also known as the Radspielerhaus.',
      'Its garden keeps two fountains from the 1700s.',
    ],
    ...credits.monuments,
  },
];
