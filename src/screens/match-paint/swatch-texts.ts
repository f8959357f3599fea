import type { PaperProblem, SwatchProblem } from '@/domain/photo/measure-swatch';

import type { SwatchStep } from './use-swatch-points';

interface Explanation {
  title: string;
  message: string;
}

export const STEP_TEXTS: Record<SwatchStep, Explanation & { number: number }> = {
  paper: {
    number: 1,
    title: 'Tap the bare paper',
    message: 'Choose a clean spot close to the swatch, in the same light.',
  },
  swatch: {
    number: 2,
    title: 'Tap the strongest part of the swatch',
    message: 'Choose an even patch, away from dark edges and blooms.',
  },
  compare: {
    number: 3,
    title: 'Compare with your swatch',
    message: 'Drag either marker to measure again.',
  },
};

export const PROBLEM_TEXTS: Record<PaperProblem | SwatchProblem, Explanation> = {
  paperOverexposed: {
    title: 'The paper is overexposed',
    message:
      'It is pure white here, so the light can’t be measured. Tap a less bright spot, or take a slightly darker photo.',
  },
  paperTooDark: {
    title: 'The paper is too dark',
    message: 'Tap paper that is out of the shadow, or take the photo in brighter light.',
  },
  paperTooColorful: {
    title: 'That doesn’t look like bare paper',
    message: 'Tap an unpainted spot. If this is one, take the photo again in daylight.',
  },
  paperUneven: {
    title: 'The paper is uneven here',
    message: 'The spot takes in paint, a line or a shadow’s edge. Tap a plainer one.',
  },
  swatchUneven: {
    title: 'The colour is uneven here',
    message: 'The spot takes in an edge, a bloom or a shine. Tap a flatter part of the swatch.',
  },
  swatchTooDim: {
    title: 'The photo is too dark for this paint',
    message:
      'Greys, whites and very dark colours need more light to measure. Take a brighter photo.',
  },
  swatchLighterThanPaper: {
    title: 'That is lighter than the paper',
    message:
      'The two spots may be in different light. Drag P out of the shadow, or tap the swatch again.',
  },
};
