import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { playHapticTick } from '@/components/haptics';
import type { Paint } from '@/domain/paint';
import { PaintTile, type PaintTileHandlers } from './paint-tile';
import { useCaptionHeights } from './use-caption-heights';
import { useColumnCount } from './use-column-count';

const GAP = 8;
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
  const [columnCount, columnProbe] = useColumnCount(paints, GAP);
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
        {columnProbe}
        <Sortable.Grid
          // The grid would keep stale cell positions when `columns` changes.
          key={`${columnCount}-${failureCount}`}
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
