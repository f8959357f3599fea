import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A white ring around the selected color. Its center is at its parent's top-left corner. */
export function SliderThumb({ hex, size }: { hex: string; size: number }): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        marginLeft: -size / 2,
        marginTop: -size / 2,
        borderRadius: size / 2,
        borderWidth: 3.5,
        borderColor: 'white',
        backgroundColor: hex,
        boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
      }}
    />
  );
}
