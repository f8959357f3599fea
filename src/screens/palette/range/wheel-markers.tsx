import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import type { PlottedPaint } from '@/domain/palette-analysis/plot-paint';
import { listHueAnchors } from './hue-ring';
import { projectToDisc } from './wheel-geometry';

/** The ring outside the canvas's dabs that holds the hue names. */
export const HUE_LABEL_HEIGHT = 18;

/** Each name sits at the top of a full-size layer, which is rotated to its hue. */
export function HueLabels(): ReactElement {
  return (
    <>
      {listHueAnchors().map(({ name, angle }) => {
        const isLowerHalf = angle > 90 && angle < 270;
        return (
          <View
            key={name}
            className={`absolute inset-0 items-center ${isLowerHalf ? 'justify-end' : ''}`}
            style={{ transform: [{ rotate: `${isLowerHalf ? angle - 180 : angle}deg` }] }}
          >
            <Text variant="micro" tone="muted" maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </View>
        );
      })}
    </>
  );
}

interface PaintMarkerProps {
  plottedPaint: PlottedPaint;
  /** The center of the wheel, on both axes. */
  center: number;
  radius: number;
  diameter: number;
  isHighlighted?: boolean;
}

/** A filled dot, or a small ring for a paint that has no wash in the band on show. */
export function PaintMarker({
  plottedPaint,
  center,
  radius,
  diameter,
  isHighlighted = false,
}: PaintMarkerProps): ReactElement {
  const { paint, isInBand } = plottedPaint;
  const { x, y } = projectToDisc(plottedPaint);
  const size = isHighlighted ? 28 : isInBand ? diameter : diameter * 0.65;
  return (
    <View
      className={`absolute rounded-full ${isHighlighted ? 'border-2 border-ink' : 'border border-black/20'}`}
      style={{
        left: center + x * radius - size / 2,
        top: center + y * radius - size / 2,
        width: size,
        height: size,
      }}
    >
      <View
        className={`flex-1 rounded-full border-2 ${isInBand || isHighlighted ? 'border-paper' : 'bg-paper'}`}
        style={
          isInBand || isHighlighted ? { backgroundColor: paint.hex } : { borderColor: paint.hex }
        }
      />
    </View>
  );
}
