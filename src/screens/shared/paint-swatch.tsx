import { memo, type ReactElement } from 'react';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { predictWashes } from '@/domain/mixing/predict-washes';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { useMixingModel } from '@/hooks/use-settings';

export const GRADED_WATERS = [0, 10, 30, 55, 80];

interface PaintSwatchProps {
  paint: Paint;
  shape?: 'square' | 'wide';
  /** Must set the size. */
  className: string;
}

/** A paint as a small graded wash, in the dilution colors of the selected model. */
export const PaintSwatch = memo(function PaintSwatch({
  paint,
  shape = 'wide',
  className,
}: PaintSwatchProps): ReactElement {
  const hexes = predictWashes(paint, GRADED_WATERS, useMixingModel());
  return (
    <WashSwatch
      hexes={hexes}
      effects={listPaintEffects([paint])}
      shape={shape}
      className={className}
    />
  );
});
