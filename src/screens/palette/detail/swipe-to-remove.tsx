import Trash from 'lucide-react-native/icons/trash-2';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHapticTick } from '@/components/haptics';
import { Icon } from '@/components/icon';

/** A touch that first moves this far left is a swipe; one that first moves vertically scrolls. */
const SWIPE_SLOP = 12;
/** Short enough for a finger that starts in the middle of the first column. */
const REMOVAL_DISTANCE = 56;
const EXIT_DISTANCE = 400;

interface SwipeToRemoveProps {
  /** Receives the content's horizontal offset: 0 at rest, negative during a swipe. */
  offsetX: SharedValue<number>;
  /** Resolves to false if the removal failed, which slides the content back. */
  onRemove: () => Promise<boolean>;
  children: ReactNode;
}

function RemovalUnderlay({ offsetX }: Pick<SwipeToRemoveProps, 'offsetX'>): ReactElement {
  useAnimatedReaction(
    () => offsetX.get() <= -REMOVAL_DISTANCE,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold && !wasPastThreshold) scheduleOnRN(playHapticTick);
    },
  );
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offsetX.get() / REMOVAL_DISTANCE),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <View className="flex-1 items-end justify-center rounded-card bg-danger pr-3.5">
        <Icon icon={Trash} tone="card" />
      </View>
    </Animated.View>
  );
}

/** Only a leftward swipe removes, because a rightward one is the system's back gesture. */
export function SwipeToRemove({ offsetX, onRemove, children }: SwipeToRemoveProps): ReactElement {
  // `translationX` restarts when the gesture activates, which would lose the start of a fast swipe.
  const touchStartX = useSharedValue(0);
  // The underlay mounts at the first swipe, because most tiles never need it.
  const [hasUnderlay, setHasUnderlay] = useState(false);
  const finishSwipe = useCallback(async () => {
    if (!(await onRemove())) offsetX.set(withTiming(0));
  }, [offsetX, onRemove]);

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-SWIPE_SLOP)
        .failOffsetX(SWIPE_SLOP)
        .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
        .onBegin((event) => touchStartX.set(event.absoluteX))
        .onStart(() => scheduleOnRN(setHasUnderlay, true))
        .onUpdate((event) => offsetX.set(Math.min(0, event.absoluteX - touchStartX.get())))
        .onEnd((event, isCompleted) => {
          const shouldRemove =
            isCompleted && touchStartX.get() - event.absoluteX >= REMOVAL_DISTANCE;
          offsetX.set(withTiming(shouldRemove ? -EXIT_DISTANCE : 0));
          if (shouldRemove) scheduleOnRN(finishSwipe);
        }),
    [finishSwipe, offsetX, touchStartX],
  );

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden rounded-card">
        {hasUnderlay && <RemovalUnderlay offsetX={offsetX} />}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
