import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useMeasuredSize } from '@/components/use-measured-size';
import type { Paint } from '@/domain/paint';
import type { PaintAddition } from '@/domain/palette-analysis/color-range';
import { plotPaint, type PlottedPaint } from '@/domain/palette-analysis/plot-paint';
import type { Outline, RangeOutlines } from '@/domain/palette-analysis/range-outline';
import type { ValueBand } from '@/domain/palette-analysis/value-band';
import { useMixingModel } from '@/hooks/use-settings';
import { WheelCanvas } from './wheel-canvas';
import { projectToDisc, type DiscPoint } from './wheel-geometry';
import { HUE_LABEL_HEIGHT, HueLabels, PaintMarker } from './wheel-markers';
import { RING_GAP, RING_WIDTH } from './wheel-shaders';

const EMPTY_OUTLINE: Outline = [];
/** A tap selects the nearest paint within this many points. */
const TAP_RADIUS = 30;
const MAX_PAINT_COUNT_FOR_LARGE_MARKERS = 24;

function findNearestPaint(
  plottedPaints: PlottedPaint[],
  point: DiscPoint,
  maxDistance: number,
): Paint | null {
  const distances = plottedPaints
    .map(projectToDisc)
    .map(({ x, y }) => Math.hypot(x - point.x, y - point.y));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? plottedPaints[distances.indexOf(minDistance)].paint : null;
}

interface RangeWheelProps {
  paints: Paint[];
  band: ValueBand;
  /** Undefined while the range is being measured. */
  outlines?: RangeOutlines;
  preview?: PaintAddition;
  highlightedPaint?: Paint;
  /** Receives null for a tap away from every paint. */
  onTapPaint: (paint: Paint | null) => void;
}

export function RangeWheel({
  paints,
  band,
  outlines,
  preview,
  highlightedPaint,
  onTapPaint,
}: RangeWheelProps): ReactElement {
  const model = useMixingModel();
  const [size, handleLayout] = useMeasuredSize();
  const center = (size?.width ?? 0) / 2;
  const radius = center - HUE_LABEL_HEIGHT - RING_WIDTH - RING_GAP;
  const plottedPaints = useMemo(
    () => paints.map((paint) => plotPaint(paint, band, model)),
    [paints, band, model],
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x, y }) => {
      const point = { x: (x - center) / radius, y: (y - center) / radius };
      onTapPaint(findNearestPaint(plottedPaints, point, TAP_RADIUS / radius));
    });
  const diameter = paints.length > MAX_PAINT_COUNT_FOR_LARGE_MARKERS ? 13 : 18;
  const markerProps = { center, radius, diameter };

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={`Colour wheel of the ${band} colours that ${paints.length} paints can mix${preview ? `, with ${preview.paint.name} added` : ''}`}
        collapsable={false}
        className="aspect-square w-full max-w-[520px] self-center"
        onLayout={handleLayout}
      >
        {size && (
          <View className="absolute inset-0">
            <WheelCanvas
              size={size.width}
              radius={radius}
              band={band}
              outline={outlines?.[band] ?? EMPTY_OUTLINE}
              previewOutline={preview?.outlines[band]}
            />
            <HueLabels />
            {plottedPaints.map((plottedPaint) => (
              <PaintMarker
                key={plottedPaint.paint.id}
                plottedPaint={plottedPaint}
                {...markerProps}
              />
            ))}
            {highlightedPaint && (
              <PaintMarker
                isHighlighted
                plottedPaint={plotPaint(highlightedPaint, band, model)}
                {...markerProps}
              />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
