import wideFineNone from '../../../assets/textures/wide-fine-none.png';
import wideFineLight from '../../../assets/textures/wide-fine-light.png';
import wideFineFull from '../../../assets/textures/wide-fine-full.png';
import wideCoarseNone from '../../../assets/textures/wide-coarse-none.png';
import wideCoarseLight from '../../../assets/textures/wide-coarse-light.png';
import wideCoarseFull from '../../../assets/textures/wide-coarse-full.png';
import squareFineNone from '../../../assets/textures/square-fine-none.png';
import squareFineLight from '../../../assets/textures/square-fine-light.png';
import squareFineFull from '../../../assets/textures/square-fine-full.png';
import squareCoarseNone from '../../../assets/textures/square-coarse-none.png';
import squareCoarseLight from '../../../assets/textures/square-coarse-light.png';
import squareCoarseFull from '../../../assets/textures/square-coarse-full.png';
import halfFineNone from '../../../assets/textures/half-fine-none.png';
import halfFineLight from '../../../assets/textures/half-fine-light.png';
import halfFineFull from '../../../assets/textures/half-fine-full.png';
import halfCoarseNone from '../../../assets/textures/half-coarse-none.png';
import halfCoarseLight from '../../../assets/textures/half-coarse-light.png';
import halfCoarseFull from '../../../assets/textures/half-coarse-full.png';
import sheen from '../../../assets/textures/sheen.png';
import strip from '../../../assets/textures/strip.png';

/**
 * Written by `npm run generate:textures`. Each is a grain inside a brushed edge, and opaque paper
 * outside it. A half wash has a straight left edge, to meet a target.
 */
export const WASH_TEXTURES = {
  wide: {
    fine: { none: wideFineNone, light: wideFineLight, full: wideFineFull },
    coarse: { none: wideCoarseNone, light: wideCoarseLight, full: wideCoarseFull },
  },
  square: {
    fine: { none: squareFineNone, light: squareFineLight, full: squareFineFull },
    coarse: { none: squareCoarseNone, light: squareCoarseLight, full: squareCoarseFull },
  },
  half: {
    fine: { none: halfFineNone, light: halfFineLight, full: halfFineFull },
    coarse: { none: halfCoarseNone, light: halfCoarseLight, full: halfCoarseFull },
  },
};

export const SHEEN_TEXTURE = sheen;
export const STRIP_TEXTURE = strip;
