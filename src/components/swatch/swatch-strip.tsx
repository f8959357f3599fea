import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sampleEvenly } from '@/domain/sample-evenly';
import { MAX_STRIP_CELL_COUNT, STRIP_GRAIN_LEVEL } from './strip-layout';
import { SwatchPaper, type SwatchPaperProps } from './swatch-paper';
import { Texture } from './texture';
import { computeWashLayerColors } from './texture-compensation';
import { STRIP_TEXTURE } from './wash-textures';

interface SwatchStripProps extends SwatchPaperProps {
  hexes: readonly string[];
  /**
   * The number of equal cells, by default one a color, and at most 12. With more colors than
   * cells, evenly spaced colors are shown.
   */
  cellCount?: number;
}

function Washes({ hexes, cellCount }: { hexes: string[]; cellCount: number }): ReactElement {
  return (
    <View
      className="flex-row overflow-hidden"
      style={{ width: `${(100 * hexes.length) / cellCount}%` }}
    >
      {hexes.map((hex, index) => {
        const { underlayHexes } = computeWashLayerColors({ hexes: [hex] }, STRIP_GRAIN_LEVEL);
        return (
          <View key={index} className="m-px flex-1" style={{ backgroundColor: underlayHexes[0] }} />
        );
      })}
      {/* One image serves every cell. Its unused cells overflow and are clipped. */}
      <Texture
        source={STRIP_TEXTURE}
        style={{ width: `${(100 * MAX_STRIP_CELL_COUNT) / hexes.length}%` }}
      />
    </View>
  );
}

/** A row of small even washes: a palette or a collection at a glance. */
export function SwatchStrip({
  hexes,
  cellCount,
  label,
  className,
}: SwatchStripProps): ReactElement {
  const shownCount = Math.min(cellCount ?? hexes.length, MAX_STRIP_CELL_COUNT);
  return (
    <SwatchPaper label={label} className={className}>
      {hexes.length > 0 && (
        <Washes hexes={sampleEvenly(hexes, shownCount)} cellCount={shownCount} />
      )}
    </SwatchPaper>
  );
}
