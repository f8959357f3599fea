const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
/** A chunk's length, type and checksum take four bytes each (PNG specification, section 5.3). */
const CHUNK_OVERHEAD = 12;

/** Returns a copy of `png` with only the chunks that define pixels. Throws on any other format. */
export function stripPngMetadata(png: Uint8Array): Uint8Array {
  if (!PNG_SIGNATURE.every((byte, index) => png[index] === byte)) {
    throw new Error('Expected png to start with the PNG signature.');
  }
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const stripped = new Uint8Array(png.length);
  stripped.set(PNG_SIGNATURE);
  let readOffset = PNG_SIGNATURE.length;
  let writeOffset = PNG_SIGNATURE.length;
  while (readOffset + CHUNK_OVERHEAD <= png.length) {
    const chunk = png.subarray(
      readOffset,
      readOffset + CHUNK_OVERHEAD + view.getUint32(readOffset),
    );
    if (PIXEL_CHUNK_TYPES.includes(String.fromCharCode(...chunk.subarray(4, 8)))) {
      stripped.set(chunk, writeOffset);
      writeOffset += chunk.length;
    }
    readOffset += chunk.length;
  }
  return stripped.slice(0, writeOffset);
}
