import { createPaint } from '../../../test/fixtures/create-paint';
import { convertHexToLch } from '../color/lab';
import { spectralModel } from '../mixing/spectral-model';
import { plotPaint } from './plot-paint';

test('a dark paint is plotted among the lights as a paler wash', () => {
  const blue = createPaint('#1030A0');

  const { isInBand, chroma } = plotPaint(blue, 'light', spectralModel);

  expect(isInBand).toBe(true);
  expect(chroma).toBeLessThan(convertHexToLch(blue.hex).chroma);
});

test('a light paint is out of the dark band, and plotted at full strength', () => {
  const yellow = createPaint('#F5E020');
  const { hue, chroma } = convertHexToLch(yellow.hex);

  expect(plotPaint(yellow, 'dark', spectralModel)).toMatchObject({ isInBand: false, hue, chroma });
});
