import { convertHexToHsv } from './hsv';
import { convertHexToLch } from './lab';

/** Each name covers HSV hues up to its limit, in degrees. Lab hue would call pure blue violet. */
const HUE_NAMES: readonly [hueLimit: number, name: string][] = [
  [12, 'red'],
  [22, 'red-orange'],
  [42, 'orange'],
  [64, 'yellow'],
  [95, 'yellow-green'],
  [155, 'green'],
  [185, 'blue-green'],
  [245, 'blue'],
  [265, 'blue-violet'],
  [300, 'violet'],
  [345, 'magenta'],
  [360, 'red'],
];

const MAX_NEUTRAL_CHROMA = 4;
const MAX_GREY_CHROMA = 11;
const MIN_BRIGHT_CHROMA = 62;

function getHueName(hue: number): string {
  return (HUE_NAMES.find(([hueLimit]) => hue <= hueLimit) ?? HUE_NAMES[0])[1];
}

/** Dark oranges and yellows, and pale reds, have names of their own. */
function getColorName(hueName: string, lightness: number, chroma: number): string {
  const isOrange = hueName === 'orange' || hueName === 'red-orange';
  if (isOrange && lightness < 60 && chroma < MIN_BRIGHT_CHROMA) return 'brown';
  if (isOrange && lightness > 72 && chroma < 40) return 'peach';
  if (hueName === 'yellow' && lightness < 62) return 'olive';
  if ((hueName === 'red' || hueName === 'magenta') && lightness > 62) return 'pink';
  return hueName;
}

/** Names a color in a painter's words, in lower case: "pale yellow-green", "dark blue-grey". */
export function describeColor(hex: string): string {
  const { lightness, chroma } = convertHexToLch(hex);
  const { hue } = convertHexToHsv(hex);
  const valuePrefix = lightness > 76 ? 'pale ' : lightness < 35 ? 'dark ' : '';

  if (chroma < MAX_GREY_CHROMA) {
    if (lightness < 14) return 'black';
    if (lightness > 94) return 'white';
    if (chroma < MAX_NEUTRAL_CHROMA) return `${valuePrefix}grey`;
    if (hue < 64 || hue > 320) return `${valuePrefix}warm grey`;
    return `${valuePrefix}${hue < 175 ? 'green' : hue < 245 ? 'blue' : 'violet'}-grey`;
  }

  const colorName = getColorName(getHueName(hue), lightness, chroma);
  if (chroma >= MIN_BRIGHT_CHROMA) return `${lightness < 35 ? 'deep' : 'bright'} ${colorName}`;
  return `${valuePrefix || (chroma < 24 ? 'muted ' : '')}${colorName}`;
}
