import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { convertDeltaEToMatchPct } from '@/domain/mixing/match';
import type { NearDuplicate } from '@/domain/palette-analysis/near-duplicates';
import { PaintSwatch } from '../../shared/paint-swatch';

/** Sixty similar paints can make hundreds of pairs, so they are shown a page at a time. */
const PAGE_SIZE = 5;

function NearDuplicateCard({ paintA, paintB, deltaE }: NearDuplicate): ReactElement {
  const likeness = `${convertDeltaEToMatchPct(deltaE)}% alike`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${paintA.name} and ${paintB.name} are ${likeness}`}
      className="gap-1 p-2"
    >
      <View className="flex-row gap-2">
        {[paintA, paintB].map((paint) => (
          <View key={paint.id} className="flex-1 gap-1">
            <PaintSwatch paint={paint} className="h-14 max-w-[180px]" />
            <Text variant="label" className="px-1">
              {paint.name}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted" className="px-1 pb-1">
        {likeness}, from full strength to a pale wash
      </Text>
    </Card>
  );
}

export function NearDuplicatesSection({
  duplicates,
}: {
  duplicates: NearDuplicate[];
}): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View className="gap-2">
      <View>
        <Text role="heading" variant="heading">
          Near-duplicates
        </Text>
        <Text variant="caption" tone="muted">
          {duplicates.length > 0
            ? 'These look alike, though they may handle differently on paper.'
            : 'None: each paint brings a colour of its own.'}
        </Text>
      </View>
      {duplicates.slice(0, visibleCount).map((duplicate) => (
        <NearDuplicateCard key={`${duplicate.paintA.id}+${duplicate.paintB.id}`} {...duplicate} />
      ))}
      {duplicates.length > visibleCount && (
        <Button
          variant="secondary"
          size="small"
          title="Show more pairs"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
