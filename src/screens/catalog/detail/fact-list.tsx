import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';

interface Fact {
  label: string;
  value: string;
  explanation?: string;
}

export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <RowGroup>
      {facts.map(({ label, value, explanation }) => (
        <View key={label} accessible className="gap-0.5 py-3">
          <View className="flex-row flex-wrap justify-between gap-x-4">
            <Text variant="labelStrong">{label}</Text>
            <Text variant="label" className="shrink">
              {value}
            </Text>
          </View>
          {explanation !== undefined && (
            <Text variant="caption" tone="muted">
              {explanation}
            </Text>
          )}
        </View>
      ))}
    </RowGroup>
  );
}
