import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Card } from '@/components/card';
import type { PhotoFocus } from '@/components/photo-view/use-photo-controller';
import { useCoalescedTransition } from '@/components/use-coalesced-transition';
import type { Rgb } from '@/domain/color/srgb';
import type { MixIndex } from '@/domain/mixing/mix-index';
import type { PhotoPoint, Raster } from '@/domain/photo/raster';
import { sampleHex } from '@/domain/photo/sample-color';
import { correctHex } from '@/domain/photo/white-correction';

import { findBestMixWithPaints } from './best-mix';
import { MixSummary } from './mix-summary';
import { WHITE_MARKER_ID } from './use-sampling';

interface LiveMixProps {
  focus: SharedValue<PhotoFocus | null>;
  raster: Raster;
  gains: Rgb;
  index: MixIndex | null;
}

/**
 * The best mix for the color under a dragging finger. It covers the header, where the hand cannot
 * hide it, and it is the only component that renders during the drag.
 */
export function LiveMix({ focus, raster, gains, index }: LiveMixProps): ReactElement | null {
  const [point, setPoint] = useState<PhotoPoint | null>(null);
  const showPoint = useCoalescedTransition<PhotoPoint | null>(setPoint);
  useAnimatedReaction(
    () => {
      const focused = focus.get();
      return focused?.isDragging && focused.markerId !== WHITE_MARKER_ID ? focused.point : null;
    },
    (draggedPoint) => scheduleOnRN(showPoint, draggedPoint),
  );
  if (!point) return null;

  const targetHex = correctHex(sampleHex(raster, point), gains);
  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-0 -top-14 bg-background px-2"
    >
      <Card className="min-h-[52px] justify-center px-2 py-0.5">
        <MixSummary targetHex={targetHex} mix={findBestMixWithPaints(index, targetHex)} />
      </Card>
    </View>
  );
}
