const MAP_CREDIT = {
  source: 'OpenStreetMap',
  sourceUrl: 'https://www.openstreetmap.org/copyright',
  licence: 'ODbL 1.0',
};

/** Returns each source of `story` and of its `shownFacts` once, as `{ source, sourceUrl, licence }`. */
export function listCredits(story, shownFacts) {
  const factCredits = shownFacts
    .filter(({ type }) => type !== 'written')
    .map(
      ({ type }) => story.composedFacts?.find((fact) => fact.type === type)?.credit ?? MAP_CREDIT,
    )
    .filter((credit) => credit !== MAP_CREDIT || !story.source?.includes(MAP_CREDIT.source));
  return [story, ...factCredits].filter(
    ({ source }, index, credits) =>
      source && credits.findIndex((credit) => credit.source === source) === index,
  );
}
