export interface Suggestion {
  paintAId: string;
  paintBId: string;
  /** Share of paint A, in percent. */
  ratioA: number;
  /** Water strength, in percent. */
  water: number;
  predictedHex: string;
  matchPct: number;
}

/** A wash of one paint and water. */
export interface SinglePaintSuggestion extends Pick<
  Suggestion,
  'water' | 'predictedHex' | 'matchPct'
> {
  paintId: string;
}
