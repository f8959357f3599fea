import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import type { MixableRange, PaintAddition } from '@/domain/palette-analysis/color-range';
import { MatchFigure } from '../../shared/match-figure';

interface CoverageSummaryProps {
  /** Null while the range is being measured. */
  range: MixableRange | null;
  progress: number;
  preview?: PaintAddition;
}

export function CoverageSummary({ range, progress, preview }: CoverageSummaryProps): ReactElement {
  if (!range) {
    return (
      <View className="min-h-[54px] justify-center px-1">
        <ProgressBar label="Mixing every pair at every strength…" progress={progress} />
      </View>
    );
  }
  const { coveragePct } = preview ?? range;
  const [title, detail] = preview
    ? [`with ${preview.paint.name}`, `up from ${range.coveragePct}% without it`]
    : ['of everyday colours', `mix to a match of ${GOOD_MATCH_PCT}% or better`];
  return (
    <View
      accessible
      role="summary"
      aria-label={`${coveragePct}% ${title}, ${detail}`}
      aria-live="polite"
      className="flex-row flex-wrap items-center gap-x-3 px-1"
    >
      <MatchFigure matchPct={coveragePct} variant="display" />
      <View className="grow basis-36">
        <Text variant="labelStrong">{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
