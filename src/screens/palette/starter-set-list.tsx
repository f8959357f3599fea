import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableCard } from '@/components/card';
import { Notice } from '@/components/notice';
import { SwatchStrip } from '@/components/swatch/swatch-strip';
import { Text } from '@/components/text';
import { STARTER_SETS, type StarterSet } from '@/domain/catalog/starter-sets';
import { useCatalogPaints } from '@/hooks/use-paints';
import { useSave } from '../shared/use-save';
import { describePaintCount } from './describe-paints';

interface StarterSetListProps {
  /** Writes the selection. A rejection is shown under the selected set. */
  onSelect: (starterSet: StarterSet) => Promise<void>;
}

export function StarterSetList({ onSelect }: StarterSetListProps): ReactElement {
  const { data: paints = [] } = useCatalogPaints();
  const hexesById = new Map(paints.map((paint) => [paint.id, paint.hex]));
  const { save, saveError } = useSave();
  const [selectedId, setSelectedId] = useState<string>();

  function selectStarterSet(starterSet: StarterSet): void {
    setSelectedId(starterSet.id);
    save(() => onSelect(starterSet));
  }

  return (
    <View className="gap-2">
      <Text role="heading" variant="labelStrong">
        Or begin with a starter set
      </Text>
      {STARTER_SETS.map((starterSet) => {
        const countText = describePaintCount(starterSet.paintIds.length);
        return (
          <Fragment key={starterSet.id}>
            <TouchableCard
              label={`${starterSet.name} starter set, ${countText}`}
              accessibilityHint={starterSet.description}
              onPress={() => selectStarterSet(starterSet)}
              className="gap-2 p-3"
            >
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-0.5">
                <Text variant="bodyStrong">{starterSet.name}</Text>
                <Text variant="caption" tone="muted">
                  {countText}
                </Text>
              </View>
              <SwatchStrip
                hexes={starterSet.paintIds.flatMap((id) => hexesById.get(id) ?? [])}
                className="h-11"
              />
              <Text variant="caption" tone="muted" className="px-0.5">
                {starterSet.description}
              </Text>
            </TouchableCard>
            {saveError && starterSet.id === selectedId ? (
              <Notice isError message={saveError} />
            ) : null}
          </Fragment>
        );
      })}
    </View>
  );
}
