import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwatchPaper, type SwatchPaperProps } from './swatch-paper';
import { WashLayers } from './wash-layers';

interface SwatchStripProps extends SwatchPaperProps {
  hexes: readonly string[];
  /** The strip has this many equal cells, by default one a color. Colors past it are left out. */
  cellCount?: number;
}

/** A row of small even washes: a palette or a collection at a glance. */
export function SwatchStrip({
  hexes,
  cellCount,
  label,
  className,
}: SwatchStripProps): ReactElement {
  return (
    <SwatchPaper label={label} className={className}>
      {Array.from({ length: cellCount ?? hexes.length }, (_, index) => (
        <View key={index} className="flex-1">
          {index < hexes.length && (
            <WashLayers hexes={[hexes[index]]} shape="square" variation={index} />
          )}
        </View>
      ))}
    </SwatchPaper>
  );
}
