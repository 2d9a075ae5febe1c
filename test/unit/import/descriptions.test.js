import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listStoriesInTags } from '../../../operator/city/stories/descriptions.js';

const CASES = [
  ['no', 'Statuen viser en smed med en slegge, reist 1955.'],
  ['no', 'Reist for byens første ordfører i 1955.'],
  ['en', 'The statue of a smith from Grünerløkka, 1955.'],
  ['', 'Statue of a smith by Per Ås, unveiled 1955.'],
];

for (const [language, description] of CASES) {
  test(`"${description}" in a Norwegian city has the language "${language}"`, () => {
    const [story] = listStoriesInTags({ osmRef: 'node/1', tags: { description } }, 'no');
    assert.equal(story.language, language);
  });
}
