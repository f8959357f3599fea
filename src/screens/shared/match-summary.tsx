import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Text } from '@/components/text';
import { describeMatch } from '@/domain/advice/advise-on-mix';
import { MatchFigure } from './match-figure';

interface MatchSummaryProps {
  matchPct: number;
  isApproximate: boolean;
  detail: string;
}

export function MatchSummary({ matchPct, isApproximate, detail }: MatchSummaryProps): ReactElement {
  const verdict = describeMatch(matchPct);
  return (
    <View
      accessible
      role="status"
      aria-label={`${matchPct}% match${isApproximate ? ', approximate' : ''}. ${detail}`}
      className="min-h-[58px] flex-row flex-wrap items-center gap-x-3"
    >
      <MatchFigure variant="display" matchPct={matchPct} />
      <View className="grow basis-[160px]">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="labelStrong">{verdict}</Text>
          {isApproximate && <Badge text="approximate" />}
        </View>
        <Text variant="note" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
