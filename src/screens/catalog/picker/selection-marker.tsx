import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';

/** An empty ring for a `selectionIndex` of -1, and otherwise the paint's number in the selection. */
export function SelectionMarker({ selectionIndex }: { selectionIndex: number }): ReactElement {
  const isSelected = selectionIndex !== -1;
  const fillClassName = isSelected ? 'border-ink bg-ink' : 'border-muted';
  return (
    <View
      className={`min-h-[26px] min-w-[26px] items-center justify-center rounded-full border px-1 ${fillClassName}`}
    >
      {isSelected && (
        <Text variant="captionMedium" tone="card" tabular>
          {selectionIndex + 1}
        </Text>
      )}
    </View>
  );
}
