export const itemKey = (id) => `wikidata:${id}`;

export const itemInTags = (tags) => /^Q\d+/.exec(tags.wikidata ?? '')?.[0];
