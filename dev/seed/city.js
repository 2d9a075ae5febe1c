import { publishCity } from '../../functions/cities/publish.js';
import { backdrop } from '../munich/backdrop.js';
import { buildMunichDistricts } from '../munich/districts.js';
import { munich } from '../munich/index.js';
import { buildMunichNetwork } from '../munich/network.js';
import { home, routes } from '../munich/routes.js';
import { drawDemoStamp } from '../munich/stamps.js';

/** Publishes `city`, and returns the dev page's world: `{ city, home, routes, backdrop }`. */
export async function seedWorld({ db, now }, { city, ...simulation }) {
  const { cityId } = await publishCity(db, city, now());
  return { city: { id: cityId, name: city.name, timeZone: city.timeZone }, ...simulation };
}

export function seedMunich(backend) {
  const places = munich.places.map((place) => ({ ...place, stamp: drawDemoStamp(place) }));
  const network = buildMunichNetwork();
  const districts = buildMunichDistricts(network, munich.bounds);
  const city = { ...munich, places, districts, networkTiles: network.tiles };
  return seedWorld(backend, { city, home, routes, backdrop });
}
