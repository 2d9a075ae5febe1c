import { routeM } from './route.js';

/** How much a detour shorter than its share of the budget counts against a place. */
const HUDDLE_COST = 0.3;

export const spentM = ({ table, budget }, route) =>
  routeM(table, route) + (route.length - 2) * budget.haltM;

/** Lets each offer take the leg from `a` to `b` if that is its cheapest way into the route. */
function offerLeg({ getLegsFrom, getLegsTo }, offers, a, b) {
  const fromA = getLegsFrom(a);
  const toB = getLegsTo(b);
  const legM = fromA[b];
  for (let i = 0, count = offers.length; i < count; i++) {
    const offer = offers[i];
    const detourM = fromA[offer.node] + toB[offer.node] - legM;
    // An offer that followed `a` before was priced on a leg that has just been split.
    if (detourM < offer.detourM || offer.after === a) {
      offer.detourM = detourM;
      offer.after = a;
    }
  }
}

/**
 * Adds stops from `nodes` while any fits, each time the one that gives most for its cost. With
 * `spread`, places that leave the budget unused lose their advantage, so that a route limited by
 * its number of stops still grows long. Returns the number of detours it priced.
 */
export function fillRoute(task, route, nodes, spread) {
  const { table, budget, taste } = task;
  const { haltM, maxStops } = budget;
  let leftM = budget.limitM - spentM(task, route);
  if (leftM < haltM || route.length - 2 >= maxStops) return 0;

  let offers = nodes.map((node) => ({ node, detourM: 0, after: route[0] }));
  for (let i = 1; i < route.length; i++) offerLeg(table, offers, route[i - 1], route[i]);
  let work = offers.length * route.length;
  const tally = taste.tally(route);

  while (route.length - 2 < maxStops) {
    const shareM = spread ? leftM / (maxStops - route.length + 2) : 0;
    const affordable = [];
    let best = -1;
    let bestRate = 0;
    for (let i = 0; i < offers.length; i++) {
      const costM = offers[i].detourM + haltM;
      if (costM > leftM) continue;
      const chargeM = costM < shareM ? shareM + (shareM - costM) * HUDDLE_COST : costM;
      const gain = tally.gain(offers[i].node);
      const rate = (gain * gain) / (chargeM > 0 ? chargeM + 1 : 1);
      if (rate > bestRate) {
        bestRate = rate;
        best = affordable.length;
      }
      affordable.push(offers[i]);
    }
    work += offers.length + affordable.length * 5;
    if (best < 0) break;

    offers = affordable;
    const [{ node, after, detourM }] = offers.splice(best, 1);
    const position = route.indexOf(after) + 1;
    route.splice(position, 0, node);
    tally.add(node);
    leftM -= detourM + haltM;
    offerLeg(table, offers, after, node);
    offerLeg(table, offers, node, route[position + 1]);
  }
  return work;
}
