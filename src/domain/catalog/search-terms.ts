/** Combining accents, emoji variation selectors, apostrophes and quotation marks. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|\ufe0f|['"`´‘’ʼ“”]/g;
/** A Colour Index code as people type it: "pb29", "pb 29", "p.b. 29" or "pbr-7". */
const TYPED_PIGMENT_CODE = /\b([pn])[. ]*(bk|br|[bgorvwy])[. -]*(\d+)/g;
/** A word, a code with its suffix such as "pb15:3", or a single symbol such as "%" or an emoji. */
const TERM = /[a-z0-9\u00df-\u1fff]+(?::\d+)?|[^\s,.:;/()+&-]/gu;

/** Splits a name or a query into lower-case terms, so that both are spelled the same way. */
export function extractSearchTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/\bgray\b/g, 'grey')
    .replace(TYPED_PIGMENT_CODE, '$1$2$3');
  return normalizedText.match(TERM) ?? [];
}
