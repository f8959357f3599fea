import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';

interface Fact {
  label: string;
  value: string;
  explanation?: string;
}

export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Card className="px-4">
      {facts.map(({ label, value, explanation }, index) => (
        <View
          key={label}
          accessible
          className={`gap-0.5 py-3 ${index > 0 ? 'border-t border-border' : ''}`}
        >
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
    </Card>
  );
}
