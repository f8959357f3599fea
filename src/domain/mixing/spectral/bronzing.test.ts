import { isBluePaint } from './bronzing';

test.each([[['PB27']], [['PB15:3', 'PB29']], [['PB60', 'PBk6']]])(
  '%j is a blue paint',
  (pigments) => {
    expect(isBluePaint(pigments)).toBe(true);
  },
);

test.each([[[]], [['PBk6']], [['PBr7']], [['PB29', 'PV19']]])(
  '%j is not a blue paint',
  (pigments) => {
    expect(isBluePaint(pigments)).toBe(false);
  },
);
