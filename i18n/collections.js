import { t } from './index.js';
import { formatCenturyNumber, translateStyles } from './facts/vocabulary.js';
import { formatCompassPoint } from './units.js';

const FAMILY_TITLES = {
  bridge: () => t('Bridges'),
  bust: () => t('Portrait busts'),
  castle: () => t('Castles'),
  church: () => t('Churches'),
  fountain: () => t('Fountains'),
  gallery: () => t('Galleries'),
  gate: () => t('City gates'),
  installation: () => t('Art installations'),
  memorial: () => t('Monuments'),
  mosque: () => t('Mosques'),
  museum: () => t('Museums'),
  palace: () => t('Palaces'),
  park: () => t('Parks'),
  plaque: () => t('Plaques'),
  ruins: () => t('Ruins'),
  sculpture: () => t('Sculptures'),
  square: () => t('Squares'),
  statue: () => t('Statues'),
  streetArt: () => t('Street art'),
  synagogue: () => t('Synagogues'),
  temple: () => t('Temples and shrines'),
  theatre: () => t('Theatres and concert halls'),
  tower: () => t('Towers'),
  viewpoint: () => t('Viewpoints'),
};

const THEME_TITLES = {
  custom: (title) => title,
  artist: (name) => t('Works by {name}', { name }),
  architect: (name) => t('Designed by {name}', { name }),
  style: (style) => t('One style: {style}', { style: translateStyles([style])[0] }),
  century: (century) => t('The {ordinal} century', { ordinal: formatCenturyNumber(century) }),
  kind: (family) => FAMILY_TITLES[family]?.(),
};

/** A theme from a newer importer gets a generic title. */
export function formatCollectionTitle({ type, value, district, sideDeg, part }) {
  const title = THEME_TITLES[type]?.(value) ?? t('Collection');
  if (sideDeg !== undefined)
    return t('{title} in the {side}', { title, side: formatCompassPoint(sideDeg) });
  if (part) return t('{title}, part {part}', { title, part });
  return district ? t('{title} around {district}', { title, district }) : title;
}

export const formatCollectionProgress = ({ foundCount, slots }) =>
  t('{value} of {total}', { value: foundCount, total: slots.length });
