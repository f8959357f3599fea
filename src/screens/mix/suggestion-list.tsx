import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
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

/** Later cards are at or below a phone's bottom edge, so a drag renders them when there is time. */
const IMMEDIATE_CARD_COUNT = 3;

interface SearchResult {
  paints: MixIndex['paints'];
  targetHex: string;
  sampleId: string | undefined;
  suggestions: Suggestion[];
  isDifficult: boolean;
}

const RankedCard = memo(function RankedCard(props: {
  result: SearchResult;
  rank: number;
}): ReactElement | null {
  const { paints, targetHex, sampleId, suggestions, isDifficult } = props.result;
  const suggestion = suggestions.at(props.rank);
  const paintA = paints.find(({ id }) => id === suggestion?.paintAId);
  const paintB = paints.find(({ id }) => id === suggestion?.paintBId);
  if (!suggestion || !paintA || !paintB) return null;

  const { paintAId, paintBId, ratioA, water } = suggestion;
  const mix = { paintAId, paintBId, ratioA, water, targetHex, sampleId };
  return (
    <GrowOnlyView>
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
});

interface SuggestionListProps {
  /** Must hold at least two paints. */
  index: MixIndex;
  palette: Palette;
}

export function SuggestionList({ index, palette }: SuggestionListProps): ReactElement {
  const { targetHex, sampleId } = useTarget();
  const result = useMemo<SearchResult>(() => {
    const suggestions = findSuggestions(index, targetHex);
    const isDifficult = suggestions[0].matchPct < GOOD_MATCH_PCT;
    return { paints: index.paints, targetHex, sampleId, suggestions, isDifficult };
  }, [index, sampleId, targetHex]);
  const deferredResult = useDeferredValue(result);
  const [bestMix] = result.suggestions;
  const assessment = useMemo(
    () => assessTarget(index, targetHex, bestMix),
    [bestMix, index, targetHex],
  );

  return (
    <View className="-mt-4">
      <GrowOnlyView>
        {result.isDifficult ? (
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
      <View className="gap-2">
        {/* Keyed by rank, so that a new target updates each card in place. */}
        {result.suggestions.map((_, rank) => (
          <RankedCard
            key={rank}
            rank={rank}
            result={rank < IMMEDIATE_CARD_COUNT ? result : deferredResult}
          />
        ))}
      </View>
    </View>
  );
}
