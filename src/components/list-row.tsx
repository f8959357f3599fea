import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  description?: string;
  onPress: () => void;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a radio button, with a tick when true. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

/** A row of a menu, a chooser or a settings group. It has no horizontal padding of its own. */
export function ListRow({
  title,
  description,
  onPress,
  icon,
  leading,
  trailing,
  checked,
  destructive = false,
  disabled,
}: ListRowProps): ReactElement {
  const tone = destructive ? 'danger' : 'ink';
  return (
    <Touchable
      label={title}
      accessibilityHint={description}
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 py-2"
    >
      {icon && <Icon icon={icon} tone={tone} />}
      {leading}
      <View className="flex-1">
        <Text variant="bodyMedium" tone={tone}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {checked && <Icon icon={Check} />}
    </Touchable>
  );
}
