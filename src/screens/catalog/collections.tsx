import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Card, TouchableCard } from '@/components/card';
import { SwatchStrip } from '@/components/swatch/swatch-strip';
import { Text } from '@/components/text';
import { COLLECTIONS, type Collection } from '@/domain/catalog/collections';
import type { Paint } from '@/domain/paint';
import { formatPaintCount } from './paint-text';

interface CollectionProps {
  collection: Collection;
  paints: readonly Paint[];
}

function listCoverHexes({ coverPaintIds }: Collection, paints: readonly Paint[]): string[] {
  return coverPaintIds.flatMap((paintId) => paints.find(({ id }) => id === paintId)?.hex ?? []);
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
      <SwatchStrip hexes={listCoverHexes(collection, paints)} className="h-[72px]" />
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
  return (
    <Card className="mx-5 mb-2 mt-1 flex-row flex-wrap items-center gap-3 p-3">
      <SwatchStrip hexes={listCoverHexes(collection, paints)} className="h-[84px] w-[120px]" />
      <View className="min-w-40 flex-1 gap-0.5">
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
