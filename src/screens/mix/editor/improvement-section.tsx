import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { explainDifficulty } from '@/domain/advice/explain-difficulty';
import { findBestMix } from '@/domain/mixing/find-suggestions';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Palette } from '@/domain/palette';
import { useMixIndex } from '@/hooks/use-mix-index';
import { SuggestionCard } from '../../shared/suggestion-card';
import { ImprovementList } from '../improvement-list';
import { TaskFallback } from '../task-fallback';

interface ImprovementSectionProps {
  palette: Palette;
  targetHex: string;
  /** The match of the edited pair at its best setting. The pair need not be in `palette`. */
  pairMatchPct: number;
  onSelect: (mix: Suggestion) => void;
}

function ImprovementContent({
  palette,
  targetHex,
  pairMatchPct,
  onSelect,
}: ImprovementSectionProps): ReactElement {
  const { index, ...status } = useMixIndex(palette.paints);
  if (!index) return <TaskFallback label="Trying your other paints…" {...status} />;

  const bestMix = findBestMix(index, targetHex);
  const paintA = palette.paints.find(({ id }) => id === bestMix?.paintAId);
  const paintB = palette.paints.find(({ id }) => id === bestMix?.paintBId);
  const isDifficult = !bestMix || bestMix.matchPct < GOOD_MATCH_PCT;
  return (
    <>
      {bestMix && paintA && paintB && bestMix.matchPct > pairMatchPct && (
        <>
          <Text variant="note" tone="muted">
            Another pair of your paints comes closer. Tap it to switch.
          </Text>
          <SuggestionCard
            suggestion={bestMix}
            paintA={paintA}
            paintB={paintB}
            targetHex={targetHex}
            onPress={() => onSelect(bestMix)}
          />
        </>
      )}
      {isDifficult && bestMix && (
        <Text variant="note">
          A difficult colour. {explainDifficulty(targetHex, bestMix.predictedHex)}
        </Text>
      )}
      {isDifficult && (
        <ImprovementList
          palette={palette}
          targetHex={targetHex}
          currentMatchPct={Math.max(pairMatchPct, bestMix?.matchPct ?? 0)}
        />
      )}
    </>
  );
}

/** Appears when no setting of the pair is a good match. It does not depend on the sliders. */
export function ImprovementSection(props: ImprovementSectionProps): ReactElement | null {
  if (props.pairMatchPct >= GOOD_MATCH_PCT) return null;
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" variant="heading">
        Improve match
      </Text>
      <ImprovementContent {...props} />
    </View>
  );
}
