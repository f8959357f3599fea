import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  title: string;
  /** The accessible name, where the title alone is ambiguous. */
  label?: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Omit it for a chip that performs an action. */
  checked?: boolean;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
}

/** The 44-point touch target includes 4 points above and below, so rows need only `gap-x-2`. */
export function Chip({
  title,
  label = title,
  onPress,
  checked,
  leading,
  trailingIcon,
}: ChipProps): ReactElement {
  const tone = checked ? 'card' : 'ink';
  const fillClassName = checked ? 'border-ink bg-ink' : 'border-border bg-card';
  return (
    <Touchable
      label={label}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress()}
      className="max-w-full py-1"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[18px] border px-3 py-1 ${fillClassName}`}
      >
        {checked ? <Icon icon={Check} size={14} tone={tone} /> : leading}
        <Text variant="label" tone={tone} className="shrink">
          {title}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}
