import { buildCollections } from '../../functions/cities/collections.js';
import { CATEGORIES } from '../../functions/game/rules.js';

const EXAMPLES = 3;

const row = (count, text) => `${String(count).padStart(7)}  ${text}`;

function reasonRows(skipped) {
  return [...new Set(skipped.map(({ reason }) => reason))].map((reason) => {
    const all = skipped.filter((one) => one.reason === reason);
    const examples = [...new Set(all.map(({ name }) => name).filter(Boolean))].slice(0, EXAMPLES);
    const more = all.length > examples.length ? '; …' : '';
    return row(
      all.length,
      examples.length > 0 ? `${reason} (${examples.join('; ')}${more})` : reason,
    );
  });
}

/** Counts the places that have a `history`, `factsOnly` and `nothing`. */
export function countByContent(places) {
  const counts = { history: 0, factsOnly: 0, nothing: 0 };
  for (const { history, facts, composedFacts } of places) {
    if (history) counts.history += 1;
    else if (facts.length + composedFacts.length > 0) counts.factsOnly += 1;
    else counts.nothing += 1;
  }
  return counts;
}

function formatNetworkLine(tiles) {
  if (tiles.length === 0)
    return 'Path network: none, as the file has too few streets. Plans are rough.';
  const byteCount = tiles.reduce((sum, { text }) => sum + text.length, 0);
  return `Path network: ${Math.ceil(byteCount / 1000)} kB`;
}

/** The report that ends an import. */
export function importSummary(name, { places, network, skipped, published }) {
  const count = (test) => places.filter(test).length;
  const { history, factsOnly, nothing } = countByContent(places);
  const formatShare = (part) => `${part} (${Math.round((100 * part) / (places.length || 1))}%)`;
  return [
    `Places in ${name}: ${places.length}`,
    ...CATEGORIES.map((one) =>
      row(
        count(({ category }) => category === one),
        one,
      ),
    ),
    `With a story: ${formatShare(history)}`,
    `With facts only: ${formatShare(factsOnly)}`,
    `With nothing: ${formatShare(nothing)}`,
    `With a quiet reveal: ${count(({ isQuiet }) => isQuiet)}`,
    `Collections: ${buildCollections(places).length}`,
    formatNetworkLine(network.tiles),
    `Left out: ${skipped.length} (--json lists them all)`,
    ...reasonRows(skipped),
    published
      ? `Published version ${published.version}: ${published.added} added, ${published.changed} changed, ${published.retired} retired.`
      : 'Dry run: the database was neither read nor changed.',
  ].join('\n');
}

export const worksheetSummary = ({ table, addresses }, { downloads }) =>
  [
    table ? `Places that lack a story: ${table}` : 'Every place has a story.',
    `Wikipedia and Wikidata replies to download: ${downloads.length}, listed in ${addresses}`,
  ].join('\n');
