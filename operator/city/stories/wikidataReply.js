import { z } from 'zod';
import { oneLine } from '../../textFile.js';
import { checkReply, createListSchema, createRecordSchema } from '../savedReply.js';
import { itemKey } from './wikidata.js';

const INSTANCE_OF = 'P31';
const COORDINATES = 'P625';
const INCEPTION = 'P571';
const DETAILS = { architect: 'P84', artist: 'P170', style: 'P149', material: 'P186' };
const HERITAGE_STATUS = 'P1435';
const PERSON = { classes: ['Q5'], properties: ['P569'] }; // human; date of birth
const SHIP = { classes: ['Q11446'], properties: ['P458'] }; // ship; IMO number
const PRECISION = { century: 7, decade: 8 };

// Wikidata writes an empty table as [].
const table = (value) =>
  z.preprocess(
    (found) => (found?.length === 0 ? {} : found),
    createRecordSchema(value).default({}),
  );

const claimSchema = z.object({
  rank: z.string().optional(),
  mainsnak: z.object({ datavalue: z.object({ value: z.unknown() }).optional() }),
});

const entitiesSchema = table(
  z.object({
    id: z.string().max(20).optional(),
    labels: table(z.object({ value: z.string() })),
    claims: table(createListSchema(claimSchema)),
    sitelinks: table(z.object({ title: z.string().max(255) })),
  }),
);

/** Returns the date in the notation of OpenStreetMap's `start_date`. */
function inceptionText({ time, precision }) {
  const [, sign, digits] = /^([+-])(\d+)-/.exec(time) ?? [];
  if (!digits || precision < PRECISION.century) return '';
  const [year, era] = [Number(digits), sign === '-' ? ' BC' : ''];
  if (precision === PRECISION.century) return `C${Math.ceil(year / 100)}${era}`;
  return precision === PRECISION.decade
    ? `${digits.slice(-4, -1)}0s${era}`
    : `${String(year).padStart(4, '0')}${era}`;
}

function itemOf(id, { labels, claims, sitelinks }) {
  const values = (property) =>
    (claims[property] ?? [])
      .filter(({ rank }) => rank !== 'deprecated')
      .sort((a, b) => (b.rank === 'preferred') - (a.rank === 'preferred'))
      .flatMap(({ mainsnak }) => mainsnak.datavalue?.value ?? []);
  const items = (property) =>
    values(property).map((value) => value.id ?? `Q${value['numeric-id']}`);
  const isA = ({ classes, properties }) =>
    items(INSTANCE_OF).some((one) => classes.includes(one)) ||
    properties.some((property) => property in claims);
  const where = values(COORDINATES).find(({ latitude, longitude }) =>
    Number.isFinite(latitude + longitude),
  );
  return {
    id,
    label: oneLine((labels.en ?? labels.mul ?? Object.values(labels)[0])?.value ?? ''),
    isPerson: isA(PERSON),
    isShip: isA(SHIP),
    isProtected: values(HERITAGE_STATUS).length > 0,
    position: where ? { lat: where.latitude, lon: where.longitude } : null,
    date: values(INCEPTION).map(inceptionText).find(Boolean) ?? '',
    links: Object.fromEntries(
      Object.entries(DETAILS).map(([detail, property]) => [detail, items(property).slice(0, 4)]),
    ),
    articles: Object.entries(sitelinks)
      .filter(([site]) => /^[a-z]{2,3}wiki$/.test(site))
      .map(([site, { title }]) => ({ wiki: site.replace(/wiki$/, ''), title })),
  };
}

/** What we use of each entity in a saved `wbgetentities` reply, as `[key, item]`. */
export function itemsInReply(path, { entities }) {
  return Object.entries(checkReply(path, entities, entitiesSchema, 'a Wikidata reply')).flatMap(
    ([asked, { id = asked, ...entity }]) => {
      const item = itemOf(id, entity);
      // After a redirect, the id that was asked for differs from the entity's own.
      return [asked, id].map((one) => [itemKey(one), item]);
    },
  );
}
