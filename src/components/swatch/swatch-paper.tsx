import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface SwatchPaperProps {
  /** The color in words. Omit it inside a control whose own name describes the swatch. */
  label?: string;
  /** Must set the size. */
  className: string;
}

/** The piece of paper under a small swatch. It is seen only against dark chrome or the background. */
export function SwatchPaper({
  label,
  className,
  children,
}: SwatchPaperProps & { children: ReactNode }): ReactElement {
  const accessibilityProps =
    label === undefined
      ? { 'aria-hidden': true }
      : { accessible: true, role: 'img' as const, 'aria-label': label };
  return (
    <View
      {...accessibilityProps}
      className={`flex-row rounded-swatch bg-paper p-[3px] ${className}`}
    >
      {children}
    </View>
  );
}
