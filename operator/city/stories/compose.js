import { NO_STORY } from './edits.js';
import { detailsInTags, factsFrom, storyInTags } from './facts.js';
import { isArticleAbout, isItemAbout } from './subject.js';
import { itemInTags, itemKey } from './wikidata.js';
import { ANY_WIKI, articleKey, articlesInTags, articleUrl } from './wikipedia.js';

/** English, which the app speaks, then the wikis that the city's mappers link to most. */
export function preferredWikis(places) {
  const counts = new Map([['en', Infinity]]);
  for (const { wiki } of places.flatMap(({ tags }) => articlesInTags(tags))) {
    counts.set(wiki, (counts.get(wiki) ?? 0) + 1);
  }
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a)).slice(0, 3);
}

/** The articles that may tell a place's story, best first. */
function linksOf(tags, item, wikis) {
  const linked = item?.articles ?? [];
  const preferred = wikis.flatMap((wiki) => linked.filter((link) => link.wiki === wiki));
  return [...articlesInTags(tags), ...preferred, ...linked.slice(0, 1)].sort(
    (a, b) => (b.wiki === 'en') - (a.wiki === 'en'),
  );
}

/** Links with their articles. A reply that names no wiki goes to the tags' link of that title. */
function withArticles(links, tags, get) {
  const titleKey = ({ title }) => articleKey({ wiki: ANY_WIKI, title });
  const likeliest = [...articlesInTags(tags), ...links];
  return links.map((link) => {
    const isLikeliest =
      likeliest.find((one) => titleKey(one) === titleKey(link)).wiki === link.wiki;
    return {
      link,
      article: get(articleKey(link)) ?? (isLikeliest ? get(titleKey(link)) : undefined),
    };
  });
}

const storyInArticle = ({ link, article }) => ({
  history: article.text,
  source: 'Wikipedia (excerpt)',
  sourceUrl: articleUrl({ wiki: link.wiki, title: article.title }),
  licence: 'CC BY-SA 4.0',
  language: article.language || link.wiki,
});

function detailsInItem({ date, isProtected, links }, get) {
  const labels = (ids) => ids.map((id) => get(itemKey(id))?.label).filter(Boolean);
  return {
    date: date ? [date] : [],
    heritage: isProtected ? ['a heritage site'] : [],
    ...Object.fromEntries(Object.entries(links).map(([detail, ids]) => [detail, labels(ids)])),
  };
}

/** What Wikipedia and Wikidata say of the place itself, and what is still `wanted` from them. */
function lookUp(place, get, wikis) {
  const id = itemInTags(place.tags);
  const tagged = id && get(itemKey(id));
  const item = tagged && isItemAbout(place, tagged) ? tagged : undefined;

  const choices = withArticles(linksOf(place.tags, item, wikis), place.tags, get);
  const read = choices.filter(({ article }) => article?.text);
  const subjectOf = (article) => (article.item ? get(itemKey(article.item)) : tagged);
  const chosen = read.find(({ article }) => isArticleAbout(place, article, subjectOf(article)));
  const isOffTopic = !chosen && (read.length > 0 || Boolean(tagged && !item));
  const trusted = isOffTopic && !item?.position ? undefined : item;

  const next = choices.find((choice) => choice === chosen || !choice.article);
  const ids = [id, ...Object.values(trusted?.links ?? {}).flat()].filter(Boolean);
  return {
    story: chosen && storyInArticle(chosen),
    details: trusted ? detailsInItem(trusted, get) : {},
    wanted: {
      articles: next && next !== chosen && !isOffTopic ? [next.link] : [],
      items: ids.filter((one) => !get(itemKey(one))),
    },
  };
}

/**
 * A place's `story` (history, facts and credit), and the articles and items `wanted` to better it.
 * The operator's text wins over Wikipedia's, and Wikipedia's over the map's description.
 */
export function composeStory(place, get, wikis) {
  const { name, category, facts, ...written } = place.edit;
  const found = lookUp(place, get, wikis);
  const text = written.history
    ? written
    : (found.story ?? storyInTags(place.tags, place.osmRef) ?? written);
  const mapped = Object.entries(detailsInTags(place.tags)).filter(([, words]) => words.length > 0);
  return {
    story: {
      ...NO_STORY,
      ...text,
      facts: facts ?? factsFrom({ ...found.details, ...Object.fromEntries(mapped) }),
    },
    wanted: { ...found.wanted, ...(written.history && { articles: [] }) },
  };
}
