import { z } from 'zod';

import { category, position, story } from '../game/records.js';

const editedText = story.omit({ osmRef: true, translations: true }).extend({ name: z.string() });

// `texts` is keyed by language.
const operatorEdit = z
  .object({ category, texts: z.record(z.string(), editedText.partial()), ...editedText.shape })
  .partial();

/** A missing or ambiguous article has only an empty `text`. */
const wikipediaArticle = z.object({
  text: z.string(),
  title: z.string().optional(),
  language: z.string().optional(),
  item: z.string().optional(),
  position: position.nullish(),
});

const wikidataItem = z.object({
  id: z.string(),
  label: z.string(),
  isPerson: z.boolean(),
  isShip: z.boolean(),
  isProtected: z.boolean(),
  position: position.nullable(),
  date: z.string(),
  // By detail, such as 'architect', the ids of other items.
  links: z.record(z.string(), z.array(z.string())),
  articles: z.array(z.object({ wiki: z.string(), title: z.string() })),
});

const createEditSchema = (keyPrefix, record) =>
  z.object({ key: z.string().startsWith(keyPrefix), record });

/** What earlier imports read from story files. The document id is `key` in base64url. */
export const placeEditRecords = {
  'placeEdits/*': z.union([
    createEditSchema('osm:', operatorEdit),
    createEditSchema('wikipedia:', wikipediaArticle),
    createEditSchema('wikidata:', wikidataItem),
  ]),
};
