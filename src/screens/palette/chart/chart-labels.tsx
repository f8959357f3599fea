import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Text } from '@/components/text';
import type { Paint } from '@/domain/paint';
import { MAX_LABEL_SCALE, type ChartLayout } from './chart-layout';

interface ChartLabelsProps {
  paints: Paint[];
  layout: ChartLayout;
  offset: DerivedValue<number>;
}

interface PaintLabelProps {
  paint: Paint;
  layout: ChartLayout;
  /** The end that faces the cells, and has the paint's color bar. */
  barSide: 'left' | 'right';
}

function PaintLabel({ paint, layout, barSide }: PaintLabelProps): ReactElement {
  const isBarLeft = barSide === 'left';
  return (
    <View
      className={`items-center gap-1 ${isBarLeft ? 'flex-row-reverse pl-1' : 'flex-row pr-1'}`}
      style={{ width: layout.labelSize, height: layout.cellSize }}
    >
      <Text
        variant="micro"
        numberOfLines={3}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className={`flex-1 ${isBarLeft ? 'text-left' : 'text-right'}`}
      >
        {paint.name}
      </Text>
      <View className="my-2 w-1 self-stretch rounded-full" style={{ backgroundColor: paint.hex }} />
    </View>
  );
}

export function RowLabels({ paints, layout, offset }: ChartLabelsProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -offset.get() }] }));
  return (
    <View
      className="overflow-hidden"
      style={{ width: layout.labelSize, height: layout.viewport.height }}
    >
      <Animated.View style={[{ position: 'absolute' }, scrollStyle]}>
        {paints.map((paint) => (
          <PaintLabel key={paint.id} paint={paint} layout={layout} barSide="right" />
        ))}
      </Animated.View>
    </View>
  );
}

export function ColumnLabels({ paints, layout, offset }: ChartLabelsProps): ReactElement {
  const { labelSize, cellSize, viewport } = layout;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));
  return (
    <View className="self-end overflow-hidden" style={{ width: viewport.width, height: labelSize }}>
      <Animated.View style={[{ position: 'absolute', flexDirection: 'row' }, scrollStyle]}>
        {paints.map((paint) => (
          <View
            key={paint.id}
            className="items-center justify-center"
            style={{ width: cellSize, height: labelSize }}
          >
            <View style={{ transform: [{ rotate: '-90deg' }] }}>
              <PaintLabel paint={paint} layout={layout} barSide="left" />
            </View>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}
