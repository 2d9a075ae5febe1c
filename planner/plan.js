import { z } from 'zod';
import { CATEGORIES, MODES } from '../functions/game/rules.js';
import { distanceBudget, timeBudget } from './budget.js';
import { listNearestFirst, listPlacesInRange, shortlistPlaces } from './candidates.js';
import { estimateOuting, HALT_MINUTES, MAX_STOPS } from './estimate.js';
import { seededRandom } from './random.js';
import { createLegTable, tighten } from './route.js';
import { ROUGH_ROUTER, selectRouter } from './router.js';
import { searchRoute } from './search.js';
import { createTaste } from './taste.js';
import { getHighlightWorth, getStopWorth, outingWorth } from './worth.js';

const SHUFFLE = { leastShareOfWorth: 0.7, leastLiking: 0.25, likingOfRepeats: 0.5 };
const STANDARD_STYLE = { getWorth: getStopWorth, haltMinutes: HALT_MINUTES, maxStops: MAX_STOPS };
const HIGHLIGHTS_STYLE = { getWorth: getHighlightWorth, haltMinutes: 12, maxStops: 8 };
const HIGHLIGHT_CANDIDATE_COUNT = 40;

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
const requestSchema = z
  .object({
    start: positionSchema,
    end: positionSchema.nullish(),
    mode: z.enum(MODES),
    minutes: z.number().positive().optional(),
    metres: z.number().positive().optional(),
    categories: z.array(z.enum(CATEGORIES)).nullish(),
    loop: z.boolean().optional(),
    seed: z.int().optional(),
  })
  .refine(
    ({ minutes, metres }) => (minutes === undefined) !== (metres === undefined),
    'Give either minutes or metres',
  );

function validateRequest(request) {
  const { error } = requestSchema.safeParse(request);
  if (error) throw new RangeError(`Cannot plan this outing.\n${z.prettifyError(error)}`);
}

function createPlaceFilter({ categories, onlyIds, without, isDiscovered }) {
  const allowedCategories = new Set(categories?.length ? categories : CATEGORIES);
  const allowedIds = onlyIds && new Set(onlyIds);
  const droppedIds = new Set(without);
  return (place) =>
    allowedCategories.has(place.category) &&
    (!allowedIds || allowedIds.has(place.id)) &&
    !droppedIds.has(place.id) &&
    !isDiscovered(place);
}

function createHighlightFilter(places) {
  const worths = Int32Array.from(places, getHighlightWorth).sort();
  const minWorth = worths[Math.max(0, worths.length - HIGHLIGHT_CANDIDATE_COUNT)];
  return (place) => getHighlightWorth(place) >= minWorth;
}

/** Returns the `table` of the candidate stops, and the `baselineStops` of going to the nearest. */
function selectCandidates(request, trip) {
  const { router, start, end, budget } = trip;
  const isWanted = createPlaceFilter(request);
  const entries = listPlacesInRange({ ...trip, places: request.places, isWanted });
  const places = entries.map(({ place }) => place);
  const measureBudgetedLeg = (from, to) => router.measureLeg(from, to, budget.metric);
  const fitsBudget = (place) =>
    router.isNearPath(place) &&
    measureBudgetedLeg(start, place) + (end ? measureBudgetedLeg(place, end) : 0) <=
      budget.limitM - budget.haltM;
  const isPreferred = request.isHighlights
    ? createHighlightFilter(places)
    : ({ hasStory }) => hasStory;

  const roughStops = listNearestFirst({ ...trip, router: ROUGH_ROUTER, places }).filter(fitsBudget);
  const shortlist = shortlistPlaces(entries, { isPreferred, fitsBudget });
  const candidates = [...new Set([...roughStops, ...shortlist])];
  const table = createLegTable({ ...trip, places: candidates }, budget.metric);
  if (router.isRough) return { table, baselineStops: roughStops };

  const nodes = new Map([...table.places, start, end].map((position, node) => [position, node]));
  const measureLeg = (from, to) => table.getLegsFrom(nodes.get(from))[nodes.get(to)];
  const tableTrip = { ...trip, router: { ...router, measureLeg }, places: table.places };
  return { table, baselineStops: listNearestFirst(tableTrip) };
}

function findBestRoute(task, baselineStops, leastWorth) {
  const { table, getWorth } = task;
  const first = table.createRoute(baselineStops);
  tighten(table, first);
  const taste = createTaste(table.places, getWorth, () => 1);
  return searchRoute({ ...task, taste }, { first, leastWorth, random: seededRandom(0) });
}

/** Searches again with another liking for each place, and less for the best route's stops. */
function findAlternativeRoute(task, best, seed) {
  const { table, getWorth } = task;
  const random = seededRandom(1);
  const taste = createTaste(table.places, getWorth, (node) => {
    // Each seed advances a place's phase by about half, so one shuffle's favourites fade in the next.
    const phase = (random() + Math.abs(seed) * (0.3 + 0.4 * random())) % 1;
    const liking = SHUFFLE.leastLiking + (1 - SHUFFLE.leastLiking) * phase;
    return best.includes(node) ? liking * SHUFFLE.likingOfRepeats : liking;
  });
  const leastWorth = outingWorth(table.listStops(best), getWorth) * SHUFFLE.leastShareOfWorth;
  return searchRoute({ ...task, taste }, { first: best, leastWorth, random });
}

/**
 * Chooses and orders those of `places` that are not `isDiscovered`, and returns the plan (see
 * `estimateOuting`). Distances are measured on `network`, which may be null.
 *
 * - `minutes`, which the stops never make the plan exceed, or `metres`, which it tries to reach.
 * - `end` is any position to finish at, and `loop` finishes at `start`.
 * - `categories`, unless empty, and `onlyIds` narrow the places. `without` lists ids to leave out.
 * - `isHighlights` selects a few of the best sights, with a long halt at each.
 * - No `seed`, or 0, gives the best plan found. Any other whole number gives an alternative to it.
 */
export function planOuting(request) {
  validateRequest(request);
  const { network, start, mode, minutes, metres, loop, isHighlights, seed = 0 } = request;
  const end = request.end ?? (loop ? start : null);
  const style = isHighlights ? HIGHLIGHTS_STYLE : STANDARD_STYLE;
  const { getWorth, haltMinutes } = style;
  const router = selectRouter(network, mode, start);
  const baseBudget = minutes ? timeBudget(mode, minutes, style) : distanceBudget(mode, metres);
  const budget = { ...baseBudget, haltM: baseBudget.haltM + router.stopAllowanceM };
  const createPlan = (stops) => estimateOuting({ network, start, stops, end, mode, haltMinutes });

  const { table, baselineStops } = selectCandidates(request, { router, start, end, budget });
  if (table.places.length === 0) return createPlan([]);

  const task = { table, budget, getWorth };
  // Only reaching a distance justifies a plan worth less than going to the nearest.
  const leastWorth = minutes ? outingWorth(baselineStops, getWorth) : 0;
  const best = findBestRoute(task, baselineStops, leastWorth);
  return createPlan(table.listStops(seed === 0 ? best : findAlternativeRoute(task, best, seed)));
}
