import { z } from 'zod';
import { checkReply, createListSchema, htmlToText } from '../savedReply.js';
import { paragraphs, shortened } from './text.js';
import { ANY_WIKI, ARTICLE_URL_PATTERN, articleKey } from './wikipedia.js';

const HISTORY_LENGTH = 1200;

const renames = createListSchema(
  z.object({ from: z.string(), to: z.string(), tofragment: z.string().optional() }),
).default([]);

const pageSchema = z.object({
  title: z.string().max(255).optional(),
  extract: z.string().optional(),
  missing: z.unknown().optional(),
  invalid: z.unknown().optional(),
  fullurl: z.string().default(''),
  pagelanguage: z.string().default(''),
  pageprops: z.looseObject({ wikibase_item: z.string().optional() }).default({}),
  coordinates: createListSchema(z.object({ lat: z.number(), lon: z.number() })).default([]),
});

const querySchema = z.object({
  normalized: renames,
  redirects: renames,
  // The pages are an object in the first version of the format, and a list in the second.
  pages: z.preprocess((pages) => pages && Object.values(pages), createListSchema(pageSchema)),
});

function introOf(extract) {
  const [intro] = extract.split(/<h2\b|\n==/);
  const text = /<\/(p|b)>/.test(intro) ? htmlToText(intro) : intro;
  return shortened(paragraphs(text), HISTORY_LENGTH);
}

/** An article with no text is remembered too, so that it is not asked for again. */
function articleOf({ title, extract, missing, invalid, pageprops, pagelanguage, coordinates }) {
  if (missing !== undefined || invalid !== undefined || 'disambiguation' in pageprops) {
    return { text: '' };
  }
  // A long reply is continued in another, which then has the extract.
  if (extract === undefined) return undefined;
  return {
    title,
    text: introOf(extract),
    language: pagelanguage,
    item: pageprops.wikibase_item ?? '',
    position: coordinates[0] ?? null,
  };
}

/** The articles of a saved `action=query` reply as `[key, article]`, under every title they have. */
export function articlesInReply(path, { query }) {
  const { pages, normalized, redirects } = checkReply(
    path,
    query,
    querySchema,
    'a Wikipedia reply',
  );
  return pages.flatMap((page) => {
    const article = articleOf(page);
    if (!page.title || !article) return [];
    const wiki = ARTICLE_URL_PATTERN.exec(page.fullurl)?.[1] ?? ANY_WIKI;
    const byTitle = new Map([[page.title, article]]);
    for (const { from, to, tofragment } of [...redirects.toReversed(), ...normalized]) {
      // A redirect to a section leads to an article about something larger.
      if (byTitle.has(to)) byTitle.set(from, tofragment ? { text: '' } : byTitle.get(to));
    }
    return [...byTitle].map(([title, found]) => [articleKey({ wiki, title }), found]);
  });
}
