import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findCellPosition, type CellPosition, type ChartLayout } from './chart-layout';

/** A touch within this time of fast scrolling only stops it, as in a native scroll view. */
const FAST_SCROLL_WINDOW_MS = 60;
const FAST_SCROLL_POINTS_PER_FRAME = 1.5;
const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 1500;

export interface ChartScroll {
  offsetX: DerivedValue<number>;
  offsetY: DerivedValue<number>;
  pressedCell: SharedValue<CellPosition | null>;
}

function isScrollingFast(lastFastScrollTime: number): boolean {
  'worklet';
  return Date.now() - lastFastScrollTime < FAST_SCROLL_WINDOW_MS;
}

/** Scrolls the chart in both directions on the UI thread, and reports a tapped cell. */
export function useChartGestures(
  layout: ChartLayout,
  onTapCell: (position: CellPosition) => void,
): { gesture: ComposedGesture; scroll: ChartScroll } {
  const { paintCount, cellSize, labelSize, viewport } = layout;
  const maxOffsetX = paintCount * cellSize - viewport.width;
  const maxOffsetY = paintCount * cellSize - viewport.height;
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);
  // Clamped on reading, since the limits shrink when the layout changes.
  const offsetX = useDerivedValue(() => clamp(panX.get(), 0, maxOffsetX));
  const offsetY = useDerivedValue(() => clamp(panY.get(), 0, maxOffsetY));
  const pressedCell = useSharedValue<CellPosition | null>(null);
  const fastScrollTime = useSharedValue(0);

  useAnimatedReaction(
    () => ({ x: offsetX.get(), y: offsetY.get() }),
    (offset, previous) => {
      const distance = previous ? Math.hypot(offset.x - previous.x, offset.y - previous.y) : 0;
      if (distance > FAST_SCROLL_POINTS_PER_FRAME) fastScrollTime.set(Date.now());
    },
  );

  const pan = Gesture.Pan()
    .onBegin(() => {
      cancelAnimation(panX);
      cancelAnimation(panY);
    })
    .onChange(({ changeX, changeY }) => {
      panX.set(clamp(clamp(panX.get(), 0, maxOffsetX) - changeX, 0, maxOffsetX));
      panY.set(clamp(clamp(panY.get(), 0, maxOffsetY) - changeY, 0, maxOffsetY));
    })
    .onEnd(({ velocityX, velocityY }) => {
      panX.set(withDecay({ velocity: -velocityX, clamp: [0, maxOffsetX] }));
      panY.set(withDecay({ velocity: -velocityY, clamp: [0, maxOffsetY] }));
    });

  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(({ x, y }) => {
      const isOnLabel = x < labelSize || y < labelSize;
      if (isOnLabel || isScrollingFast(fastScrollTime.get())) return;
      pressedCell.set(
        findCellPosition(layout, x - labelSize + offsetX.get(), y - labelSize + offsetY.get()),
      );
    })
    .onFinalize((_, isTap) => {
      const position = pressedCell.get();
      pressedCell.set(null);
      if (isTap && position) scheduleOnRN(onTapCell, position);
    });

  return { gesture: Gesture.Race(pan, tap), scroll: { offsetX, offsetY, pressedCell } };
}
