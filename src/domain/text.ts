import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Control characters other than whitespace, and zero-width characters that pasted text carries. */
const INVISIBLE_CHARACTERS = /[\x00-\x08\x0E-\x1F\x7F-\x9F\u00AD\u200B\u2060\uFEFF]/g;
/** Joiners, direction marks and variation selectors: they shape text but spell nothing. */
const FORMAT_CHARACTERS = /[\u200C-\u200F\u202A-\u202E\u2066-\u2069]|[\uFE0E\uFE0F]/g;

/** Returns multi-line `text` trimmed, in NFC, with "\n" line ends and no invisible characters. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Returns `text` as one line with single spaces: the form in which names are stored. */
export function normalizeName(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/**
 * Returns a key that is equal for names that differ only by case, spacing, Unicode form or
 * apostrophe style. Keys are stored, so a change to this function needs a migration.
 */
export function createNameKey(name: string): string {
  const folded = name.normalize('NFKC').replace(FORMAT_CHARACTERS, '').replace(/[‘’]/g, "'");
  // Upper-casing first folds "ß" to "ss".
  return normalizeName(folded.toUpperCase().toLowerCase());
}

/** Counts grapheme clusters, so an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // A character is at least one code unit, so short text needs no segmentation.
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

export function truncateText(text: string, maxLength: number): string {
  return collectGraphemes(text).slice(0, maxLength).join('').trimEnd();
}

export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeName)
    .refine((name) => createNameKey(name) !== '', 'Enter a name')
    .refine((name) => isWithinLength(name, maxLength), `Use ${maxLength} characters or fewer`);
}

/** Returns "`name` (`label`)", shortened to `maxLength` and numbered if its key is in `usedKeys`. */
export function createUniqueName(
  name: string,
  label: string,
  maxLength: number,
  usedKeys: ReadonlySet<string>,
): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ` (${label})` : ` (${label} ${copyNumber})`;
    const candidate = truncateText(name, maxLength - suffix.length) + suffix;
    if (!usedKeys.has(createNameKey(candidate))) return candidate;
  }
}

/** Returns true if `createUniqueName` can return `candidate` for the other three parameters. */
export function isUniqueNameOf(
  candidate: string,
  name: string,
  label: string,
  maxLength: number,
): boolean {
  const suffix = new RegExp(` \\(${label}( \\d+)?\\)$`).exec(candidate)?.[0];
  return (
    suffix !== undefined && candidate === truncateText(name, maxLength - suffix.length) + suffix
  );
}
