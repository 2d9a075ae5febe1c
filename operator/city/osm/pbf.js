import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { InputError } from '../../InputError.js';

const NANODEGREES = 1e9;

const cutOff = (path, detail) =>
  new InputError(`${path} is cut off or damaged (${detail}). Download it again.`);

/** The parser throws from inside the stream, which would end the process with no cause given. */
class Parser extends OSMTransform {
  constructor(path) {
    super({ withTags: true }, { readableHighWaterMark: 1 });
    this.path = path;
  }

  _transform(chunk, encoding, next) {
    try {
      super._transform(chunk, encoding, next);
    } catch ({ message }) {
      next(cutOff(this.path, message));
    }
  }

  _flush(done) {
    try {
      super._flush(done);
    } catch {
      done(cutOff(this.path, 'it ends in the middle of a block'));
    }
  }
}

const boundsFrom = ({ bottom, left, top, right }) => ({
  south: bottom / NANODEGREES,
  west: left / NANODEGREES,
  north: top / NANODEGREES,
  east: right / NANODEGREES,
});

/** Hands each element of an .osm.pbf file to `take`, and gives the bounds it declares, if any. */
export async function readPbf(path, take, onBytesRead) {
  const file = createReadStream(path);
  let bounds;
  let hasWayNodes = false;
  let hasWays = false;
  await pipeline(file, new Parser(path), async (blocks) => {
    for await (const block of blocks) {
      for (const element of block) {
        if (element.type) take(element);
        else if (element.bbox) bounds = boundsFrom(element.bbox);
        hasWayNodes ||= element.type === 'node' && !element.tags;
        hasWays ||= element.type === 'way';
      }
      onBytesRead(file.bytesRead);
    }
  });
  if (hasWayNodes && !hasWays) throw cutOff(path, 'it ends before its streets and buildings');
  return bounds;
}
