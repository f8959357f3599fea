import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readSnapshot } from '@/data/backup/read-snapshot';
import type { BackupContents } from '@/domain/backup/backup-contents';
import { RuleError } from '@/domain/rule-error';

import { openTestLibrary, type TestLibrary } from '../../../test/fixtures/open-test-library';
import {
  createBackupBytes,
  dumpStorage,
  openBackupBytes,
  storeEveryRecordKind,
} from '../../../test/fixtures/stored-data';
import { openBackup } from './open-backup';

const PHOTO_TEXT = 'photo bytes';

let library: TestLibrary;
let backupBytes: Uint8Array;

beforeEach(async () => {
  const sourceLibrary = await openTestLibrary();
  await storeEveryRecordKind(sourceLibrary, { photoBytes: strToU8(PHOTO_TEXT) });
  backupBytes = await createBackupBytes(sourceLibrary);
  library = await openTestLibrary();
});

function editContents(edit: (contents: BackupContents) => unknown) {
  const entries = unzipSync(backupBytes);
  const contents = JSON.parse(strFromU8(entries['library.json']));
  edit(contents);
  return zipSync({ ...entries, 'library.json': strToU8(JSON.stringify(contents)) });
}

function addEntry(name: string) {
  return zipSync({ ...unzipSync(backupBytes), [name]: Uint8Array.of(1) });
}

/** Overwrites the unpacked size in the central directory header of the entry `namePrefix`. */
function declareSize(bytes: Uint8Array, namePrefix: string, byteCount: number) {
  const buffer = Buffer.from(bytes);
  const headerOffset = buffer.lastIndexOf(namePrefix) - 46;
  buffer.writeUInt32LE(byteCount, headerOffset + 24);
  return buffer;
}

const REFUSED_FILES: [string, () => Uint8Array, RegExp][] = [
  ['an empty file', () => new Uint8Array(), /isn’t a backup/],
  ['a text file', () => strToU8('A shopping list'.repeat(10)), /isn’t a backup/],
  ['another zip', () => zipSync({ 'notes.txt': strToU8('notes') }), /isn’t a backup/],
  [
    "another app's library.json",
    () => zipSync({ 'library.json': strToU8('{}') }),
    /isn’t a backup/,
  ],
  ['a truncated file', () => backupBytes.slice(0, -1), /damaged/],
  ['a newer version', () => editContents((contents) => (contents.version = 2)), /newer version/],
  ['a path with ..', () => addEntry('photos/../../evil.jpg'), /wasn’t opened/],
  ['a path with ..\\', () => addEntry('..\\evil.jpg'), /wasn’t opened/],
  ['an absolute path', () => addEntry('/evil.jpg'), /wasn’t opened/],
  [
    'a photo id that is a path',
    () => editContents(({ photos }) => (photos[0].id = '../a')),
    /damaged/,
  ],
  ['an invalid ratio', () => editContents(({ recipes }) => (recipes[0].ratioA = 101)), /damaged/],
  ['a duplicate id', () => editContents(({ recipes }) => recipes.push(recipes[0])), /damaged/],
  [
    'an unknown paint',
    () => editContents(({ palettes }) => palettes[0].paintIds.push('a')),
    /damaged/,
  ],
  ['an unknown sample', () => editContents(({ photos }) => photos[0].samples.pop()), /damaged/],
  [
    'a missing photo entry',
    () => zipSync({ 'library.json': unzipSync(backupBytes)['library.json'] }),
    /damaged/,
  ],
  [
    'a changed photo byte',
    () => backupBytes.with(Buffer.from(backupBytes).indexOf(PHOTO_TEXT), 0),
    /damaged/,
  ],
  [
    'too many photos',
    () => editContents((contents) => (contents.photos = Array(5001).fill(0))),
    /up to 5,000 photos/,
  ],
  [
    'too many recipes',
    () => editContents((contents) => (contents.recipes = Array(50_001).fill(0))),
    /up to 50,000 recipes/,
  ],
  ['an oversized photo', () => declareSize(backupBytes, 'photos/', 20_000_001), /up to 20 MB/],
  ['oversized contents', () => declareSize(backupBytes, 'library.json', 64_000_001), /up to 64 MB/],
  ['an oversized total', () => declareSize(backupBytes, 'photos/', 4_000_000_001), /up to 4 GB/],
  [
    'an entry that unpacks past its declared size',
    () => declareSize(zipSync({ 'library.json': new Uint8Array(5_000_000) }), 'library.json', 9000),
    /damaged/,
  ],
];

test.each(REFUSED_FILES)('%s is refused and changes nothing', async (_, createFile, message) => {
  const expected = await dumpStorage(library);

  await expect(openBackupBytes(library, createFile())).rejects.toMatchObject({
    userMessage: expect.stringMatching(message),
  });

  expect(await dumpStorage(library)).toEqual(expected);
  expect(library.services.backupFiles.openFileCount).toBe(0);
});

test('a file with any one byte changed is refused with a reason or has the same contents', async () => {
  const { contents } = await openBackupBytes(library, backupBytes);
  const offsetArbitrary = fc.noBias(fc.nat(backupBytes.length - 1));

  await fc.assert(
    fc.asyncProperty(offsetArbitrary, fc.nat(255), async (offset, byte) => {
      await openBackupBytes(library, backupBytes.with(offset, byte)).then(
        (backup) => expect(backup.contents).toEqual(contents),
        (error) => expect(error).toBeInstanceOf(RuleError),
      );
    }),
    { numRuns: 500 },
  );
});

test('a backup that was unzipped and zipped again with its directory opens', async () => {
  const entries = Object.entries(unzipSync(backupBytes));
  const rezipped = zipSync({
    '__MACOSX/backup/._library.json': Uint8Array.of(0),
    ...Object.fromEntries(entries.map(([name, bytes]) => [`backup/${name}`, bytes])),
  });

  const { summary } = await openBackupBytes(library, rezipped);

  expect(summary.found).toEqual({ palettes: 2, customPaints: 1, recipes: 1, photos: 1 });
});

test('opening a valid backup adds nothing', async () => {
  const expected = await readSnapshot(library);

  await openBackupBytes(library, backupBytes);

  expect(await readSnapshot(library)).toEqual(expected);
});

test('a cancelled pick resolves to null', async () => {
  expect(await openBackup(library)).toBeNull();
});
