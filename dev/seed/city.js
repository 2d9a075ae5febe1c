import { publishCity } from '../../functions/cities/publish.js';
import { backdrop } from '../munich/backdrop.js';
import { munich } from '../munich/index.js';
import { home, routes } from '../munich/routes.js';

/** Publishes the demo city, and gives what the dev page needs to stage it. */
export async function seedMunich({ db, now }) {
  const { cityId } = await publishCity(db, munich, now());
  return {
    city: { id: cityId, name: munich.name, timeZone: munich.timeZone },
    home,
    routes,
    backdrop,
  };
}
