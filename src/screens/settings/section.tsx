import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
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

/** A card with a rule between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
