import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

/** The outline keeps a dark paint visible on a charcoal card. */
const SEGMENT_CLASSES = 'h-[5px] rounded-full border-[0.5px] border-white/30';

interface RatioBarProps {
  paintAHex: string;
  paintBHex: string;
  ratioA: number;
}

export const RatioBar = memo(function RatioBar({
  paintAHex,
  paintBHex,
  ratioA,
}: RatioBarProps): ReactElement {
  return (
    <View className="flex-row gap-0.5">
      <View className={SEGMENT_CLASSES} style={{ flex: ratioA, backgroundColor: paintAHex }} />
      <View
        className={SEGMENT_CLASSES}
        style={{ flex: 100 - ratioA, backgroundColor: paintBHex }}
      />
    </View>
  );
});
