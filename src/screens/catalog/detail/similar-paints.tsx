import { router } from 'expo-router';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { findSimilarPaints } from '@/domain/catalog/similar-paints';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import { getPaintHref } from '../../routes';
import { PaintRow } from '../browser/paint-row';
import { getPaletteStatus } from '../paint-text';
import { Section } from './section';

interface SimilarPaintsProps {
  paint: Paint;
  paints: readonly Paint[];
  activePalette: Palette | undefined;
}

function pushPaint(paint: Paint): void {
  router.push(getPaintHref(paint.id));
}

export function SimilarPaints({ paint, paints, activePalette }: SimilarPaintsProps): ReactElement {
  // The section is below the fold, so its rows wait until the screen's first frame is drawn.
  const candidates = useDeferredValue(paints, []);
  const similarPaints = useMemo(() => findSimilarPaints(paint, candidates), [paint, candidates]);
  return (
    <Section title="Similar paints">
      <View className="-mx-5 -mb-2">
        {similarPaints.map((similarPaint) => (
          <PaintRow
            key={similarPaint.id}
            paint={similarPaint}
            status={getPaletteStatus(similarPaint, activePalette)}
            onSelect={pushPaint}
          />
        ))}
      </View>
    </Section>
  );
}
