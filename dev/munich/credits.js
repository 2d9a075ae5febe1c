const WIKIPEDIA = 'https://de.wikipedia.org/wiki/';
const MONUMENT_LIST = encodeURI(`${WIKIPEDIA}Liste_der_Baudenkmäler_in_München`);
const ARTWORK_LIST = encodeURI(`${WIKIPEDIA}Liste_der_Kunstwerke_im_öffentlichen_Raum_in_München`);

const fromWiki = (wikis, sourceUrl) => ({
  source: `Model-written from ${wikis} and OpenStreetMap`,
  sourceUrl,
  licence: 'CC BY-SA 4.0',
});

export const credits = {
  monuments: fromWiki('Wikipedia (de)', MONUMENT_LIST),
  monumentsAndGuide: fromWiki('Wikipedia (de), Wikitravel', MONUMENT_LIST),
  artworks: fromWiki('Wikipedia (de)', ARTWORK_LIST),
  guide: fromWiki('Wikitravel', 'https://wikitravel.org/en/Munich'),
  map: {
    source: 'Model-written from OpenStreetMap',
    sourceUrl: 'https://www.openstreetmap.org/copyright',
    licence: 'ODbL 1.0',
  },
};
