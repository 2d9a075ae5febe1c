const SIGNATURE_BYTES = 8;
// A chunk's length, type and checksum.
const CHUNK_OVERHEAD_BYTES = 12;
// The pixels and their colour space.
const IMAGE_CHUNK_CODES = 'IHDR PLTE tRNS IDAT IEND sRGB gAMA cHRM iCCP cICP'.split(' ');

/** Returns the bytes of `png` without Exif, text, time or any other chunk that is not the image. */
export function removePngMetadata(png) {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const output = new Uint8Array(png);
  let outputLength = SIGNATURE_BYTES;
  for (let offset = SIGNATURE_BYTES; offset < png.length;) {
    const chunk = png.subarray(offset, offset + view.getUint32(offset) + CHUNK_OVERHEAD_BYTES);
    offset += chunk.length;
    if (!IMAGE_CHUNK_CODES.includes(String.fromCharCode(...chunk.subarray(4, 8)))) continue;
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  }
  return output.slice(0, outputLength);
}
