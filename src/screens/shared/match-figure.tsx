import { memo, type ReactElement } from 'react';
import { Text } from '@/components/text';

/** The display size is already legible, and at 200% it would crowd out the text beside it. */
const MAX_DISPLAY_SCALE = 1.3;

interface MatchFigureProps {
  matchPct: number;
  variant?: 'figure' | 'display';
}

export const MatchFigure = memo(function MatchFigure({
  matchPct,
  variant = 'figure',
}: MatchFigureProps): ReactElement {
  const isDisplay = variant === 'display';
  return (
    <Text
      variant={variant}
      tabular
      className={isDisplay ? 'min-w-[76px]' : 'min-w-11 text-right'}
      {...(isDisplay && { maxFontSizeMultiplier: MAX_DISPLAY_SCALE })}
    >
      {matchPct}
      <Text variant={isDisplay ? 'heading' : 'captionMedium'}>%</Text>
    </Text>
  );
});
