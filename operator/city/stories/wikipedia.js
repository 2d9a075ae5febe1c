import { unescape } from 'node:querystring';

const LANGUAGE = '[a-z]{2,3}(?:-[a-z]+)*|simple';
const TAGGED = new RegExp(`^(${LANGUAGE}):(.+)$`, 'i');
export const ARTICLE_URL_PATTERN = new RegExp(
  `^https?://(${LANGUAGE})(?:\\.m)?\\.wikipedia\\.org/wiki/(.+)$`,
);

/** Stands for the wiki of a reply that does not say which one it came from. */
export const ANY_WIKI = '*';

export function articleKey({ wiki, title }) {
  const spaced = title.replaceAll('_', ' ').normalize().trim();
  return `wikipedia:${wiki}:${spaced.charAt(0).toUpperCase()}${spaced.slice(1)}`;
}

export const articleUrl = ({ wiki, title }) =>
  `https://${wiki}.wikipedia.org/wiki/${encodeURIComponent(title.replaceAll(' ', '_').toWellFormed())}`;

/** The `{ wiki, title }` of each whole article that the tags link to. */
export function articlesInTags(tags) {
  return Object.keys(tags)
    .filter((key) => /^wikipedia(:|$)/.test(key))
    .sort()
    .map((key) => {
      const [, wiki, path] = ARTICLE_URL_PATTERN.exec(tags[key]) ?? [];
      if (wiki) return { wiki, title: unescape(path).replaceAll('_', ' ') };
      const [, language, title] =
        TAGGED.exec([...key.split(':').slice(1), tags[key]].join(':')) ?? [];
      return { wiki: language?.toLowerCase(), title };
    })
    .filter(({ title }) => title && !/[#|]/.test(title));
}
