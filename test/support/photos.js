import { randomUUID } from 'node:crypto';

import { placeIdOf } from '../../functions/cities/placeId.js';
import { albumPageOf, packEntry } from '../../functions/game/album.js';
import { incrementRevisions } from '../../functions/game/revisions.js';
import { writeAll } from '../../functions/platform/writeAll.js';

export function createSegment(marker, payload) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, payload]);
}

/** Exif that says "rotate 90° clockwise to display" and holds a GPS latitude of 48° 8′ 15″. */
export const EXIF_SEGMENT = createSegment(
  0xe1,
  Buffer.from(
    [
      '457869660000', // "Exif"
      '4d4d002a00000008', // Big-endian TIFF header
      '0002', // Main directory
      '011200030000000100060000', // Orientation
      '882500040000000100000026', // Offset of the GPS directory
      '00000000',
      '0001', // GPS directory
      '000200050000000300000038', // Offset of the latitude
      '00000000',
      '000000300000000100000008000000010000000f00000001',
    ].join(''),
    'hex',
  ),
);

export const insertSegment = (jpeg, segment) =>
  Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);

/** A JPEG of exactly `byteCount` bytes. Its structure is valid and its scan data is filler. */
export function createJpeg({ width = 400, height = 300, byteCount = 500 } = {}) {
  const frame = Buffer.from([8, 0, 0, 0, 0, 1, 1, 0x11, 0]);
  frame.writeUInt16BE(height, 1);
  frame.writeUInt16BE(width, 3);
  const headers = Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    createSegment(0xdb, Buffer.alloc(65)),
    createSegment(0xc0, frame),
    createSegment(0xda, Buffer.from([1, 1, 0, 0, 63, 0])),
  ]);
  const scanData = Buffer.alloc(byteCount - headers.length - 2).map((_, index) => index % 251);
  return Buffer.concat([headers, scanData, Buffer.from([0xff, 0xd9])]);
}

/** The input of the savePhoto callable. `full` and `thumbnail` are Buffers. */
export const createSavePhotoInput = ({
  full = createJpeg(),
  thumbnail = createJpeg(),
  ...fields
}) => ({
  requestId: randomUUID(),
  photoId: randomUUID(),
  full: full.toString('base64'),
  thumbnail: thumbnail.toString('base64'),
  ...fields,
});

export const createEntries = (entryCount) =>
  Array.from({ length: entryCount }, (_, index) => ({
    placeId: placeIdOf(`node/${index + 1}`),
    name: `Museum ${index + 1}`,
    category: 'museum',
    lat: 50,
    lon: 10,
    discoveredAt: Date.UTC(2026, 0) - index,
    points: 50,
  }));

/** Writes `entries` into the album of `explorer`, with a photo for each one that has a `jpeg`. */
export async function seedAlbum(explorer, entries) {
  const getRef = (collection, id) => explorer.ref.collection(collection).doc(id);
  const pages = {};
  const writes = [];
  for (const { jpeg, ...entry } of entries) {
    const page = (pages[albumPageOf(entry.placeId)] ??= { entries: {}, photos: {} });
    page.entries[entry.placeId] = packEntry(entry);
    if (!jpeg) continue;
    const photoDocument = { photoId: randomUUID(), chunks: [jpeg] };
    page.photos[entry.placeId] = photoDocument.photoId;
    writes.push([getRef('photos', entry.placeId), photoDocument]);
    writes.push([getRef('thumbnails', entry.placeId), photoDocument]);
  }
  writes.push(...Object.entries(pages).map(([id, page]) => [getRef('album', id), page]));
  await writeAll(explorer.ref.firestore, writes);

  const profile = await explorer.profile();
  const writtenPaths = writes.map(([ref]) => ref.path);
  incrementRevisions(profile, writtenPaths);
  await explorer.ref.update({ revisions: profile.revisions });
}

/** An images driver that always picks the same small photo. */
export const fakeImages = {
  pickImage: async () => 'file:///cache/picked.jpg',
  decodeImage: async () => ({
    width: 4,
    height: 3,
    encodeJpeg: async () => createJpeg().toString('base64'),
    releaseBitmap() {},
  }),
};
