import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { useMeasuredSize } from '@/components/use-measured-size';
import type { Paint } from '@/domain/paint';

const DEFAULT_COLUMN_COUNT = 3;
/** A tile's border and padding, on both sides together. */
const TILE_INSET = 16;
/** Sets the narrowest column, whatever the palette holds. */
const MIN_COLUMN_WORD = 'Quinacridone';
/** Words of this length widen the columns. A longer one breaks instead. */
const LONG_WORD = /^.{11,14}$/;

/**
 * Returns how many columns fit without breaking a paint's name inside a word, and an invisible
 * probe to render at the grid's width. Measured text follows every text setting of the system,
 * including Android's nonlinear font scale.
 */
export function useColumnCount(paints: readonly Paint[], gap: number): [number, ReactElement] {
  const [gridSize, handleGridLayout] = useMeasuredSize();
  const [wordSize, handleWordLayout] = useMeasuredSize();
  const longWords = paints
    .flatMap((paint) => paint.name.split(' '))
    .filter((word) => LONG_WORD.test(word));

  const probe = (
    <View aria-hidden className="h-px overflow-hidden opacity-0" onLayout={handleGridLayout}>
      <View className="absolute" onLayout={handleWordLayout}>
        {[...new Set([MIN_COLUMN_WORD, ...longWords])].map((word) => (
          <Text key={word} variant="captionMedium" className="tracking-[-0.3px]">
            {word}
          </Text>
        ))}
      </View>
    </View>
  );
  if (!gridSize || !wordSize) return [DEFAULT_COLUMN_COUNT, probe];
  const fittingCount = Math.floor((gridSize.width + gap) / (wordSize.width + TILE_INSET + gap));
  return [Math.max(1, fittingCount), probe];
}
