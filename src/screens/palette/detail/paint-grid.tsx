import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { playHapticTick } from '@/components/haptics';
import type { Paint } from '@/domain/paint';
import { PaintTile, type PaintTileHandlers } from './paint-tile';
import { useColumnCount } from './use-column-count';
import { useDroppedOrder } from './use-dropped-order';
import { useMountedCount } from './use-mounted-count';
import { useNameHeights } from './use-name-heights';

const GAP = 8;
/** A touch that rests this long is a drag. One that moves sooner is a swipe or a scroll. */
const DRAG_DELAY_MS = 300;
const DRAG_SLOP = 8;
/** The sortable grid is not virtualized, and mounting every tile at once would block input. */
const BATCH_ROW_COUNT = 2;

interface PaintGridProps extends PaintTileHandlers {
  paints: Paint[];
  /** Resolves to false if the new order was not saved. */
  onReorder: (paintIds: string[]) => Promise<boolean>;
  /** Shown under the last row. */
  children: ReactNode;
}

interface SortableTilesProps extends PaintGridProps {
  columnCount: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function SortableTiles({
  paints: savedPaints,
  columnCount,
  scrollRef,
  onReorder,
  onSelect,
  onMove,
  onRemove,
  children,
}: SortableTilesProps): ReactElement | null {
  const [paints, saveDroppedOrder] = useDroppedOrder(savedPaints, onReorder);
  const mountedCount = useMountedCount(paints.length, BATCH_ROW_COUNT * columnCount);
  const mountedPaints = useMemo(() => paints.slice(0, mountedCount), [mountedCount, paints]);
  const isFullyMounted = mountedCount === paints.length;
  const [nameHeights, handleNameLayout] = useNameHeights(paints, columnCount);

  function handleDragEnd(drag: SortableGridDragEndParams<Paint>): void {
    if (drag.fromIndex !== drag.toIndex) saveDroppedOrder(drag.data);
  }

  const renderTile = useCallback<SortableGridRenderItem<Paint>>(
    ({ item, index }) => (
      <PaintTile
        paint={item}
        nameHeight={nameHeights[Math.floor(index / columnCount)]}
        onNameLayout={handleNameLayout}
        onSelect={onSelect}
        onMove={onMove}
        onRemove={onRemove}
      />
    ),
    [columnCount, handleNameLayout, nameHeights, onMove, onRemove, onSelect],
  );

  if (mountedCount === 0) return null;
  return (
    <>
      <Sortable.Grid
        data={mountedPaints}
        renderItem={renderTile}
        columns={columnCount}
        columnGap={GAP}
        rowGap={GAP}
        scrollableRef={scrollRef}
        sortEnabled={isFullyMounted}
        dragActivationDelay={DRAG_DELAY_MS}
        dragActivationFailOffset={DRAG_SLOP}
        activeItemScale={1.06}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        onDragStart={playHapticTick}
        onOrderChange={playHapticTick}
        onDragEnd={handleDragEnd}
      />
      {isFullyMounted && children}
    </>
  );
}

export function PaintGrid(props: PaintGridProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [columnCount, columnProbe] = useColumnCount(props.paints, GAP);
  return (
    <Animated.ScrollView ref={scrollRef}>
      <View className="px-5 pb-4">
        {columnProbe}
        <SortableTiles
          // The grid would keep stale cell positions when `columns` changes.
          key={columnCount}
          {...props}
          columnCount={columnCount}
          scrollRef={scrollRef}
        />
      </View>
    </Animated.ScrollView>
  );
}
