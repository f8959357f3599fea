import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Text } from '@/components/text';

/** The "approximate" badge, then the caution that names the effect. */
export const ApproximateCaution = memo(function ApproximateCaution({
  caution,
}: {
  caution: string;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Badge text="approximate" />
      <Text variant="micro" tone="muted" className="shrink">
        {caution}
      </Text>
    </View>
  );
});
