import { getHueFamily, type HueFamily } from '../catalog/hue-family';
import { convertHexToLab } from '../color/lab';
import { getValueBand, type ValueBand } from './value-band';

/** A family and a value, such as dark greens. */
export interface WeakestArea {
  hueFamily: HueFamily;
  valueBand: ValueBand;
  /** The area's everyday colors that the palette does not reach. */
  missedHexes: string[];
}

/** Returns the area that holds the most of `missedHexes`, or null if there are none. */
export function findWeakestArea(missedHexes: readonly string[]): WeakestArea | null {
  const areas = new Map<string, WeakestArea>();
  for (const hex of missedHexes) {
    const hueFamily = getHueFamily({ hex, pigments: [] });
    const valueBand = getValueBand(convertHexToLab(hex)[0]);
    const key = `${valueBand} ${hueFamily}`;
    const area = areas.get(key) ?? { hueFamily, valueBand, missedHexes: [] };
    area.missedHexes.push(hex);
    areas.set(key, area);
  }
  const [weakestArea = null] = [...areas.values()].sort(
    (first, second) => second.missedHexes.length - first.missedHexes.length,
  );
  return weakestArea;
}
