import { LANGUAGES } from '../../../i18n/languages.js';
import { parseDateFact } from '../facts/dates.js';
import { createNamesFact } from '../facts/tagFacts.js';
import { listStoriesInTags } from './descriptions.js';
import { ANY_LANGUAGE, listEditedTexts } from './editRecord.js';
import { isArticleAbout, isItemAbout } from './subject.js';
import { buildStoryFields, keepFirstBy } from './versions.js';
import { itemInTags, itemKey } from './wikidata.js';
import { ANY_WIKI, articleKey, articlesInTags, articleUrl } from './wikipedia.js';

const MAX_LOCAL_WIKIS = 2;

/** The wikis that the city's mappers link to most, and those of the app's languages. */
export function preferredWikis(places) {
  const counts = new Map();
  for (const { wiki } of places.flatMap(({ tags }) => articlesInTags(tags))) {
    if (wiki !== 'en') counts.set(wiki, (counts.get(wiki) ?? 0) + 1);
  }
  const localWikis = [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
  return [...new Set([...localWikis.slice(0, MAX_LOCAL_WIKIS), ...Object.keys(LANGUAGES)])];
}

const sortEnglishFirst = (stories) =>
  stories.toSorted((a, b) => (b.language === 'en') - (a.language === 'en'));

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

function listItemFacts({ date, isProtected, links }, get) {
  const listLabels = (ids) => ids.map((id) => get(itemKey(id))?.label).filter(Boolean);
  return [
    parseDateFact(date),
    isProtected && { type: 'heritage' },
    ...Object.entries(links).map(([type, ids]) => createNamesFact(type, listLabels(ids))),
  ].filter(Boolean);
}

/** What Wikipedia and Wikidata say of the place itself, and what is still `wanted` from them. */
function lookUp(place, get, wikis) {
  const id = itemInTags(place.tags);
  const tagged = id && get(itemKey(id));
  const item = tagged && isItemAbout(place, tagged) ? tagged : undefined;

  const choices = withArticles(linksOf(place.tags, item, wikis), place.tags, get);
  const read = choices.filter(({ article }) => article?.text);
  const subjectOf = (article) => (article.item ? get(itemKey(article.item)) : tagged);
  const chosen = read.filter(({ article }) => isArticleAbout(place, article, subjectOf(article)));
  const isOffTopic = chosen.length === 0 && (read.length > 0 || Boolean(tagged && !item));
  const trusted = isOffTopic && !item?.position ? undefined : item;

  // Each of the app's languages needs its own article. Any other is only a fallback.
  const selectUseful = (candidates) =>
    keepFirstBy(candidates, ({ link }) => link.wiki).filter(
      ({ link }, index) => index === 0 || link.wiki in LANGUAGES,
    );
  const missing = selectUseful(
    choices.filter((choice) => chosen.includes(choice) || !choice.article),
  ).filter(({ article }) => !article);
  const ids = [id, ...Object.values(trusted?.links ?? {}).flat()].filter(Boolean);
  return {
    stories: selectUseful(chosen).map(storyInArticle),
    itemFacts: trusted ? listItemFacts(trusted, get) : [],
    wanted: {
      articles: isOffTopic ? [] : missing.map(({ link }) => link),
      items: ids.filter((one) => !get(itemKey(one))),
    },
  };
}

/**
 * A place's `story` (history, facts, credit and `translations`), the `itemFacts` from Wikidata,
 * and the articles and items `wanted` to better it. In each language, the history is the first of:
 * the operator's, Wikipedia's, a table's, the map's description.
 */
export function composeStory(place, get, { wikis, localLanguage }) {
  const found = lookUp(place, get, wikis);
  const story = buildStoryFields(place.edit, [
    ...found.stories,
    ...sortEnglishFirst(place.tableStories ?? []),
    ...sortEnglishFirst(listStoriesInTags(place, localLanguage)),
  ]);
  const isEdited = ({ wiki }) =>
    listEditedTexts(place.edit).some(
      (text) => text.history && ([wiki, ANY_LANGUAGE].includes(text.language) || !LANGUAGES[wiki]),
    );
  return {
    story,
    itemFacts: found.itemFacts,
    wanted: { ...found.wanted, articles: found.wanted.articles.filter((link) => !isEdited(link)) },
  };
}
