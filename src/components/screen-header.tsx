import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';

/** The header does not scroll, so a full 200% would leave little room for the content. */
const MAX_TITLE_SCALE = 1.3;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** Defaults to large on a screen without a back button. */
  titleSize?: 'large' | 'small';
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  titleSize = onBack ? 'small' : 'large',
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-5 pb-2 pt-2">
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} className="-ml-3.5 -mr-2.5" />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          variant={titleSize === 'large' ? 'title' : 'heading'}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted" tabular maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions ? <View className="max-w-[62%] flex-row items-center gap-2">{actions}</View> : null}
    </View>
  );
}
