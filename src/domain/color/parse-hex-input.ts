const HEX_INPUT_PATTERN = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/;

/** Reads a typed or pasted hex of three or six digits as "#RRGGBB". Returns null for other text. */
export function parseHexInput(text: string): string | null {
  const digits = HEX_INPUT_PATTERN.exec(
    text.normalize('NFKC').replace(/\s/g, '').toUpperCase(),
  )?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
