import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Palette } from '@/domain/palette';
import type { FewestPaints } from '@/domain/palette-analysis/find-fewest-paints';
import type { SampledPhoto } from '@/domain/photo/corrected-samples';
import { getPaintHref } from '../routes';
import { PaintSwatch } from '../shared/paint-swatch';
import { PhotoThumbnail } from '../shared/photo-thumbnail';

const MIN_COLUMN_WIDTH = 100;
/** The screen's margins and the card's padding. */
const RESERVED_WIDTH = 56;

/** Returns the fewest columns that hold `paintCount` in the fewest rows, so that rows are even. */
function computeColumnCount(paintCount: number, windowWidth: number, fontScale: number): number {
  const maxColumnCount = Math.max(
    1,
    Math.floor((windowWidth - RESERVED_WIDTH) / (MIN_COLUMN_WIDTH * fontScale)),
  );
  return Math.ceil(paintCount / Math.ceil(paintCount / maxColumnCount));
}

function describeSubset(
  { paints, isWithinTolerance, recipes }: FewestPaints,
  palette: Palette,
): { title: string; detail: string } {
  const samples = recipes.length === 1 ? 'your sample' : `all ${recipes.length} samples`;
  if (!isWithinTolerance) {
    return {
      title: `The best ${paints.length} paints`,
      detail: `No six paints mix ${samples} within five points of the whole palette. These come closest.`,
    };
  }
  if (paints.length === palette.paints.length) {
    return {
      title: paints.length === 2 ? 'You need both paints' : `You need all ${paints.length} paints`,
      detail: `No smaller set mixes ${samples} within five points of the whole palette.`,
    };
  }
  return {
    title: `${paints.length} paints are enough`,
    detail: `They mix ${samples} within five points of the whole palette’s match.`,
  };
}

interface SubsetSummaryProps {
  photo: SampledPhoto;
  palette: Palette;
  subset: FewestPaints;
}

export function SubsetSummary({ photo, palette, subset }: SubsetSummaryProps): ReactElement {
  const { title, detail } = describeSubset(subset, palette);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = computeColumnCount(subset.paints.length, width, fontScale);
  return (
    <Card className="gap-2 p-2 pb-1">
      <PhotoThumbnail photo={photo} className="aspect-[5/2] w-full" />
      <View className="px-2">
        <Text role="heading" variant="figure">
          {title}
        </Text>
        <Text variant="note" tone="muted">
          {detail}
        </Text>
      </View>
      <View className="flex-row flex-wrap">
        {subset.paints.map((paint) => (
          <Touchable
            key={paint.id}
            label={`${paint.name}, paint details`}
            onPress={() => router.navigate(getPaintHref(paint.id))}
            className="gap-1 px-0.5 pb-2"
            style={{ width: `${Math.floor(100 / columnCount)}%` }}
          >
            <PaintSwatch paint={paint} className="h-[60px]" />
            <Text variant="captionMedium" className="px-1.5">
              {paint.name}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
