import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card, TouchableCard } from '@/components/card';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import { COLLECTIONS, type Collection } from '@/domain/catalog/collections';
import { predictMix } from '@/domain/mixing/predict-mix';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { useMixingModel } from '@/hooks/use-settings';
import { formatPaintCount } from '../shared/format-paint-count';

const COVER_RATIOS = [100, 80];
const COVER_WATER = 20;
/** Above this text scale, the banner's text goes under its cover. */
const MAX_SIDE_BY_SIDE_SCALE = 1.3;

interface CollectionProps {
  collection: Collection;
  paints: readonly Paint[];
}

/** The cover paints run into each other in one wash, as they would on wet paper. */
function CollectionCover({
  collection,
  paints,
  className,
}: CollectionProps & { className: string }): ReactElement {
  const model = useMixingModel();
  const coverPaints = collection.coverPaintIds.flatMap(
    (paintId) => paints.find(({ id }) => id === paintId) ?? [],
  );
  const hexes = coverPaints.flatMap((paintA, index) => {
    const paintB = coverPaints[index + 1] ?? paintA;
    return COVER_RATIOS.map((ratioA) =>
      predictMix({ paintA, paintB, ratioA, water: COVER_WATER }, model),
    );
  });
  return (
    <WashSwatch
      hexes={hexes}
      effects={listPaintEffects(coverPaints)}
      shape="wide"
      className={className}
    />
  );
}

function CollectionCard({
  collection,
  paints,
  onPress,
}: CollectionProps & { onPress: () => void }): ReactElement {
  const { name, description } = collection;
  const countText = formatPaintCount(paints.filter((paint) => paint.collection === name).length);
  return (
    <TouchableCard
      label={`${name} collection, ${countText}`}
      accessibilityHint={description}
      onPress={onPress}
      className="min-w-[152px] gap-1.5 p-2"
    >
      <CollectionCover collection={collection} paints={paints} className="h-[72px]" />
      <View className="px-1 pb-0.5">
        <Text variant="labelStrong">{name}</Text>
        <Text variant="caption" tone="muted">
          {countText}
        </Text>
      </View>
    </TouchableCard>
  );
}

interface CollectionCarouselProps {
  paints: readonly Paint[];
  onSelect: (collectionName: string) => void;
}

export function CollectionCarousel({ paints, onSelect }: CollectionCarouselProps): ReactElement {
  return (
    <View className="gap-2 pb-1 pt-1">
      <Text role="heading" variant="heading" className="px-5">
        Collections
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {COLLECTIONS.map((collection) => (
          <CollectionCard
            key={collection.name}
            collection={collection}
            paints={paints}
            onPress={() => onSelect(collection.name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export function CollectionBanner({ collection, paints }: CollectionProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_SCALE;
  return (
    <Card className="mx-5 mb-2 mt-1 flex-row flex-wrap items-center gap-3 p-3">
      <CollectionCover
        collection={collection}
        paints={paints}
        className="h-[84px] w-[120px] grow"
      />
      <View className={`flex-[20] gap-0.5 ${isStacked ? 'min-w-full' : 'min-w-40'}`}>
        <Text role="heading" variant="heading">
          {collection.name}
        </Text>
        <Text variant="note" tone="muted">
          {collection.description}
        </Text>
      </View>
    </Card>
  );
}
