import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GrowOnlyView } from '@/components/grow-only-view';
import { assessTarget } from '@/domain/advice/assess-target';
import { findSuggestions } from '@/domain/mixing/find-suggestions';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import type { MixIndex } from '@/domain/mixing/mix-index';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Palette } from '@/domain/palette';
import { getEditorHref } from '../routes';
import { SuggestionCard } from '../shared/suggestion-card';
import { ImproveMatchHeading } from './improve-match-heading';
import { ListHeading } from './list-heading';
import { useTarget } from './target-context';

interface SuggestionListProps {
  /** Must hold at least two paints. */
  index: MixIndex;
  palette: Palette;
}

export function SuggestionList({ index, palette }: SuggestionListProps): ReactElement {
  const { targetHex, sampleId } = useTarget();
  const suggestions = findSuggestions(index, targetHex);
  const [bestMix] = suggestions;
  const isDifficult = bestMix.matchPct < GOOD_MATCH_PCT;
  const assessment = assessTarget(index, targetHex, bestMix);

  function renderCard(suggestion: Suggestion, rank: number): ReactElement | null {
    const { paintAId, paintBId, ratioA, water } = suggestion;
    const paintA = index.paints.find(({ id }) => id === paintAId);
    const paintB = index.paints.find(({ id }) => id === paintBId);
    if (!paintA || !paintB) return null;
    const mix = { paintAId, paintBId, ratioA, water, targetHex, sampleId };
    return (
      // Keyed by rank, so that a new target updates each card in place.
      <GrowOnlyView key={rank}>
        <SuggestionCard
          suggestion={suggestion}
          paintA={paintA}
          paintB={paintB}
          targetHex={targetHex}
          isDifficult={isDifficult}
          onPress={() => router.navigate(getEditorHref(mix))}
        />
      </GrowOnlyView>
    );
  }

  return (
    <View className="-mt-4">
      <GrowOnlyView>
        {isDifficult ? (
          <ImproveMatchHeading
            assessment={assessment}
            palette={palette}
            targetHex={targetHex}
            currentMatchPct={bestMix.matchPct}
          />
        ) : (
          <ListHeading {...assessment} />
        )}
      </GrowOnlyView>
      <View className="gap-2">{suggestions.map(renderCard)}</View>
    </View>
  );
}
