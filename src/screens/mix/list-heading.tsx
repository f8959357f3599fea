import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { TargetAssessment } from '@/domain/advice/assess-target';

/** Every assessment fits this height, so the list stays still during a drag. */
const HEADING_CLASSES = 'min-h-[70px] grow justify-center py-1';

interface ListHeadingProps extends TargetAssessment {
  /** Makes the heading a button that offers Improve match. */
  onImprove?: () => void;
}

export const ListHeading = memo(function ListHeading({
  heading,
  message,
  onImprove,
}: ListHeadingProps): ReactElement {
  const messageText = message !== null && (
    <Text variant="caption" tone="muted">
      {message}
    </Text>
  );

  if (!onImprove) {
    return (
      <View className={HEADING_CLASSES}>
        <Text role="heading" variant="heading">
          {heading}
        </Text>
        {messageText}
      </View>
    );
  }
  return (
    <Touchable
      label={`Improve match. ${heading}. ${message}`}
      onPress={() => onImprove()}
      className={HEADING_CLASSES}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <Text variant="heading">{heading}</Text>
        <View className="rounded-full bg-ink px-2.5 py-1">
          <Text variant="captionMedium" tone="card">
            Improve match
          </Text>
        </View>
      </View>
      {messageText}
    </Touchable>
  );
});
