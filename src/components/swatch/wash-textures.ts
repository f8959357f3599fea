import wideFineGrain from '../../../assets/textures/wide-fine-grain.png';
import wideFineOutline from '../../../assets/textures/wide-fine-outline.png';
import wideCoarseGrain from '../../../assets/textures/wide-coarse-grain.png';
import wideCoarseOutline from '../../../assets/textures/wide-coarse-outline.png';
import squareFineGrain from '../../../assets/textures/square-fine-grain.png';
import squareFineOutline from '../../../assets/textures/square-fine-outline.png';
import squareCoarseGrain from '../../../assets/textures/square-coarse-grain.png';
import squareCoarseOutline from '../../../assets/textures/square-coarse-outline.png';
import halfFineGrain from '../../../assets/textures/half-fine-grain.png';
import halfFineOutline from '../../../assets/textures/half-fine-outline.png';
import halfCoarseGrain from '../../../assets/textures/half-coarse-grain.png';
import halfCoarseOutline from '../../../assets/textures/half-coarse-outline.png';
import sheen from '../../../assets/textures/sheen.png';

/** Written by `npm run generate:textures`. A half wash has a straight left edge, to meet a target. */
export const WASH_TEXTURES = {
  wide: {
    fine: { grain: wideFineGrain, outline: wideFineOutline },
    coarse: { grain: wideCoarseGrain, outline: wideCoarseOutline },
  },
  square: {
    fine: { grain: squareFineGrain, outline: squareFineOutline },
    coarse: { grain: squareCoarseGrain, outline: squareCoarseOutline },
  },
  half: {
    fine: { grain: halfFineGrain, outline: halfFineOutline },
    coarse: { grain: halfCoarseGrain, outline: halfCoarseOutline },
  },
};

export const SHEEN_TEXTURE = sheen;
