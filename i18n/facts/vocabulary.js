// OpenStreetMap and Wikidata name materials and styles with English words.

import { getLanguage, t } from '../index.js';
import { SOURCE_LANGUAGE } from '../languages.js';

const MATERIALS = {
  aluminium: () => t('aluminium'),
  brass: () => t('brass'),
  brick: () => t('brick'),
  bronze: () => t('bronze'),
  'cast iron': () => t('cast iron'),
  ceramic: () => t('ceramic'),
  concrete: () => t('concrete'),
  copper: () => t('copper'),
  glass: () => t('glass'),
  granite: () => t('granite'),
  iron: () => t('iron'),
  limestone: () => t('limestone'),
  marble: () => t('marble'),
  metal: () => t('metal'),
  plastic: () => t('plastic'),
  sandstone: () => t('sandstone'),
  'stainless steel': () => t('stainless steel'),
  steel: () => t('steel'),
  stone: () => t('stone'),
  wood: () => t('wood'),
};

const STYLES = {
  artdeco: () => t('art deco'),
  artnouveau: () => t('art nouveau'),
  baroque: () => t('baroque'),
  brutalist: () => t('brutalist'),
  byzantine: () => t('Byzantine'),
  classicism: () => t('classicism'),
  contemporary: () => t('contemporary'),
  eclectic: () => t('eclectic'),
  english: () => t('English garden'),
  french: () => t('French garden'),
  functionalism: () => t('functionalism'),
  georgian: () => t('Georgian'),
  gothic: () => t('Gothic'),
  historicism: () => t('historicism'),
  japanese: () => t('Japanese'),
  modern: () => t('modern'),
  neobaroque: () => t('neo-baroque'),
  neoclassicism: () => t('neoclassicism'),
  neogothic: () => t('neo-Gothic'),
  neorenaissance: () => t('neo-Renaissance'),
  neoromanesque: () => t('neo-Romanesque'),
  ottoman: () => t('Ottoman'),
  postmodern: () => t('postmodern'),
  renaissance: () => t('Renaissance'),
  rococo: () => t('rococo'),
  romanesque: () => t('Romanesque'),
  victorian: () => t('Victorian'),
};

const STYLE_SYNONYMS = {
  neoclassical: 'neoclassicism',
  brutalism: 'brutalist',
  modernism: 'modern',
};

/** Returns 'neogothic' for both "neo-gothic" and "Gothic Revival architecture", or undefined. */
export function findStyleKey(style) {
  const word = style
    .toLowerCase()
    .replace(/architecture|[^a-z]/g, '')
    .replace(/(.+)revival/, 'neo$1');
  const key = STYLE_SYNONYMS[word] ?? word;
  return Object.hasOwn(STYLES, key) ? key : undefined;
}

/** A word without a translation is shown only in English. */
const translateWords = (words, table, getKey) =>
  words.flatMap((word) => {
    if (Object.hasOwn(table, getKey(word))) return table[getKey(word)]();
    return getLanguage() === SOURCE_LANGUAGE ? word : [];
  });

export const translateMaterials = (materials) =>
  translateWords(materials, MATERIALS, (material) => material.toLowerCase());

export const translateStyles = (styles) => translateWords(styles, STYLES, findStyleKey);

const AMENITIES = {
  bandstand: () => t('a bandstand'),
  dogPark: () => t('a dog park'),
  outdoorGym: () => t('an outdoor gym'),
  pitch: () => t('a sports area'),
  playground: () => t('a playground'),
  pond: () => t('a pond'),
};

export const translateAmenities = (keys) => keys.flatMap((key) => AMENITIES[key]?.() ?? []);

export const formatCenturyNumber = (century) =>
  t('{century, selectordinal, one {#st} two {#nd} few {#rd} other {#th}}', { century });
