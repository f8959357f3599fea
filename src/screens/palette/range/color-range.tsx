import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PaperCard } from '@/components/card';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { canMix, type Palette } from '@/domain/palette';
import type { PaintAddition } from '@/domain/palette-analysis/color-range';
import { findBandWithLargestGain } from '@/domain/palette-analysis/range-gain';
import type { ValueBand } from '@/domain/palette-analysis/value-band';
import { useColorRange } from '@/hooks/use-palette-analysis';
import { TaskError } from '../../shared/task-states';
import { TooFewPaints } from '../../shared/too-few-paints';
import { AdditionsSection } from './additions-section';
import { CoverageSummary } from './coverage-summary';
import { NearDuplicatesSection } from './near-duplicates-section';
import { PaintLegend } from './paint-legend';
import { PreviewActions } from './preview-actions';
import { RangeWheel } from './range-wheel';
import { WeakestAreaCard } from './weakest-area-card';

const BAND_OPTIONS = [
  { value: 'light', title: 'Light' },
  { value: 'middle', title: 'Middle' },
  { value: 'dark', title: 'Dark' },
] as const;

export function ColorRange({ palette }: { palette: Palette }): ReactElement {
  const task = useColorRange(palette.paints);
  const range = task.result;
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [band, setBand] = useState<ValueBand>('middle');
  /** A palette paint to highlight, or a suggested addition to preview. */
  const [selectedPaintId, setSelectedPaintId] = useState<string | null>(null);
  const preview = range?.additions.find(({ paint }) => paint.id === selectedPaintId);
  const selectedPaint = palette.paints.find((paint) => paint.id === selectedPaintId);

  if (!canMix(palette)) {
    return <TooFewPaints palette={palette} message="The wheel shows every colour they can mix." />;
  }
  if (task.error) return <TaskError title="Couldn’t measure the range" onRetry={task.retry} />;

  function previewAddition(addition: PaintAddition): void {
    if (range) setBand(findBandWithLargestGain(range.outlines, addition.outlines));
    setSelectedPaintId(addition.paint.id);
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerClassName="gap-5 px-5 pb-6">
      <PaperCard className="gap-2 overflow-hidden p-3">
        <CoverageSummary range={range} progress={task.progress} preview={preview} />
        <RangeWheel
          paints={palette.paints}
          band={band}
          outlines={range?.outlines}
          preview={preview}
          highlightedPaint={preview?.paint ?? selectedPaint}
          onTapPaint={(paint) => setSelectedPaintId(paint?.id ?? null)}
        />
        <SegmentedControl label="Value" options={BAND_OPTIONS} value={band} onChange={setBand} />
        {preview ? (
          <PreviewActions
            palette={palette}
            paint={preview.paint}
            onClose={() => setSelectedPaintId(null)}
          />
        ) : (
          <PaintLegend
            paints={palette.paints}
            selectedPaintId={selectedPaintId}
            onSelect={setSelectedPaintId}
          />
        )}
      </PaperCard>
      {range && (
        <>
          {range.weakestArea && <WeakestAreaCard area={range.weakestArea} />}
          <AdditionsSection palette={palette} range={range} onPreview={previewAddition} />
          <NearDuplicatesSection duplicates={range.nearDuplicates} />
          <View className="gap-1">
            <Text role="heading" variant="labelStrong">
              Reading the wheel
            </Text>
            <Text variant="caption" tone="muted">
              Greys lie at the centre and the brightest colours at the rim. The painted shape is
              what two of your paints and water can mix. A dot is a paint at that value; a small
              ring is a paint that doesn’t reach it. Everyday colours are a fixed, even spread from
              dark to pale, without the neon colours that only a screen shows.
            </Text>
          </View>
        </>
      )}
    </ScrollView>
  );
}
