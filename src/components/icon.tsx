import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from './text';
import { useThemeColors } from './theme/theme-provider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return <Glyph aria-hidden size={size} color={useThemeColors()[tone]} strokeWidth={1.7} />;
}
