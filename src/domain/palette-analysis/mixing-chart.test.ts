import { BLUE, CLASSIC_PAINTS, ORANGE, RED, YELLOW } from '../../../test/fixtures/search-inputs';
import { convertHexToLch } from '../color/lab';
import { predictMix } from '../mixing/predict-mix';
import { spectralModel } from '../mixing/spectral-model';
import { computeChartRow, computePairGrid } from './mixing-chart';

const PAINTS = [YELLOW, RED, BLUE];
const computeChart = () =>
  PAINTS.map((_, rowIndex) => computeChartRow(PAINTS, rowIndex, spectralModel));

test('the diagonal shows each paint at full strength', () => {
  expect(computeChart().map((row, index) => row[index].hex)).toEqual(
    PAINTS.map((paint) => paint.hex),
  );
});

test('a mix below the diagonal is paler than its mirror above', () => {
  const chart = computeChart();
  expect(convertHexToLch(chart[2][0].hex).lightness).toBeGreaterThan(
    convertHexToLch(chart[0][2].hex).lightness + 10,
  );
});

test('a pair grid holds the prediction for every ratio and water', () => {
  const cells = computePairGrid(YELLOW, BLUE, spectralModel).rows.flat();
  expect(cells).toHaveLength(190);
  expect(cells.map((cell) => cell.hex)).toEqual(cells.map((cell) => predictMix(cell)));
});

test('French Ultramarine and Burnt Sienna have a gray marked', () => {
  const [blue, brown] = ['French Ultramarine', 'Burnt Sienna'].map((name) =>
    CLASSIC_PAINTS.find((paint) => paint.name === name),
  );
  const { mostNeutralCell } = computePairGrid(blue, brown, spectralModel);
  expect(convertHexToLch(mostNeutralCell.hex).chroma).toBeLessThanOrEqual(6);
});

test('yellow and orange have no gray marked', () => {
  expect(computePairGrid(YELLOW, ORANGE, spectralModel).mostNeutralCell).toBeNull();
});
