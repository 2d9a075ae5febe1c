import { fillRoute, spentM } from './fill.js';
import { pickOne } from './random.js';
import { insertCheapest, removeRun, tighten, untangle } from './route.js';
import { outingWorth } from './worth.js';

/** Counted in detours priced, not on a clock, so that every phone finds the same plan. */
const WORK = { inAll: 220_000, onFreshStarts: 60_000, eachRound: 600 };
const CHANCE = { ofForcing: 0.7, ofSpreading: 0.5 };
const MOST_DRAWN = 12;
const LONGEST_RUN = 8;
/** The search carries on from a route this close to the best, to get out of dead ends. */
const TOLERANCE = 0.96;
/** Charged for any shortfall at all, so that a distance is reached and not just approached. */
const SHORTFALL_STEP = 0.05;

function judge(task, route) {
  const { enoughM, firmness, pushPenalty } = task.budget;
  const metres = spentM(task, route);
  const fullness = metres >= enoughM ? 1 : ((metres + 1) / (enoughM + 1)) * (1 - SHORTFALL_STEP);
  const factor = fullness ** firmness * task.table.getSpeedRatio(route) ** pushPenalty;
  return { route, metres, merit: task.taste.tally(route).appeal * factor };
}

const beats = (a, b) => a.merit > b.merit || (a.merit === b.merit && a.metres < b.metres);

/** Puts `node` in, and drops the stops that give least for their cost until the route fits. */
function forceIn(task, route, node) {
  const { table, budget, taste } = task;
  insertCheapest(table, route, [node]);
  const isOverBudget = () =>
    route.length - 2 > budget.maxStops || spentM(task, route) > budget.limitM;
  while (route.length > 2 && isOverBudget()) {
    const lossOf = taste.losses(route);
    let worst = { rate: -Infinity, position: 1 };
    for (let position = 1; position < route.length - 1; position++) {
      const before = route[position - 1];
      const next = route[position + 1];
      const stop = route[position];
      const fromBefore = table.getLegsFrom(before);
      const detourM = fromBefore[stop] + table.getLegsFrom(stop)[next] - fromBefore[next];
      const rate = (detourM + budget.haltM) / lossOf(stop) ** 2;
      if (stop !== node && rate > worst.rate) worst = { rate, position };
    }
    route.splice(worst.position, 1);
  }
}

/** The most rewarding of a few places drawn at random. */
function temptation({ taste }, route, nodes, random) {
  const { gain } = taste.tally(route);
  const drawn = Array.from({ length: 1 + Math.floor(random() * MOST_DRAWN) }, () =>
    pickOne(nodes, random),
  );
  return drawn.reduce((best, node) => (gain(node) > gain(best) ? node : best));
}

/**
 * Improves on `first` by ruin and repair: each round takes stops out, may force a new one in, and
 * fills the route again. `task` is `{ table, budget, taste, getWorth }`. The result fits the budget
 * and is worth `leastWorth` or more, provided that `first` does and is.
 */
export function searchRoute(task, { first, leastWorth, random }) {
  const { table, budget } = task;
  const nodes = table.places.map((_, node) => node);
  const outside = (route) => nodes.filter((node) => !route.includes(node));
  let best = judge(task, first);
  let current = best;

  for (let work = 0; work < WORK.inAll; work += WORK.eachRound) {
    const afresh = work < WORK.onFreshStarts;
    const route = afresh ? table.createRoute([]) : [...current.route];
    removeRun(route, LONGEST_RUN, random);
    if (afresh ? work > 0 : random() < CHANCE.ofForcing) {
      forceIn(task, route, temptation(task, route, outside(route), random));
    }
    const spread = current.metres < budget.enoughM || random() < CHANCE.ofSpreading;
    work += fillRoute(task, route, outside(route), spread);
    untangle(table, route);

    let tried = judge(task, route);
    if (beats(tried, best)) {
      // Otherwise a clumsy order could pass for an outing of the right length.
      work += tighten(table, route);
      tried = judge(task, route);
    }
    if (tried.metres > budget.limitM || tried.merit < best.merit * TOLERANCE) continue;
    if (outingWorth(table.listStops(route), task.getWorth) < leastWorth) continue;
    current = tried;
    if (beats(tried, best)) best = tried;
  }
  return best.route;
}
