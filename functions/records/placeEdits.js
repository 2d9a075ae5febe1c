import { z } from 'zod';

import { category, position, story } from '../game/records.js';

const editedText = story.omit({ osmRef: true, translations: true }).extend({ name: z.string() });

// `texts` is keyed by language.
const operatorEdit = z
  .object({
    category,
    quiet: z.boolean(),
    collections: z.array(z.string()),
    texts: z.record(z.string(), editedText.partial()),
  })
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

const tags = z.record(z.string(), z.string());

/** The result of one row of an imported table. See operator/city/tables/entries.js. */
const tableEntry = z.object({
  tableId: z.string(),
  ref: z.string(),
  formerRef: z.string().optional(),
  score: z.number(),
  // Of the row's own text, or 0 if that is no history.
  textLength: z.int(),
  position,
  tags,
  // The credit of `tags`.
  credit: story.pick({ source: true, sourceUrl: true, licence: true }),
  story: story
    .pick({ history: true, source: true, sourceUrl: true, licence: true, language: true })
    .optional(),
  place: z
    .object({ name: z.string(), category, tags, distinctRefs: z.array(z.string()).optional() })
    .optional(),
});

const createEditSchema = (keyPrefix, record) =>
  z.object({ key: z.string().startsWith(keyPrefix), record });

/** What earlier imports read from their files. The document id is `key` in base64url. */
export const placeEditRecords = {
  'placeEdits/*': z.union([
    createEditSchema('osm:', operatorEdit),
    createEditSchema('wikipedia:', wikipediaArticle),
    createEditSchema('wikidata:', wikidataItem),
    createEditSchema('tables:index', z.object({ cells: z.array(z.string()) })),
    createEditSchema('tables:', z.object({ entries: z.array(tableEntry) })),
    createEditSchema('match:', z.record(z.string(), z.enum(['yes', 'no']))),
    createEditSchema('language:', z.object({ language: z.string() })),
  ]),
};
