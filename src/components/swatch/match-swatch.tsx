import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PaintEffect } from '@/domain/paint-effects';
import { SwatchPaper, type SwatchPaperProps } from './swatch-paper';
import { WashLayers } from './wash-layers';

interface MatchSwatchProps extends SwatchPaperProps {
  targetHex: string;
  mixHex: string;
  effects?: readonly PaintEffect[];
}

/** The flat target on the left, touching the mix's wash on the right. Roughly square. */
export function MatchSwatch({
  targetHex,
  mixHex,
  effects,
  label,
  className,
}: MatchSwatchProps): ReactElement {
  return (
    <SwatchPaper label={label} className={className}>
      <View className="my-0.5 ml-0.5 flex-1 rounded-l-lg" style={{ backgroundColor: targetHex }} />
      <View className="flex-1">
        <WashLayers hexes={[mixHex]} effects={effects} shape="half" />
      </View>
    </SwatchPaper>
  );
}
