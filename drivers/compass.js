import { watchHeadingAsync } from 'expo-location';
import pLimit from 'p-limit';

const UNKNOWN_HEADING = -1;

// Android supports one heading subscription per app, so all listeners share it.
const listeners = new Set();
const runExclusive = pLimit(1);
let subscription = null;

function reportHeading({ trueHeading, magHeading }) {
  // Android's `trueHeading` is negative just west of north where the declination is negative.
  const degrees = trueHeading === UNKNOWN_HEADING ? magHeading : (trueHeading + 360) % 360;
  for (const listener of listeners) listener(degrees);
}

function removeListener(listener) {
  listeners.delete(listener);
  if (listeners.size > 0) return;
  subscription?.remove();
  subscription = null;
}

async function addListener(listener) {
  subscription ??= await watchHeadingAsync(reportHeading);
  listeners.add(listener);
  return () => removeListener(listener);
}

export const compass = { watchHeading: (listener) => runExclusive(addListener, listener) };
