import { createPool, type Stroke } from './painting';

const YELLOW = '#FBD647';
const ROSE = '#E8709A';
const BLUE = '#5F93DC';
const TEAL = '#62BFC4';
const GREEN = '#8DB565';
const SIENNA = '#D38A5C';
const GREY = '#A5A3B4';

function createBar(hex: string, center: Stroke['center'], size: Stroke['size']): Stroke {
  return { hex, center, size, radius: Math.min(7, size[1] / 2), fade: 0.6 };
}

/** The empty states' pictures, on a 180 × 126 point sheet. */
export const ILLUSTRATIONS: Record<string, Stroke[]> = {
  palette: [YELLOW, SIENNA, ROSE, BLUE, TEAL, GREEN].map((hex, index) =>
    createBar(hex, [41 + (index % 3) * 49, index < 3 ? 41 : 85], [41, 35]),
  ),
  mix: [createPool(YELLOW, [68, 62], 80), createPool('#58AEDD', [113, 65], 80)],
  photo: [
    { ...createBar('#B4D6F0', [90, 45], [148, 56]), fade: 0.7 },
    createPool('#FFC163', [128, 41], 24),
    { ...createBar(GREY, [64, 76], [96, 30]), radius: 15, rotationDegrees: -9 },
    { ...createBar(GREEN, [112, 88], [104, 28]), radius: 14, rotationDegrees: 4 },
    createBar('#F2D582', [84, 103], [136, 15]),
  ],
  book: [GREEN, ROSE, BLUE].flatMap((hex, index) => [
    createBar(hex, [48, 31 + index * 32], [50, 24]),
    createBar(GREY, [122 - index * 4, 26 + index * 32], [72 - index * 8, 4]),
    createBar('#CFCDD4', [108, 37 + index * 32], [44, 4]),
  ]),
  search: [
    createPool('#BFDDF2', [82, 55], 70),
    createPool('#DCEBF6', [82, 55], 52),
    { ...createBar(SIENNA, [123, 94], [44, 12]), rotationDegrees: 43, fade: 0.2 },
  ],
  error: [
    createPool('#E58A78', [76, 66], 66),
    createPool('#F3BFA4', [106, 76], 44),
    createPool('#E58A78', [131, 42], 17),
    createPool('#E58A78', [148, 60], 9),
    createPool('#F3BFA4', [36, 34], 12),
  ],
};
