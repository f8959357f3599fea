import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Marks a paint's name. The outline keeps white visible on paper and black on charcoal. */
export function ColorDot({ hex }: { hex: string }): ReactElement {
  return (
    <View
      className="h-3 w-3 rounded-full border border-neutral-400/40"
      style={{ backgroundColor: hex }}
    />
  );
}
