import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwatchPaper, type SwatchPaperProps } from './swatch-paper';
import type { Wash } from './wash';
import { WashLayers } from './wash-layers';

interface WashSwatchProps extends Wash, SwatchPaperProps {
  /** The nearer aspect ratio: 1:1 or 2:1. */
  shape?: 'square' | 'wide';
}

/** A small wash for lists and grids, up to about 160 points wide. */
export function WashSwatch({
  shape = 'square',
  label,
  className,
  ...wash
}: WashSwatchProps): ReactElement {
  return (
    <SwatchPaper label={label} className={className}>
      <View className="flex-1">
        <WashLayers {...wash} shape={shape} variation={parseInt(wash.hexes[0].slice(1), 16)} />
      </View>
    </SwatchPaper>
  );
}
