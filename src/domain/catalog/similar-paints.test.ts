import { createPaint } from '../../../test/fixtures/create-paint';
import { findSimilarPaints } from './similar-paints';

const blue = createPaint('#2F5DCC');

describe('findSimilarPaints', () => {
  it('ranks other paints by color distance', () => {
    const [red, navy, nearBlue] = ['#CC2222', '#1B2A71', '#315DD1'].map((hex) => createPaint(hex));
    expect(findSimilarPaints(blue, [red, blue, navy, nearBlue])).toEqual([nearBlue, navy, red]);
  });

  it('excludes shimmering paints for a matte paint', () => {
    const iridescentBlue = createPaint('#315DD1', { specialType: 'iridescent' });
    expect(findSimilarPaints(blue, [iridescentBlue])).toEqual([]);
  });
});
