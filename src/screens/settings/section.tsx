import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" variant="labelStrong" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
