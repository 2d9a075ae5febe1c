import { credits } from '../credits.js';

export const landmarks = [
  {
    osmRef: 'way/23632546',
    mergedRefs: ['way/115852172'],
    name: 'Hofbräuhaus',
    lat: 48.13756,
    lon: 11.58016,
    history:
      'Munich’s most famous beer hall took its present form in 1897, when Max Littmann worked older buildings into a picturesque Renaissance-style whole. There is room for some 2,500 guests.',
    facts: [
      'Regulars keep their own steins under lock and key.',
      'The brewery behind it belongs to the state.',
      'Look for the lion on the fountain in the beer garden.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'way/240014249',
    name: 'Viktualienmarkt',
    lat: 48.13551,
    lon: 11.57617,
    history:
      'This is Munich’s pantry, piled with fruit, fish, meat and spices. A white and blue maypole stands over the stalls, and in warm weather a beer garden opens among them.',
    facts: [
      'By Bavarian custom a stolen maypole has to be bought back, usually with beer.',
      'The butchers’ Leberkäse, or “liver cheese”, contains neither.',
      'The Potato Fountain and the Honey Fountain both run with drinking water.',
    ],
    ...credits.guide,
  },
  {
    osmRef: 'way/25505402',
    name: 'Feldherrnhalle',
    lat: 48.14168,
    lon: 11.57732,
    history:
      'King Ludwig I wanted to honour the Bavarian army, and looked to Florence for the way to do it. Friedrich von Gärtner modelled this open hall on the Loggia dei Lanzi and finished it in 1844.',
    facts: [
      'The two bronze commanders are Tilly and Wrede.',
      'The marble lions only took up their posts in 1906.',
    ],
    ...credits.monumentsAndGuide,
  },
  {
    osmRef: 'way/23458583',
    name: 'National Theatre',
    lat: 48.13956,
    lon: 11.57951,
    history:
      'Munich has built its opera house three times. Karl von Fischer’s theatre of 1818 soon burned, Leo von Klenze’s replacement was destroyed in 1943, and the house you see was ready in 1963.',
    facts: [
      'Look up: the front has two pediments, one behind the other.',
      'It is the home of the Bavarian State Opera.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/233918201',
    name: 'Ruffinihaus',
    lat: 48.13625,
    lon: 11.57336,
    history:
      'Gabriel von Seidl turned a block of shops and flats into something close to confectionery. Finished in 1905, its colourful fronts are thick with Baroque-style stucco.',
    facts: [
      'The block has only three sides.',
      'Each has its own address: Rindermarkt, Rosental and Sendlinger Straße.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'way/4240786',
    name: 'Max Joseph Monument',
    lat: 48.13984,
    lon: 11.57807,
    history:
      'King Max I Joseph has presided over this square since 1835. It took three men to put him here: Leo von Klenze to design, Christian Daniel Rauch to sculpt and Johann Baptist Stiglmaier to cast.',
    facts: [
      'Eight lamp posts stand round him in a ring.',
      'They were probably trial pieces for the gas lighting that came on in 1846.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/282330035',
    name: 'Ludwig I Monument',
    lat: 48.14364,
    lon: 11.57773,
    history:
      'King Ludwig I has sat on his horse above Odeonsplatz since 1862. Max von Widnmann modelled the bronze and Ferdinand von Miller cast it.',
    facts: [
      'A year later the same pair made a poet’s statue, put up by Ludwig himself.',
      'The great loggia at the end of the square was built at his request.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/282331992',
    name: 'Elector Maximilian I Monument',
    lat: 48.14334,
    lon: 11.57611,
    history:
      'Elector Maximilian I rides across Wittelsbacherplatz, larger than life. The bronze of 1839 is the joint work of Bertel Thorwaldsen and Leo von Klenze.',
    facts: [
      'Klenze had a home on this very square for 25 years.',
      'The pedestal is of a stone known as granite marble.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/658947409',
    name: 'Schiller Monument',
    lat: 48.14245,
    lon: 11.57279,
    history:
      'Friedrich Schiller stands in bronze at the eastern tip of the Maximiliansplatz gardens. The statue was designed by Max Widnmann and cast by Ferdinand von Miller.',
    facts: [
      'The inscription makes sure you know who put it up: King Ludwig I.',
      'Try reading the year, MDCCCLXIII. It comes to 1863.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/699687227',
    name: 'Liebig Monument',
    lat: 48.14203,
    lon: 11.57151,
    history:
      'Justus Liebig sits at the top of his own flight of steps. Michael Wagmüller began the figure but did not live to finish it, and Wilhelm von Rümann completed the monument of 1883.',
    facts: ['The marble came from Carrara.', 'Rümann later carved the two lions on Odeonsplatz.'],
    ...credits.monuments,
  },
  {
    osmRef: 'node/801551587',
    name: 'Harmlos',
    lat: 48.14353,
    lon: 11.58218,
    history:
      'This marble figure by the corner of the Hofgarten goes back to 1803. It is the work of Franz Jakob Schwanthaler, and has one of the gentlest names in town.',
    facts: [
      'Harmlos is German for “harmless”.',
      'You are looking at a copy. The original is safe indoors, in a museum.',
    ],
    ...credits.artworks,
  },
  {
    osmRef: 'node/292910962',
    name: 'War Memorial',
    lat: 48.14252,
    lon: 11.58198,
    history:
      'This memorial honours those who fell in the First World War. Karl Knappe, Thomas Wechs and Eberhard Finsterwalder built it between 1924 and 1926, in front of what was then the Army Museum.',
    facts: [
      'Bernhard Bleeker’s recumbent soldier was of red marble. A bronze copy took its place in 1972.',
      'The former museum is now the Bavarian State Chancellery.',
    ],
    ...credits.monuments,
  },
  {
    osmRef: 'node/677225858',
    name: 'Bismarck Monument',
    lat: 48.13086,
    lon: 11.58264,
    history:
      'Otto von Bismarck stands on the Isar embankment, just north of the Bosch Bridge. Fritz Behn carved the founder of the German Empire in 1931.',
    facts: [
      'The inscription also claims him as an honorary citizen of Munich.',
      'The stone is porphyry from Rochlitz.',
    ],
    ...credits.monuments,
  },
];
