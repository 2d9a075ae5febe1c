import base64 from 'base64-js';
import { PbfReader, PbfWriter } from 'pbf';

// A set of cobbles is base64 over pairs of varints, one for each run of consecutive ids: the gap
// since the previous run, and the run's length.

// A run of this length spans 1,600 km, which exceeds any chunk or activity.
const MAX_RUN_LENGTH = 2 ** 14;

/** `ids` is an iterable without duplicates. */
export function encodeCobbles(ids) {
  const sortedIds = Float64Array.from(ids).sort();
  const writer = new PbfWriter();
  let runStartIndex = 0;
  let previousRunEnd = 0;
  sortedIds.forEach((id, index) => {
    if (sortedIds[index + 1] === id + 1) return;
    writer.writeVarint(sortedIds[runStartIndex] - previousRunEnd);
    writer.writeVarint(index + 1 - runStartIndex);
    runStartIndex = index + 1;
    previousRunEnd = id + 1;
  });
  return base64.fromByteArray(writer.finish());
}

/** Returns the ids in ascending order. Throws if `text` is malformed. */
export function decodeCobbles(text) {
  const reader = new PbfReader(base64.toByteArray(text));
  const ids = [];
  let nextId = 0;
  while (reader.pos < reader.length) {
    nextId += reader.readVarint();
    const runLength = reader.readVarint();
    if (runLength > MAX_RUN_LENGTH)
      throw new RangeError(`Run length ${runLength} in \`text\` exceeds ${MAX_RUN_LENGTH}.`);
    for (let count = runLength; count > 0; count--) ids.push(nextId++);
  }
  return ids;
}
