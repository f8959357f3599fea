const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
/** A chunk's length, type and checksum take four bytes each (PNG specification, section 5.3). */
const CHUNK_OVERHEAD = 12;

function readUint32(bytes: string, offset: number): number {
  return [0, 1, 2, 3].reduce((value, index) => 256 * value + bytes.charCodeAt(offset + index), 0);
}

/**
 * Returns `base64Png` with only the chunks that define pixels. Throws on any other format.
 * The bytes stay in a string, because copying megabytes to an array is a slow loop on Hermes.
 */
export function stripPngMetadata(base64Png: string): string {
  const png = atob(base64Png);
  if (!png.startsWith(PNG_SIGNATURE)) {
    throw new Error('Expected base64Png to start with the PNG signature.');
  }
  const keptParts = [PNG_SIGNATURE];
  let offset = PNG_SIGNATURE.length;
  while (offset + CHUNK_OVERHEAD <= png.length) {
    const chunk = png.slice(offset, offset + CHUNK_OVERHEAD + readUint32(png, offset));
    if (PIXEL_CHUNK_TYPES.includes(chunk.slice(4, 8))) keptParts.push(chunk);
    offset += chunk.length;
  }
  return btoa(keptParts.join(''));
}
