import { seededRandom } from '../../planner/random.js';

const MAX_ATTEMPTS = 10;
const DUPLICATE_PROBABILITY = 0.15;
const DROPPED_RESPONSE_PROBABILITY = 0.25;

// The Admin SDK retries an expired transaction, but does not recognize the emulator's message for one.
const isContentionError = (error) =>
  error.reason === 'busy' || error.details === 'Transaction is invalid or closed.';

/** Resolves to `{ response }` or `{ refusalReason }`. Retries after contention, as the app does. */
async function callUntilFinal(sendRequest) {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    try {
      return { response: await sendRequest() };
    } catch (error) {
      if (isContentionError(error)) continue;
      if (error.name !== 'Refusal') throw error;
      return { refusalReason: error.reason };
    }
  }
  throw new Error(`The server was still busy after ${MAX_ATTEMPTS} attempts.`);
}

async function deliverRequest(sendRequest, randomValue) {
  if (randomValue < DUPLICATE_PROBABILITY)
    return Promise.all([callUntilFinal(sendRequest), callUntilFinal(sendRequest)]);
  if (randomValue < DUPLICATE_PROBABILITY + DROPPED_RESPONSE_PROBABILITY)
    return [await callUntilFinal(sendRequest), await callUntilFinal(sendRequest)];
  return [await callUntilFinal(sendRequest)];
}

/**
 * Returns `call(name, input)` for `explorer`. It sends some requests twice concurrently, and resends
 * others as if the response had been dropped. It appends `{ name, outcomes }` to `requestLog`.
 */
export function createUnreliableCaller(explorer, { seed, requestLog }) {
  const getRandomValue = seededRandom(seed);
  return async (name, input) => {
    const outcomes = await deliverRequest(() => explorer.call(name, input), getRandomValue());
    requestLog.push({ name, outcomes });
  };
}
