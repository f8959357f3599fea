import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { TouchableCard } from '@/components/card';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { capitalize } from '@/domain/advice/capitalize';
import { getEffectCaution } from '@/domain/advice/cautions';
import { describeConsistency, describeParts, formatSetting } from '@/domain/advice/measures';
import { describeColor } from '@/domain/color/describe-color';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { MatchFigure } from './match-figure';
import { PaintName } from './paint-name';
import { RatioBar } from './ratio-bar';

const CardLine = memo(function CardLine(props: {
  text: string;
  leadingBadge?: string;
  trailingBadge?: string;
}): ReactElement {
  return (
    <View className="min-h-5 flex-row flex-wrap items-center gap-x-1.5">
      {props.leadingBadge ? <Badge text={props.leadingBadge} /> : null}
      <Text variant="caption" tone="muted" className="shrink">
        {props.text}
      </Text>
      {props.trailingBadge ? <Badge text={props.trailingBadge} tone="danger" /> : null}
    </View>
  );
});

interface MixFiguresProps extends Pick<Suggestion, 'ratioA' | 'water' | 'matchPct'> {
  paintA: Paint;
  paintB: Paint;
  isDifficult: boolean;
}

/** Takes plain values, because nearby targets often share all of them. */
const MixFigures = memo(function MixFigures({
  paintA,
  paintB,
  ratioA,
  water,
  matchPct,
  isDifficult,
}: MixFiguresProps): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <PaintName name={paintA.name} hex={paintA.hex} />
      <PaintName name={paintB.name} hex={paintB.hex} />
      <View className="flex-row items-end gap-2">
        <View className="flex-1 gap-1 pt-[3px]">
          <RatioBar paintAHex={paintA.hex} paintBHex={paintB.hex} ratioA={ratioA} />
          <CardLine
            text={formatSetting({ ratioA, water })}
            trailingBadge={isDifficult ? 'difficult' : undefined}
          />
        </View>
        <MatchFigure matchPct={matchPct} />
      </View>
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

/** Every card has the same lines, with or without a caution, so its height does not change. */
export function SuggestionCard({
  suggestion,
  paintA,
  paintB,
  targetHex,
  onPress,
  isDifficult = suggestion.matchPct < GOOD_MATCH_PCT,
}: SuggestionCardProps): ReactElement {
  const { ratioA, water, predictedHex, matchPct } = suggestion;
  const effects = listPaintEffects([paintA, paintB]);
  const caution = getEffectCaution(effects);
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
    <TouchableCard label={label} onPress={() => onPress()} className="grow gap-1.5 p-3 pb-2.5">
      <View className="grow flex-row gap-2.5">
        <MatchSwatch
          targetHex={targetHex}
          mixHex={predictedHex}
          effects={effects}
          className="h-[74px] w-[74px]"
        />
        <MixFigures
          paintA={paintA}
          paintB={paintB}
          ratioA={ratioA}
          water={water}
          matchPct={matchPct}
          isDifficult={isDifficult}
        />
      </View>
      <CardLine
        leadingBadge={caution ? 'approximate' : undefined}
        text={caution ?? `${capitalize(describeParts(ratioA))}, ${describeConsistency(water)}.`}
      />
    </TouchableCard>
  );
}
