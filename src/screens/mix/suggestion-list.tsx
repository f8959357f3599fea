import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GrowOnlyView } from '@/components/grow-only-view';
import { Text } from '@/components/text';
import { assessTarget, type TargetAssessment } from '@/domain/advice/assess-target';
import { findSuggestions } from '@/domain/mixing/find-suggestions';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import type { MixIndex } from '@/domain/mixing/mix-index';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Palette } from '@/domain/palette';
import { getEditorHref } from '../routes';
import { SuggestionCard } from '../shared/suggestion-card';
import { ImproveMatchButton } from './improve-match-button';
import { useTarget } from './target-context';

/** Later cards are off screen on a phone during a drag, so they render when there is time. */
const IMMEDIATE_CARD_COUNT = 3;

interface ListHeadingProps extends TargetAssessment {
  /** Shown at the trailing edge. */
  children: ReactNode;
}

/** Every assessment fills the same space, so the list stays still during a drag. */
const ListHeading = memo(function ListHeading({
  heading,
  message,
  children,
}: ListHeadingProps): ReactElement {
  return (
    <GrowOnlyView className="-mb-1.5">
      <View className="min-h-[84px] flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text variant="note" tone="muted" className="min-h-[38px]">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </GrowOnlyView>
  );
});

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
    <View className="-mt-3 gap-2">
      <ListHeading {...assessment}>
        {result.isDifficult && (
          <ImproveMatchButton
            palette={palette}
            targetHex={targetHex}
            currentMatchPct={bestMix.matchPct}
          />
        )}
      </ListHeading>
      {/* Keyed by rank, so that a new target updates each card in place. */}
      {result.suggestions.map((_, rank) => (
        <RankedCard
          key={rank}
          rank={rank}
          result={rank < IMMEDIATE_CARD_COUNT ? result : deferredResult}
        />
      ))}
    </View>
  );
}
