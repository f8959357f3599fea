import { convertPackedRgbToLab } from '../../color/lab';
import { runTask } from '../../task';
import { buildColorGrid, createGridEntries, setGridEntries } from './color-grid';
import { searchColorGrid } from './search-color-grid';

function createGrid(colors: number[], groupSize: number) {
  const entries = createGridEntries(colors.length);
  setGridEntries(entries, Int32Array.from(colors), 0);
  return runTask(buildColorGrid(entries, groupSize));
}

const GRAY_LAB = convertPackedRgbToLab(0x808080);

test.each([0x000000, 0xff0000, 0x00ff00, 0x0000ff, 0xffff00, 0xff00ff, 0x00ffff, 0xffffff])(
  'finds the sRGB corner %i',
  async (color) => {
    const grid = await createGrid([0x808080, color], 1);
    const matches = searchColorGrid(grid, convertPackedRgbToLab(color), { maxDeltaE: 0 });
    expect(matches).toEqual([{ colorIndex: 1, deltaE: 0 }]);
  },
);

test('returns the nearest color of each group, best first', async () => {
  const grid = await createGrid([0x000000, 0x606060, 0x818181, 0x858585], 2);
  expect(searchColorGrid(grid, GRAY_LAB, {}).map((match) => match.colorIndex)).toEqual([2, 1]);
});

test('a tie goes to the lower index', async () => {
  const grid = await createGrid(Array(6).fill(0x707070), 2);
  const matches = searchColorGrid(grid, GRAY_LAB, { maxCount: 2 });
  expect(matches.map((match) => match.colorIndex)).toEqual([0, 2]);
});

test('acceptsFirstMatch finds every group that has a color within maxDeltaE', async () => {
  const grid = await createGrid([0x7a7a7a, 0xff0000, 0x888080], 1);
  const matches = searchColorGrid(grid, GRAY_LAB, { maxDeltaE: 8, acceptsFirstMatch: true });
  expect(matches.map((match) => match.colorIndex)).toEqual([0, 2]);
});
