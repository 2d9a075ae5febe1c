// For the server's and the phone's migrations. Format 1 stored composed facts as English sentences.

const DATE = /^(the|about|before|after)? ?(\d+)(s|(?:st|nd|rd|th) century)?( BC)?$/;

function parseDate(text) {
  const [, qualifier = 'year', digits, suffix, era] = DATE.exec(text) ?? [];
  const period = suffix === 's' ? 'decade' : 'century';
  return (
    digits && {
      type: 'date',
      precision: suffix ? period : qualifier,
      value: era ? -digits : Number(digits),
    }
  );
}

const createNamesParser = (type) => (text) => {
  const [, firstNames, lastName] = /^(.+) and (.+)$/.exec(text) ?? [];
  return { type, names: lastName ? [...firstNames.split(', '), lastName] : [text] };
};

const PARSERS = [
  [/^Dates from (.+)\.$/, parseDate],
  [/^Designed by (.+?)\.?$/, createNamesParser('architect')],
  [/^Made by (.+?)\.?$/, createNamesParser('artist')],
  [/^Style: (.+?)\.?$/, createNamesParser('style')],
  [/^Made of (.+?)\.?$/, createNamesParser('material')],
  [/^Once called (.+?)\.?$/, createNamesParser('oldName')],
  [/^Protected as a heritage site\.$/, () => ({ type: 'heritage' })],
  [/^Protected as World Heritage\.$/, () => ({ type: 'worldHeritage' })],
  [/^The inscription reads: “(.+)”$/, (text) => ({ type: 'inscription', text })],
];

function parseSentence(sentence) {
  const [pattern, parse] = PARSERS.find(([candidate]) => candidate.test(sentence)) ?? [];
  return parse?.(pattern.exec(sentence)[1]);
}

/**
 * Returns the new `{ facts, composedFacts }` of a format 1 `story`, or undefined if it needs no
 * change. A list with any sentence that the importer could not have composed is the operator's.
 */
export function convertFormat1Facts(story) {
  if (story.composedFacts || !story.facts?.length) return undefined;
  const composedFacts = story.facts.map(parseSentence);
  return composedFacts.every(Boolean) ? { facts: [], composedFacts } : undefined;
}
