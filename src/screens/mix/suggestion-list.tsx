import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { GrowOnlyView } from '@/components/grow-only-view';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { assessTarget, type TargetAssessment } from '@/domain/advice/assess-target';
import { findSuggestions } from '@/domain/mixing/find-suggestions';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import type { MixIndex } from '@/domain/mixing/mix-index';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Palette } from '@/domain/palette';
import { getEditorHref } from '../routes';
import { SuggestionCard } from '../shared/suggestion-card';
import { ImprovementList } from './improvement-list';
import { useTarget } from './target-context';

interface ListHeadingProps extends TargetAssessment {
  isDifficult: boolean;
  setIsImproving: (isImproving: boolean) => void;
}

/** Every assessment fills the same space, so the list stays still during a drag. */
const ListHeading = memo(function ListHeading({
  heading,
  message,
  isDifficult,
  setIsImproving,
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
        {isDifficult && (
          <Button
            size="small"
            title={'Improve\nmatch'}
            label="Improve match"
            onPress={() => setIsImproving(true)}
          />
        )}
      </View>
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
  const [isImproving, setIsImproving] = useState(false);
  const paintsById = useMemo(
    () => new Map(index.paints.map((paint) => [paint.id, paint])),
    [index],
  );
  const suggestions = findSuggestions(index, targetHex);
  const assessment = assessTarget(index, targetHex, suggestions[0]);
  const isDifficult = suggestions[0].matchPct < GOOD_MATCH_PCT;

  function openEditor({ paintAId, paintBId, ratioA, water }: Suggestion): void {
    router.navigate(getEditorHref({ paintAId, paintBId, ratioA, water, targetHex, sampleId }));
  }

  return (
    <View className="-mt-3 gap-2">
      <ListHeading {...assessment} isDifficult={isDifficult} setIsImproving={setIsImproving} />
      {suggestions.map((suggestion, rank) => {
        const paintA = paintsById.get(suggestion.paintAId);
        const paintB = paintsById.get(suggestion.paintBId);
        // Keyed by rank, so that a new target updates each card in place.
        return (
          <GrowOnlyView key={rank}>
            {paintA && paintB && (
              <SuggestionCard
                suggestion={suggestion}
                paintA={paintA}
                paintB={paintB}
                targetHex={targetHex}
                isDifficult={isDifficult}
                onPress={() => openEditor(suggestion)}
              />
            )}
          </GrowOnlyView>
        );
      })}
      <Sheet visible={isImproving} title="Improve match" onClose={() => setIsImproving(false)}>
        <ImprovementList
          palette={palette}
          targetHex={targetHex}
          currentMatchPct={suggestions[0].matchPct}
          onDone={() => setIsImproving(false)}
        />
      </Sheet>
    </View>
  );
}
