import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { TouchableCard } from '@/components/card';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { getBriefEffectCaution } from '@/domain/advice/cautions';
import { formatSetting } from '@/domain/advice/measures';
import { describeColor } from '@/domain/color/describe-color';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { ApproximateCaution } from './approximate-caution';
import { MatchFigure } from './match-figure';
import { PaintName } from './paint-name';
import { RatioBar } from './ratio-bar';

interface MixFiguresProps extends Pick<Suggestion, 'ratioA' | 'water' | 'matchPct'> {
  paintA: Paint;
  paintB: Paint;
  isDifficult: boolean;
  caution: string | null;
}

/**
 * Takes plain values, because nearby targets often share all of them. The minimum height has room
 * for the caution, so a card keeps its height when the caution comes and goes.
 */
const MixFigures = memo(function MixFigures({
  paintA,
  paintB,
  ratioA,
  water,
  matchPct,
  isDifficult,
  caution,
}: MixFiguresProps): ReactElement {
  return (
    <View className="min-h-[92px] flex-1 justify-center">
      <PaintName name={paintA.name} hex={paintA.hex} />
      <PaintName name={paintB.name} hex={paintB.hex} />
      <View className="flex-row flex-wrap items-start justify-end gap-x-1.5">
        <View className="grow basis-[116px] pt-[5px]">
          <RatioBar paintAHex={paintA.hex} paintBHex={paintB.hex} ratioA={ratioA} />
          <View className="mb-0.5 mt-1 min-h-[18px] flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="caption" tone="muted" className="shrink">
              {formatSetting({ ratioA, water })}
            </Text>
            {isDifficult && (
              <View className="-my-px">
                <Badge text="difficult" tone="danger" />
              </View>
            )}
          </View>
        </View>
        <MatchFigure matchPct={matchPct} />
      </View>
      {caution !== null && <ApproximateCaution caution={caution} />}
    </View>
  );
});

interface SuggestionCardProps {
  suggestion: Suggestion;
  paintA: Paint;
  paintB: Paint;
  targetHex: string;
  onPress: () => void;
  /** Defaults to whether this suggestion's own match is below 80%. */
  isDifficult?: boolean;
}

export function SuggestionCard({
  suggestion,
  paintA,
  paintB,
  targetHex,
  onPress,
  ...props
}: SuggestionCardProps): ReactElement {
  const { ratioA, water, predictedHex, matchPct } = suggestion;
  const isDifficult = props.isDifficult ?? matchPct < GOOD_MATCH_PCT;
  const effects = listPaintEffects([paintA, paintB]);
  const caution = getBriefEffectCaution(effects);
  const label = [
    `${paintA.name} and ${paintB.name}`,
    `${describeColor(predictedHex)}, ${matchPct}% match`,
    isDifficult && 'difficult',
    `${ratioA} to ${100 - ratioA}, ${water}% water`,
    caution && `approximate. ${caution}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <TouchableCard
      label={label}
      onPress={() => onPress()}
      className="grow flex-row items-center gap-2.5 py-2 pl-2 pr-3"
    >
      <MatchSwatch
        targetHex={targetHex}
        mixHex={predictedHex}
        effects={effects}
        className="h-[88px] w-[80px]"
      />
      <MixFigures
        paintA={paintA}
        paintB={paintB}
        ratioA={ratioA}
        water={water}
        matchPct={matchPct}
        isDifficult={isDifficult}
        caution={caution}
      />
    </TouchableCard>
  );
}
