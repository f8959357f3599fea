import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './icon';
import { Text, type Tone } from './text';
import { useThemeColors } from './theme/theme-provider';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-ink', tone: 'card' },
  secondary: { className: 'border border-border bg-card', tone: 'ink' },
  destructive: { className: 'bg-danger', tone: 'card' },
  plain: { className: '', tone: 'ink' },
} satisfies Record<string, { className: string; tone: Tone }>;

const SIZE_CLASSES = {
  large: 'min-h-[52px] rounded-button px-5 py-3',
  small: 'min-h-11 rounded-[22px] px-4 py-2',
};

interface ButtonProps {
  title: string;
  /** The accessible name, where the title alone is ambiguous. */
  label?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  className?: string;
}

export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  disabled = false,
  busy = false,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { className: variantClassName, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 ${SIZE_CLASSES[size]} ${variantClassName} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon icon={icon} size={18} tone={tone} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        tone={tone}
        className="shrink text-center"
      >
        {title}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}
