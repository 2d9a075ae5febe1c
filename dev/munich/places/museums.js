import { credits } from '../credits.js';

export const museums = [
  {
    osmRef: 'node/307738674',
    name: 'German Hunting and Fishing Museum',
    lat: 48.13834,
    lon: 11.57159,
    history:
      'If this museum looks like a church, that is because it was one for five centuries. The Augustinians began their Gothic basilica in the late 1200s and gave it a Baroque makeover in 1620. Worship ended in 1803, and today the old church belongs to hunters and anglers.',
    facts: [
      'The church was dedicated to two Johns at once: the Baptist and the Evangelist.',
      'The museum shares its roof with shops and with offices of the police headquarters.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/60013074',
    name: 'Toy Museum',
    lat: 48.13669,
    lon: 11.57688,
    history:
      'The toys have a grand address: the Old Town Hall, from which Munich was run until 1874. Jörg von Halsbach built the hall in the 1470s, and it was pieced together again in the 1950s.',
    facts: [
      'The same master builder raised the Frauenkirche.',
      'The medieval-looking tower was finished in 1974.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'node/261030708',
    name: 'Residenz Museum and Treasury',
    lat: 48.14063,
    lon: 11.57862,
    history:
      'Bavaria’s royal regalia stayed in the palace after its rulers left in 1918. This wing, the Königsbau, was built by Leo von Klenze from 1826 to look like an Italian palace of the 1400s.',
    facts: [
      'Building the wing took nine years. Repairing it after the war took twenty-four.',
      'There are roof terraces on either side of its raised centre.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'node/307729970',
    name: 'German Theatre Museum',
    lat: 48.14367,
    lon: 11.58054,
    history:
      'The story of the German stage is told here through its keepsakes. The long building over the Hofgarten’s northern arcades was made for looking at things: it went up from 1779 as a picture gallery.',
    facts: [
      'The museum itself is more than a century old.',
      'Josef Wiedemann planned the wing’s rebuilding in 1952.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'node/443435665',
    name: 'Fire Brigade Museum',
    lat: 48.13258,
    lon: 11.56985,
    history:
      'Munich’s firefighters keep their history at the main fire station. Finished in 1904, it is a surprisingly playful place to work, with arcades, a loggia and curling gables.',
    facts: [
      'Its five storeys mix Art Nouveau with Baroque flourishes.',
      'It took two architects, Carl Hocheder the Elder and Robert Rehlen.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/656253064',
    name: 'Beer and Oktoberfest Museum',
    lat: 48.13529,
    lon: 11.58029,
    history:
      'The museum of Munich’s beer is squeezed into a burgher’s house of four low storeys. The bottom of it is probably late Gothic; more floors were piled on in the 17th and 18th centuries.',
    facts: [
      'Its staircase is of a kind called a Himmelsleiter, a ladder to heaven.',
      'The house won a city façade prize in 2005.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/24164434',
    name: 'Jewish Museum',
    lat: 48.13433,
    lon: 11.5723,
    history:
      'The museum explores Jewish life and culture in Munich. With a cultural centre and the Ohel Jakob synagogue, it makes up the Jewish Centre on St.-Jakobs-Platz.',
    facts: [
      'The glass cube on the synagogue next door stands for a tent, recalling forty years in the desert.',
      'The synagogue’s main doors were made in Budapest.',
    ],
    ...credits.guide,
  },
  {
    osmRef: 'way/25695553',
    name: 'Museum of Five Continents',
    lat: 48.13752,
    lon: 11.58556,
    history:
      'A house built to show off Bavaria now takes in the whole world. Eduard Riedel designed it for the Bavarian National Museum, and it rose between 1858 and 1865.',
    facts: [
      'Part of the original cycle of wall paintings survives on the first floor.',
      'Its architecture has a name of its own: the Maximilian style.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'relation/2360164',
    name: 'Munich City Museum',
    lat: 48.13517,
    lon: 11.57315,
    history:
      'The city keeps its memories where it once kept its weapons. Lukas Rottaler finished the late Gothic armoury in 1493, and the museum has since spread from it around two courtyards.',
    facts: [
      'One of its collections is devoted to puppets, another to musical instruments.',
      'The Renaissance-looking entrance on the extension dates from the 1920s.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'relation/3866522',
    name: 'Deutsches Museum',
    lat: 48.13004,
    lon: 11.58311,
    history:
      'One of the world’s largest museums of technology stretches some 500 metres along the Isar. Work began in 1906 to Gabriel von Seidl’s design, and the main building alone took nineteen years.',
    facts: [
      'Under the classical dress is reinforced concrete.',
      'The domes on the roof are observatories.',
      'Its full name promises masterpieces of science and technology.',
    ],
    ...credits.monumentsAndGuide,
  },
];
