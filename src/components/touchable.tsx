import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable control: it cannot be built without a name, and dims when pressed. */
export function Touchable({ label, className = '', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`active:opacity-60 ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
