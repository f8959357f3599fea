import type { Rgb } from '../../color/srgb';
import { BAND_WAVELENGTHS, convertSpectrumToWideRgb } from './bands';

/** A reflectance spectrum, as a flat part plus a part that carries all of the hue. */
interface ColorDecomposition {
  /** Reflectance common to all bands. Positive for every sRGB color but black. */
  whiteContent: number;
  /** Reflectance above `whiteContent`, per band. Exceeds 1 for the brightest screen colors. */
  hueSpectrum: number[];
}

interface ReferenceHue {
  spectrum: number[];
  green: number;
  /** Red minus green, and blue minus green: coordinates that white content does not change. */
  redOffset: number;
  blueOffset: number;
}

const EDGE_WIDTH_NM = 10;

/** A logistic absorption edge: reflectance rises from 0 to 1 around `edgeNm`. */
function computeLongPass(nm: number, edgeNm: number): number {
  return 1 / (1 + Math.exp((edgeNm - nm) / EDGE_WIDTH_NM));
}

function computeShortPass(nm: number, edgeNm: number): number {
  return 1 - computeLongPass(nm, edgeNm);
}

function createReferenceHue(computeReflectance: (nm: number) => number): ReferenceHue {
  const spectrum = BAND_WAVELENGTHS.map(computeReflectance);
  const [red, green, blue] = convertSpectrumToWideRgb(spectrum);
  return { spectrum, green, redOffset: red - green, blueOffset: blue - green };
}

/** Idealized pigments, in hue order. Each is more saturated than any sRGB color of its hue. */
const REFERENCE_HUES: readonly ReferenceHue[] = [
  createReferenceHue((nm) => computeLongPass(nm, 610)), // Deep red
  createReferenceHue((nm) => computeLongPass(nm, 585)), // Scarlet
  createReferenceHue((nm) => computeLongPass(nm, 555)), // Orange
  createReferenceHue((nm) => computeLongPass(nm, 525)), // Deep yellow
  createReferenceHue((nm) => computeLongPass(nm, 498)), // Lemon
  createReferenceHue((nm) => computeLongPass(nm, 505) * computeShortPass(nm, 580)), // Yellow-green
  createReferenceHue((nm) => computeLongPass(nm, 505) * computeShortPass(nm, 540)), // Green
  createReferenceHue((nm) => computeLongPass(nm, 450) * computeShortPass(nm, 530)), // Turquoise
  createReferenceHue((nm) => computeShortPass(nm, 505)), // Green-blue
  createReferenceHue((nm) => computeShortPass(nm, 475)), // Violet-blue
  createReferenceHue((nm) => computeShortPass(nm, 460) + 0.3 * computeLongPass(nm, 630)), // Violet
  createReferenceHue((nm) => 0.5 * computeShortPass(nm, 460) + computeLongPass(nm, 615)), // Magenta
];

/**
 * Returns the spectrum of `wideRgb` that consists of white and the two reference hues adjacent to
 * its hue. The result reproduces `wideRgb` exactly and varies continuously with it.
 */
export function decomposeColor([red, green, blue]: Rgb): ColorDecomposition {
  // The cross product with each reference hue. Its sign changes at the color's own hue.
  const crossProducts = REFERENCE_HUES.map(
    (hue) => (red - green) * hue.blueOffset - (blue - green) * hue.redOffset,
  );
  const getNextIndex = (index: number): number => (index + 1) % REFERENCE_HUES.length;
  const firstIndex = crossProducts.findIndex(
    (product, index) => product >= 0 && crossProducts[getNextIndex(index)] <= 0,
  );
  const secondIndex = getNextIndex(firstIndex);
  const first = REFERENCE_HUES[firstIndex];
  const second = REFERENCE_HUES[secondIndex];

  // Cramer's rule for the amounts of both hues.
  const determinant = first.redOffset * second.blueOffset - first.blueOffset * second.redOffset;
  const firstAmount = crossProducts[secondIndex] / determinant;
  const secondAmount = -crossProducts[firstIndex] / determinant;
  return {
    whiteContent: green - firstAmount * first.green - secondAmount * second.green,
    hueSpectrum: first.spectrum.map(
      (reflectance, band) => firstAmount * reflectance + secondAmount * second.spectrum[band],
    ),
  };
}
