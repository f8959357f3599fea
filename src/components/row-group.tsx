import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';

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
