import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ColorDot } from '@/components/swatch/color-dot';
import { Text } from '@/components/text';

/** A paint's name after a dot of its color. */
export const PaintName = memo(function PaintName({
  name,
  hex,
}: {
  name: string;
  hex: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <ColorDot hex={hex} />
      <Text variant="label" className="shrink">
        {name}
      </Text>
    </View>
  );
});
