export const fountains = {
  'way/117873670': {
    name: 'Fischbrunnen',
    history:
      'Auf dem Marienplatz hat ein Bronzekarpfen den Ehrenplatz. Josef Henselmann schuf den Brunnen 1954 und fand darauf Platz für drei Figuren des Vorgängers aus den 1860er-Jahren.',
    facts: [
      'Drei weitere Figuren des alten Brunnens landeten in einem der Stadttore.',
      'Das Becken ist aus Muschelkalk gehauen.',
    ],
  },
  'node/599314016': {
    name: 'Merkurbrunnen',
    history:
      'Merkur ist herumgekommen. Friedrich von Thiersch entwarf seinen Brunnen 1902, aufgestellt wurde er 1911 am Maximiliansplatz, und erst 1975 landete er hier.',
    facts: [
      'Die Figur ahmt eine nach, die Giambologna um 1580 schuf.',
      'Thiersch konnte auch größer: Er baute das Gericht mit der großen Kuppel.',
    ],
  },
  'node/599314051': {
    name: 'Wolfsbrunnen',
    history:
      'Mitten auf diesem kleinen Platz spielt ein Märchen. Heinrich Düll und Georg Pezold setzten ihren Wolf 1904 hierher.',
    facts: [
      'Er heißt auch Rotkäppchenbrunnen.',
      'Der Platz, Am Kosttor, trägt den Namen eines Tors.',
    ],
  },
  'node/699694753': {
    name: 'Nornenbrunnen',
    history:
      'Die Nornen halten gemeinsam eine Schale, zu ihren Füßen liegen drei Becken. Hubert Netzer schuf sie 1907 für einen viel belebteren Ort.',
    facts: ['Der Brunnen zog 1964 vom Karlsplatz hierher.', 'Er ist aus Muschelkalk gemeißelt.'],
  },
  'node/3043955632': {
    name: 'Wittelsbacher Brunnen',
    history:
      'Adolf von Hildebrand legte diesen breiten Brunnen zwischen 1891 und 1895 quer vor das Ende des Parks. In der Mitte steigen zwei Schalen auf, zu beiden Seiten steht eine Figurengruppe.',
    facts: [
      'Die Schalen sind aus Muschelkalk, die Figuren aber aus Marmor.',
      'Die linke Gruppe litt im Krieg, Theodor Georgii stellte sie wieder her.',
    ],
  },
  'way/26558549': {
    name: 'Neptunbrunnen',
    history:
      'Ein riesiger Neptun gebietet über dieses Becken wie in den großen Brunnen des Barock. Er ist viel jünger, als er tut: Joseph Wackerle schuf ihn 1937.',
    facts: [
      'Er kam gerade, als der Garten ringsum zum Stadtpark wurde.',
      'Im Dunkeln ist der Brunnen beleuchtet.',
    ],
  },
  'node/201633475': {
    name: 'Richard-Strauss-Brunnen',
    history:
      'Um diese Bronzesäule windet sich eine Oper. Hans Wimmer überzog sie mit Szenen aus der Salome von Richard Strauss und setzte eine Schale obenauf.',
    facts: ['Er wird auch Salome-Brunnen genannt.', 'Der Bildhauer datierte ihn auf 1961.'],
  },
};
