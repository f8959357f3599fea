import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '@/components/chip';
import { ColorDot } from '@/components/swatch/color-dot';
import type { Paint } from '@/domain/paint';

/** Keeps the end of the previous chip in view. */
const SCROLL_MARGIN = 40;

interface PaintLegendProps {
  paints: Paint[];
  selectedPaintId: string | null;
  onSelect: (paintId: string | null) => void;
}

/** Names the wheel's dots. It scrolls to the selected paint, so a tap on a dot shows its name. */
export function PaintLegend({ paints, selectedPaintId, onSelect }: PaintLegendProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetByPaintId = useRef(new Map<string, number>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const offset = selectedPaintId ? offsetByPaintId.current.get(selectedPaintId) : undefined;
    if (offset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: offset - SCROLL_MARGIN, animated: !isMotionReduced });
  }, [selectedPaintId, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-3 -mb-1"
      contentContainerClassName="gap-2 px-3"
    >
      {paints.map((paint) => (
        <View
          key={paint.id}
          onLayout={(event) => offsetByPaintId.current.set(paint.id, event.nativeEvent.layout.x)}
        >
          <Chip
            title={paint.name}
            label={`Show ${paint.name} on the wheel`}
            leading={<ColorDot hex={paint.hex} />}
            checked={paint.id === selectedPaintId}
            onPress={() => onSelect(paint.id === selectedPaintId ? null : paint.id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
