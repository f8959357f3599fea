import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ThemeProvider } from './theme/theme-provider';
import { Touchable, type TouchableProps } from './touchable';

const CARD_CLASSES = 'rounded-card border border-border bg-card';

/** A card has no padding of its own. */
export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASSES} ${className}`} {...props} />;
}

export function TouchableCard({ className = '', ...props }: TouchableProps): ReactElement {
  return <Touchable className={`${CARD_CLASSES} ${className}`} {...props} />;
}

interface PaperCardProps {
  className?: string;
  children: ReactNode;
}

/** A card that stays paper, with dark ink, in dark mode: for large swatches and charts. */
export function PaperCard({ className = '', children }: PaperCardProps): ReactElement {
  return (
    <ThemeProvider colorScheme="light" className={`${CARD_CLASSES} ${className}`}>
      {children}
    </ThemeProvider>
  );
}
