// The most that each API answers in one reply.
const TITLES_A_REQUEST = 20;
const ITEMS_A_REQUEST = 50;

const EXTRACTS = {
  action: 'query',
  format: 'json',
  prop: 'extracts|info|pageprops|coordinates',
  exintro: 1,
  explaintext: 1,
  exlimit: 'max',
  inprop: 'url',
  ppprop: 'disambiguation|wikibase_item',
  colimit: 'max',
  redirects: 1,
};
const ENTITIES = { action: 'wbgetentities', format: 'json', props: 'labels|claims|sitelinks' };

function batches(values, size) {
  const unique = [...new Set(values)].sort();
  return Array.from({ length: Math.ceil(unique.length / size) }, (_, batch) =>
    unique.slice(batch * size, (batch + 1) * size).join('|'),
  );
}

const address = (host, query) => `https://${host}/w/api.php?${new URLSearchParams(query)}`;

/** The addresses whose replies hold everything in a list of `{ articles, items }`. */
export function downloadAddresses(wanted) {
  const articles = wanted.flatMap((one) => one.articles);
  const titlesIn = (wiki) => articles.filter((one) => one.wiki === wiki).map(({ title }) => title);
  const wikis = [...new Set(articles.map(({ wiki }) => wiki))].sort();
  return [
    ...batches(
      wanted.flatMap(({ items }) => items),
      ITEMS_A_REQUEST,
    ).map((ids) => address('www.wikidata.org', { ...ENTITIES, ids })),
    ...wikis.flatMap((wiki) =>
      batches(titlesIn(wiki), TITLES_A_REQUEST).map((titles) =>
        address(`${wiki}.wikipedia.org`, { ...EXTRACTS, titles }),
      ),
    ),
  ];
}
