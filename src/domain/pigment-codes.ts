/** Colour Index hue abbreviations in their standard case. Two-letter ones must match first. */
const HUE_ABBREVIATIONS = ['Bk', 'Br', 'B', 'G', 'M', 'O', 'R', 'V', 'W', 'Y'];

/** Groups: P (pigment) or N (natural), hue, number, optional variant. */
const PIGMENT_CODE = new RegExp(
  `([PN])[\\s.]*(${HUE_ABBREVIATIONS.join('|')})[\\s.-]*(\\d{1,3})(?:(?:\\s*:\\s*|\\.)(\\d))?(?!\\d)`,
  'gi',
);
const SEPARATORS = /(?:[\s,;/+&.()·-]|\band\b)+/gi;

interface ParsedPigmentCodes {
  /** Distinct codes in the order typed, such as "PB15:3". */
  codes: string[];
  /** Whatever was neither a code nor a separator. Empty if all of the text was understood. */
  unrecognizedText: string;
}

/** Parses Colour Index codes as people type them: "pb29, pbr 7", "PB15:3/PG7", "P.Y. 150". */
export function parsePigmentCodes(text: string): ParsedPigmentCodes {
  const codes = new Set<string>();
  const remainder = text
    .normalize('NFKC')
    .replace(PIGMENT_CODE, (_, origin: string, hue: string, index: string, variant?: string) => {
      const prefix = (origin + hue[0]).toUpperCase() + hue.slice(1).toLowerCase();
      codes.add(`${prefix}${Number(index)}${variant ? `:${variant}` : ''}`);
      return ' ';
    });
  return { codes: [...codes], unrecognizedText: remainder.replace(SEPARATORS, ' ').trim() };
}
