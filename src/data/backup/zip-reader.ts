// fflate's streaming Unzip is not used: it finds the end of a streamed entry by scanning for
// signatures, which a JPEG can contain, and it checks no CRC. This module reads the central
// directory (PKWARE APPNOTE 4.3.7, 4.3.12 and 4.3.16) and leaves decompression to fflate.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { createBackupError } from '@/domain/backup/backup-errors';
import type { ReadableBackupFile } from '@/services/backup-files';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const MAX_DIRECTORY_LENGTH = 8_000_000;
const STORED_METHOD = 0;
/** Deflate expands at most 1,032 times, so one chunk unpacks to 17 MB or less. */
const INFLATE_CHUNK_LENGTH = 16_384;

export interface ZipEntry {
  name: string;
  /** The unpacked size that the archive declares. `readZipEntry` holds the entry to it. */
  byteCount: number;
  packedByteCount: number;
  compressionMethod: number;
  crc: number;
  headerOffset: number;
}

async function readView(
  file: ReadableBackupFile,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset + length > file.byteCount) {
    throw createBackupError('damaged', `${length} bytes at offset ${offset} pass the end of file`);
  }
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getBytes(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

async function readCentralDirectory(file: ReadableBackupFile): Promise<DataView> {
  const tailLength = Math.min(file.byteCount, END_RECORD.length + END_RECORD.maxCommentLength);
  const tail = await readView(file, file.byteCount - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const directoryLength = tail.getUint32(offset + 12, true);
    if (directoryLength > MAX_DIRECTORY_LENGTH) {
      throw createBackupError('foreign', `The central directory is ${directoryLength} bytes`);
    }
    return readView(file, tail.getUint32(offset + 16, true), directoryLength);
  }

  const startsAsZip =
    file.byteCount >= 4 &&
    (await readView(file, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
  throw createBackupError(
    startsAsZip ? 'damaged' : 'foreign',
    'No end of central directory record',
  );
}

/** Lists an archive without unpacking any of it. */
export async function listZipEntries(file: ReadableBackupFile): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(file);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.byteLength) {
    const nameOffset = offset + DIRECTORY_HEADER.length;
    if (
      nameOffset > directory.byteLength ||
      directory.getUint32(offset, true) !== DIRECTORY_HEADER.signature
    ) {
      throw createBackupError('damaged', `No central directory header at offset ${offset}`);
    }
    const nameLength = directory.getUint16(offset + 28, true);
    const extraLength = directory.getUint16(offset + 30, true);
    const commentLength = directory.getUint16(offset + 32, true);
    entries.push({
      name: strFromU8(getBytes(directory).subarray(nameOffset, nameOffset + nameLength), true),
      compressionMethod: directory.getUint16(offset + 10, true),
      crc: directory.getInt32(offset + 16, true),
      packedByteCount: directory.getUint32(offset + 20, true),
      byteCount: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    });
    offset = nameOffset + nameLength + extraLength + commentLength;
  }
  return entries;
}

/** Stops as soon as the output passes the declared size, so a false size cannot exhaust memory. */
function inflateEntry(packedBytes: Uint8Array, { name, byteCount }: ZipEntry): Uint8Array {
  const output = new Uint8Array(byteCount);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  try {
    for (let offset = 0; offset < packedBytes.length; offset += INFLATE_CHUNK_LENGTH) {
      const end = offset + INFLATE_CHUNK_LENGTH;
      inflater.push(packedBytes.subarray(offset, end), end >= packedBytes.length);
    }
  } catch (error) {
    throw createBackupError('damaged', `Entry "${name}" does not inflate: ${String(error)}`);
  }
  return output.subarray(0, outputLength);
}

/** fflate exports no CRC-32 function, but its entry streams compute one. */
function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc | 0;
}

/** Returns an entry's bytes, checked against its size and CRC. Check `byteCount` before calling. */
export async function readZipEntry(file: ReadableBackupFile, entry: ZipEntry): Promise<Uint8Array> {
  // Deflate adds only a few bytes a block to data that does not compress.
  if (entry.packedByteCount > entry.byteCount * 1.01 + 1024) {
    throw createBackupError('damaged', `Entry "${entry.name}" is larger packed than unpacked`);
  }
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.length);
  const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + variableLength;
  const packedBytes = getBytes(await readView(file, dataOffset, entry.packedByteCount));

  const isStored = entry.compressionMethod === STORED_METHOD;
  const bytes = isStored ? packedBytes : inflateEntry(packedBytes, entry);
  if (bytes.length !== entry.byteCount || computeCrc(bytes) !== entry.crc) {
    throw createBackupError('damaged', `Entry "${entry.name}" fails its size or CRC check`);
  }
  return bytes;
}
