import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
  message: string;
  title?: string;
  /** An error is announced to screen readers when it appears. */
  isError?: boolean;
  icon?: LucideIcon;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  isError = false,
  icon = isError ? CircleAlert : Info,
  children,
}: NoticeProps): ReactElement {
  const tone = isError ? 'danger' : 'ink';
  return (
    <View className="flex-row gap-2.5 rounded-button bg-sunken p-3">
      <Icon icon={icon} size={18} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="labelStrong" tone={tone}>
            {title}
          </Text>
        )}
        <Text
          variant="note"
          tone={tone}
          role={isError ? 'alert' : undefined}
          aria-live={isError ? 'polite' : undefined}
        >
          {message}
        </Text>
        {children ? <View className="flex-row flex-wrap gap-2 pt-2">{children}</View> : null}
      </View>
    </View>
  );
}
