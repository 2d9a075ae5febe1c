import { z } from 'zod';
import { CATEGORIES, MODES } from '../functions/game/rules.js';
import { distanceBudget, timeBudget } from './budget.js';
import { nearestFirst, placesInReach, shortlist } from './candidates.js';
import { estimateOuting } from './estimate.js';
import { seededRandom } from './random.js';
import { createNetwork, tighten } from './route.js';
import { searchRoute } from './search.js';
import { createTaste } from './taste.js';
import { outingWorth } from './worth.js';

const SHUFFLE = { leastShareOfWorth: 0.7, leastLiking: 0.25, likingOfRepeats: 0.5 };

const wishSchema = z
  .object({
    start: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
    mode: z.enum(MODES),
    minutes: z.number().positive().optional(),
    metres: z.number().positive().optional(),
    categories: z.array(z.enum(CATEGORIES)).nullish(),
    loop: z.boolean().default(false),
    seed: z.int().default(0),
  })
  .refine(
    ({ minutes, metres }) => (minutes === undefined) !== (metres === undefined),
    'Give either minutes or metres',
  );

function readWish(request) {
  const { data, error } = wishSchema.safeParse(request);
  if (error) throw new RangeError(`Cannot plan this outing.\n${z.prettifyError(error)}`);
  return data;
}

function bestRoute(network, budget, toBeat, leastWorth) {
  const first = network.routeThrough(toBeat);
  tighten(network, first);
  return searchRoute(
    { network, budget, taste: createTaste(network.places, () => 1) },
    { first, leastWorth, random: seededRandom(0) },
  );
}

/** Searches again with another liking for each place, and less for the best route's stops. */
function otherRoute(network, budget, best, seed) {
  const random = seededRandom(1);
  const taste = createTaste(network.places, (node) => {
    // Each seed turns a place's dial about half way, so one shuffle's favourites fade in the next.
    const dial = (random() + Math.abs(seed) * (0.3 + 0.4 * random())) % 1;
    const liking = SHUFFLE.leastLiking + (1 - SHUFFLE.leastLiking) * dial;
    return best.includes(node) ? liking * SHUFFLE.likingOfRepeats : liking;
  });
  const leastWorth = outingWorth(network.stopsOf(best)) * SHUFFLE.leastShareOfWorth;
  return searchRoute({ network, budget, taste }, { first: best, leastWorth, random });
}

/**
 * Chooses and orders undiscovered `places`, and returns `{ stops, metres, minutes, points }`.
 *
 * Give `minutes`, which the plan never exceeds, or `metres` still to go, which it tries to reach.
 * `categories` narrows the places unless it is empty, `without` lists the ids of dropped stops,
 * and `loop` ends at `start`. No `seed`, or 0, gives the best plan found; any other whole number
 * gives an alternative to it.
 */
export function planOuting({ places, isDiscovered, without, ...request }) {
  const { start, mode, minutes, metres, categories, loop, seed } = readWish(request);
  const budget = minutes ? timeBudget(mode, minutes) : distanceBudget(mode, metres);
  const dropped = new Set(without);
  const wanted = new Set(categories?.length ? categories : CATEGORIES);
  const isWanted = (place) =>
    wanted.has(place.category) && !dropped.has(place.id) && !isDiscovered(place);

  const inReach = placesInReach({ start, places, isWanted, loop, budget });
  if (inReach.length === 0) return estimateOuting({ start, stops: [], mode });

  const toBeat = nearestFirst({ start, inReach, loop, budget });
  const end = loop ? start : undefined;
  const candidates = [...new Set([...toBeat, ...shortlist(inReach)])];
  const network = createNetwork({ start, places: candidates, end });
  // Only reaching a distance justifies a plan worth less than going to the nearest.
  const best = bestRoute(network, budget, toBeat, minutes ? outingWorth(toBeat) : 0);
  const route = seed === 0 ? best : otherRoute(network, budget, best, seed);
  return estimateOuting({ start, stops: network.stopsOf(route), end, mode });
}
