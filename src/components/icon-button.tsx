import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import type { Tone } from './text';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  outlined?: boolean;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  outlined = false,
  tone,
  disabled,
  className = '',
}: IconButtonProps): ReactElement {
  const outlineClassName = outlined ? 'border border-border bg-card' : '';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${outlineClassName} ${className}`}
    >
      <Icon icon={icon} tone={tone} size={outlined ? 20 : 22} />
    </Touchable>
  );
}
