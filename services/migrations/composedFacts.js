import { convertFormat1Facts } from '../../functions/game/format1Facts.js';

const convertStory = (story) => ({ ...story, ...convertFormat1Facts(story) });

/** Only the rows of a story tile are `[placeId, story]`. */
const convertTileRow = (row) => (row[1]?.facts ? [row[0], convertStory(row[1])] : row);

export const composedFacts = {
  id: 'composed-facts',
  migrateDevice: ({ updateFiles }) =>
    updateFiles('places/tiles', (rows) => rows.map(convertTileRow)),
  migrateAccount: ({ updateFiles }) => updateFiles('stories', convertStory),
};
