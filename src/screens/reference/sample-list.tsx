import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/text';
import type { MixIndex } from '@/domain/mixing/mix-index';
import { MAX_SAMPLE_COUNT } from '@/domain/photo';
import type { CorrectedSample } from '@/domain/photo/corrected-samples';
import { computeTonalValue, type ValueStepCount } from '@/domain/photo/values';

import { findBestMixWithPaints } from './best-mix';
import { SampleChip } from './sample-chip';

const CHIP_GAP = 8;

interface SampleListProps {
  samples: CorrectedSample[];
  index: MixIndex | null;
  /** Null outside the Values view. */
  valueStepCount: ValueStepCount | null;
  selectedId: string | null;
  onSelect: (sampleId: string) => void;
  onRemove: (sampleId: string) => void;
}

export function SampleList({
  samples,
  index,
  valueStepCount,
  selectedId,
  onSelect,
  onRemove,
}: SampleListProps): ReactElement {
  const mixes = useMemo(
    () => samples.map(({ hex }) => findBestMixWithPaints(index, hex)),
    [samples, index],
  );
  const selectedIndex = samples.findIndex(({ id }) => id === selectedId);

  const scrollViewRef = useRef<ScrollView>(null);
  const [chipWidth, setChipWidth] = useState(0);
  const animated = !useReducedMotion();
  useEffect(() => {
    if (selectedIndex < 0) return;
    const x = Math.max(0, selectedIndex - 1) * (chipWidth + CHIP_GAP);
    scrollViewRef.current?.scrollTo({ x, animated });
  }, [selectedIndex, chipWidth, animated]);

  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between px-5">
        <Text role="heading" variant="bodyStrong">
          Samples
        </Text>
        <Text variant="note" tone="muted" tabular>
          {samples.length} of {MAX_SAMPLE_COUNT}
        </Text>
      </View>
      {samples.length === 0 ? (
        <View className="mx-5 my-2 rounded-card border border-dashed border-muted px-5 py-6">
          <Text variant="note" tone="muted" className="text-center">
            Tap the photo to sample a colour. Drag to fine-tune it, and pinch to zoom.
          </Text>
        </View>
      ) : (
        <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
          <View className="flex-row px-5 py-2" style={{ gap: CHIP_GAP }}>
            {samples.map((sample, sampleIndex) => (
              <SampleChip
                key={sample.id}
                sample={sample}
                mix={mixes[sampleIndex]}
                tonalValue={
                  valueStepCount === null ? null : computeTonalValue(sample.hex, valueStepCount)
                }
                isSelected={sample.id === selectedId}
                onPress={() => onSelect(sample.id)}
                onRemove={() => onRemove(sample.id)}
                onLayout={({ nativeEvent }) => setChipWidth(nativeEvent.layout.width)}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
