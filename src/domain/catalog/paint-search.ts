import MiniSearch, { type Query, type SearchOptions, type SearchResult } from 'minisearch';
import type { Paint } from '../paint';
import { getBasePigmentCode, getPigmentName } from './pigment-names';
import { extractSearchTerms } from './search-terms';
import { STARTER_SETS } from './starter-sets';

const MIN_TYPO_TERM_LENGTH = 4;
const LABEL_FIELDS = ['name', 'aliases', 'brand', 'pigmentCodes'];
const FIELD_BOOSTS = { name: 10, aliases: 1.5 };
/** Among similar matches, a paint of the starter sets is the one most likely to be meant. */
const STARTER_PAINT_BOOST = 1.1;

/**
 * Each query term uses the first of these that finds a paint. A correctly spelled term therefore
 * never returns near misses: "PY3" does not find PY35, and "green" does not find "grey".
 */
const LITERAL_STRATEGIES: readonly SearchOptions[] = [
  { fields: ['pigmentCodes'] },
  { fields: LABEL_FIELDS, prefix: true },
  { fields: ['pigmentNames', 'unspacedName'], prefix: true },
];
const TYPO_STRATEGIES: readonly SearchOptions[] = [
  { fields: [...LABEL_FIELDS, 'namePrefixes'], fuzzy: 1 },
  { fields: [...LABEL_FIELDS, 'namePrefixes'], fuzzy: 2 },
];

/** MiniSearch measures edit distance to whole terms, so half-typed words need their own terms. */
function listNamePrefixes(name: string): string[] {
  return extractSearchTerms(name).flatMap((term) =>
    Array.from({ length: term.length }, (_, length) => term.slice(0, length)).slice(
      MIN_TYPO_TERM_LENGTH + 1,
    ),
  );
}

/** Omits the terms of the name, which would otherwise score twice. */
function listAliasTerms({ name, aliases }: Paint): string[] {
  const nameTerms = extractSearchTerms(name);
  return extractSearchTerms(aliases.join(' ')).filter((term) => !nameTerms.includes(term));
}

function createIndex(paints: readonly Paint[]): MiniSearch {
  const starterPaintIds = new Set(STARTER_SETS.flatMap(({ paintIds }) => paintIds));
  const index = new MiniSearch({
    fields: [...LABEL_FIELDS, 'pigmentNames', 'unspacedName', 'namePrefixes'],
    tokenize: extractSearchTerms,
    searchOptions: {
      boostDocument: (paintIndex: number) =>
        starterPaintIds.has(paints[paintIndex].id) ? STARTER_PAINT_BOOST : 1,
    },
  });
  index.addAll(
    paints.map((paint, paintIndex) => ({
      id: paintIndex,
      name: paint.name,
      aliases: listAliasTerms(paint).join(' '),
      brand: paint.brand,
      pigmentCodes: [...paint.pigments, ...paint.pigments.map(getBasePigmentCode)].join(' '),
      pigmentNames: paint.pigments.map(getPigmentName).join(' '),
      unspacedName: extractSearchTerms(paint.name).join(''),
      namePrefixes: listNamePrefixes(paint.name).join(' '),
    })),
  );
  return index;
}

function createTermQuery(index: MiniSearch, term: string): Query {
  // A pigment code that is one digit off is another pigment, not a typo.
  const allowsTypos = term.length >= MIN_TYPO_TERM_LENGTH && !/\d/.test(term);
  const strategies = allowsTypos ? [...LITERAL_STRATEGIES, ...TYPO_STRATEGIES] : LITERAL_STRATEGIES;
  const strategy = strategies.find((options) => index.search(term, options).length > 0);
  return { ...strategy, queries: [term] };
}

function searchAllTerms(index: MiniSearch, terms: readonly string[]): SearchResult[] {
  const queries = terms.map((term) => createTermQuery(index, term));
  return index.search({ combineWith: 'AND', queries }, { boost: FIELD_BOOSTS });
}

/** The score ignores word order: it cannot tell "Blue (Green Shade)" from "Green (Blue Shade)". */
function moveExactNamesFirst(paints: readonly Paint[], terms: readonly string[]): Paint[] {
  const queryKey = terms.join('');
  const exactPaints = paints.filter(({ name }) => extractSearchTerms(name).join('') === queryKey);
  return [...new Set([...exactPaints, ...paints])];
}

type PaintSearch = (query: string) => readonly Paint[];

/**
 * Returns a search over the name, aliases, brand and pigments of `paints`, best match first.
 * A blank query returns `paints` unchanged. The first other query builds the index.
 */
export function createPaintSearch(paints: readonly Paint[]): PaintSearch {
  let index: MiniSearch | undefined;

  return (query) => {
    if (query.trim() === '') return paints;
    index ??= createIndex(paints);
    const terms = extractSearchTerms(query);
    let results = searchAllTerms(index, terms);
    // A word may have been typed as two, as in "ultra marine".
    if (results.length === 0) results = searchAllTerms(index, [terms.join('')]);
    return moveExactNamesFirst(
      results.map(({ id }) => paints[id as number]),
      terms,
    );
  };
}
