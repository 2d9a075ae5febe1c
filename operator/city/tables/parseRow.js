import { createHash } from 'node:crypto';
import { CATEGORIES } from '../../../functions/game/rules.js';
import { getNameKey } from '../../../functions/game/text.js';
import { oneLine } from '../../textFile.js';
import { parseOsmRef } from '../osm/reference.js';
import { nameIn } from '../places/names.js';
import { htmlToText } from '../savedReply.js';
import { MAX_HISTORY_LENGTH, rowSchema } from '../stories/edits.js';
import { isHistory, paragraphs, shortened } from '../stories/text.js';
import { articlesInTags } from '../stories/wikipedia.js';
import { completeOpening } from './completeOpening.js';
import { getFamily } from './kinds.js';
import { parseName } from './parseName.js';
import { AUTHOR_LABELS, HEADINGS_BY_FIELD, splitWords } from './vocabulary.js';

const MAX_CELL_LENGTH = 300;
const FOOTNOTE_MARK = /\[\d\d?\]/g;

const textLabels = new Set(splitWords(HEADINGS_BY_FIELD.text).map(getNameKey));
const artistLabels = new Set(
  splitWords(`${HEADINGS_BY_FIELD.artist} ${AUTHOR_LABELS}`).map(getNameKey),
);

export const hashValues = (...values) =>
  createHash('sha256').update(values.join('\n')).digest('hex').slice(0, 16);

export const parseCell = (html = '') =>
  oneLine(htmlToText(html)).slice(0, MAX_CELL_LENGTH).toWellFormed();

/** Converts HTML to text, and separates a line such as "Artist: …" from the description. */
export function parseText(html) {
  let artist = '';
  const lines = htmlToText(html)
    .replace(FOOTNOTE_MARK, '')
    .split(/[\r\n]+/)
    .map((line) => {
      const [, label = '', value] = /^\s*(\p{L}+):(.*)$/u.exec(line) ?? [];
      if (textLabels.has(getNameKey(label))) return value;
      if (!artistLabels.has(getNameKey(label)) || /\p{Ll}{3}\.\s/u.test(value)) return line;
      artist = parseCell(value);
      return '';
    });
  return { text: shortened(paragraphs(lines.join('\n')), MAX_HISTORY_LENGTH), artist };
}

/** Converts a record of `table` into the row that is matched to places. */
export function parseRow({ fields, position, hasPlaceholder }, table) {
  const name = nameIn({ name: parseCell(fields.name) });
  const { text, artist: labelledArtist } = parseText(fields.text);
  const link = oneLine(fields.link ?? '');
  const [article] = articlesInTags({ wikipedia: link });
  // A register without a type column starts the text of a house with its type.
  const startsWithDwelling = parseName(text.split(/\s/, 1)[0]).kind === 'dwelling';
  const listedKind =
    parseName(parseCell(fields.kind)).kind ?? (startsWithDwelling ? 'dwelling' : undefined);
  const nameKind = parseName(name).kind;
  // An artwork can have any title, such as "Tower". Otherwise a name is more precise than a type.
  const isTitle = listedKind === 'sculpture' && getFamily(nameKind) !== 'monument';
  const kind = isTitle ? listedKind : (nameKind ?? listedKind);
  const artist = parseCell(fields.artist) || (getFamily(kind) === 'monument' && labelledArtist);
  const date = parseCell(fields.date);
  return {
    id: `row-${hashValues(getNameKey(name), position.lat.toFixed(5), position.lon.toFixed(5))}`,
    table,
    fields,
    name,
    position,
    text,
    history: !hasPlaceholder && isHistory(text) ? completeOpening(name, text, article?.title) : '',
    kind,
    listedKind,
    article,
    url: rowSchema.shape.sourceUrl.safeParse(link).data ?? '',
    wikidata: /\bQ\d+$/.exec(fields.wikidata ?? '')?.[0],
    osmRef: parseOsmRef(fields.osmRef ?? ''),
    category: CATEGORIES.find(
      (category) => category === getNameKey((fields.category ?? '').normalize('NFKC')),
    ),
    tags: { ...(artist && { artist_name: artist }), ...(date && { start_date: date }) },
  };
}
