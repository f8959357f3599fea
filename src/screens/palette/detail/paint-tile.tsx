import { memo, useCallback, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';
import { Card } from '@/components/card';
import { SpecialistBadges } from '@/components/specialist-badges';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { describeColor } from '@/domain/color/describe-color';
import type { Paint } from '@/domain/paint';
import { PaintSwatch } from '../../shared/paint-swatch';
import { abbreviatePigments, listPaintTraits } from '../describe-paints';
import { SwipeToRemove } from './swipe-to-remove';
import type { NameLayoutHandler } from './use-name-heights';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
  { name: 'remove', label: 'Remove from palette' },
];

/** Each handler must keep its identity, or every tile renders again. */
export interface PaintTileHandlers {
  onSelect: (paint: Paint) => void;
  onMove: (paint: Paint, offset: number) => void;
  /** Resolves to false if the removal failed. */
  onRemove: (paint: Paint) => Promise<boolean>;
}

interface PaintTileProps extends PaintTileHandlers {
  paint: Paint;
  /** The height of the tallest name in the tile's row. */
  nameHeight: number;
  onNameLayout: NameLayoutHandler;
}

export const PaintTile = memo(function PaintTile({
  paint,
  nameHeight,
  onNameLayout,
  onSelect,
  onMove,
  onRemove,
}: PaintTileProps): ReactElement {
  const { activationAnimationProgress: dragProgress } = useItemContext();
  const swipeOffset = useSharedValue(0);
  const removePaint = useCallback(() => onRemove(paint), [onRemove, paint]);

  function handlePress(): void {
    const endsGesture = dragProgress.get() > 0 || swipeOffset.get() < 0;
    if (!endsGesture) onSelect(paint);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveEarlier') onMove(paint, -1);
    if (nativeEvent.actionName === 'moveLater') onMove(paint, 1);
    if (nativeEvent.actionName === 'remove') onRemove(paint);
  }

  return (
    <SwipeToRemove offsetX={swipeOffset} onRemove={removePaint}>
      <Card>
        <Touchable
          label={[paint.name, describeColor(paint.hex), ...listPaintTraits(paint)].join(', ')}
          onPress={handlePress}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          className="p-1 pb-1.5"
        >
          <PaintSwatch paint={paint} className="aspect-[1.7] max-h-28 w-full" />
          <View style={{ minHeight: nameHeight }} className="mt-1 px-[3px]">
            <Text
              variant="captionMedium"
              className="tracking-[-0.3px]"
              onLayout={(event) => onNameLayout(paint.id, event)}
            >
              {paint.name}
            </Text>
          </View>
          <View className="min-h-[22px] flex-row items-center justify-between gap-1 px-[3px]">
            <Text variant="micro" tone="muted" className="shrink">
              {abbreviatePigments(paint)}
            </Text>
            <SpecialistBadges paint={paint} />
          </View>
        </Touchable>
      </Card>
    </SwipeToRemove>
  );
});
