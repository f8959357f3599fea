import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { playHapticTick } from '@/components/haptics';
import { Text } from '@/components/text';
import { useMeasuredSize } from '@/components/use-measured-size';
import type { Paint } from '@/domain/paint';
import { PaintTile, type PaintTileHandlers } from './paint-tile';
import { useCaptionHeights } from './use-caption-heights';

const GAP = 8;
/** A tile's border and padding, on both sides together. */
const TILE_INSET = 20;
/** A column fits this word at the system's text size, so that names wrap between words. */
const LONG_PAINT_WORD = 'Quinacridone';
const DEFAULT_COLUMN_COUNT = 3;
/** A touch that rests this long is a drag. One that moves sooner is a swipe or a scroll. */
const DRAG_DELAY_MS = 300;
const DRAG_SLOP = 8;

interface PaintGridProps extends PaintTileHandlers {
  paints: Paint[];
  /** Resolves to false if the new order was not saved. */
  onReorder: (paintIds: string[]) => Promise<boolean>;
  /** Shown under the last row. */
  children: ReactNode;
}

export function PaintGrid({
  paints,
  onReorder,
  onSelect,
  onMove,
  onRemove,
  children,
}: PaintGridProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [gridSize, handleGridLayout] = useMeasuredSize();
  const [wordSize, handleWordLayout] = useMeasuredSize();
  const columnCount =
    gridSize && wordSize
      ? Math.max(1, Math.floor((gridSize.width + GAP) / (wordSize.width + TILE_INSET + GAP)))
      : DEFAULT_COLUMN_COUNT;
  const [captionHeights, handleCaptionLayout] = useCaptionHeights(paints, columnCount);
  // The grid keeps a dragged order until its data changes, so a failed save must remount it.
  const [failureCount, setFailureCount] = useState(0);

  async function handleDragEnd(drag: SortableGridDragEndParams<Paint>): Promise<void> {
    if (drag.fromIndex === drag.toIndex) return;
    if (!(await onReorder(drag.indexToKey))) setFailureCount((count) => count + 1);
  }

  const renderTile = useCallback<SortableGridRenderItem<Paint>>(
    ({ item, index }) => (
      <PaintTile
        paint={item}
        captionHeight={captionHeights[Math.floor(index / columnCount)]}
        onMeasure={handleCaptionLayout}
        onSelect={onSelect}
        onMove={onMove}
        onRemove={onRemove}
      />
    ),
    [captionHeights, columnCount, handleCaptionLayout, onMove, onRemove, onSelect],
  );

  return (
    <Animated.ScrollView ref={scrollRef}>
      <View className="px-5 pb-4">
        <View
          aria-hidden
          className="h-0 flex-row items-start opacity-0"
          onLayout={handleGridLayout}
        >
          <Text variant="captionMedium" onLayout={handleWordLayout}>
            {LONG_PAINT_WORD}
          </Text>
        </View>
        <Sortable.Grid
          key={failureCount}
          data={paints}
          renderItem={renderTile}
          columns={columnCount}
          columnGap={GAP}
          rowGap={GAP}
          scrollableRef={scrollRef}
          dragActivationDelay={DRAG_DELAY_MS}
          dragActivationFailOffset={DRAG_SLOP}
          activeItemScale={1.06}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          onDragStart={playHapticTick}
          onOrderChange={playHapticTick}
          onDragEnd={handleDragEnd}
        />
        {children}
      </View>
    </Animated.ScrollView>
  );
}
