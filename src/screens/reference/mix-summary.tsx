import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorDot } from '@/components/swatch/color-dot';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { formatSetting } from '@/domain/advice/measures';
import { describeColor } from '@/domain/color/describe-color';
import { listPaintEffects } from '@/domain/paint-effects';

import { MatchFigure } from '../shared/match-figure';
import type { BestMix } from './best-mix';

interface MixSummaryProps {
  targetHex: string;
  /** Null shows the color alone. */
  mix: BestMix | null;
}

/** One row: a color beside its best mix, with the paints, the recipe and the match. */
export function MixSummary({ targetHex, mix }: MixSummaryProps): ReactElement {
  if (!mix || mix.prefersBarePaper) {
    return (
      <View className="flex-row items-center gap-3">
        <View
          className="h-10 w-14 rounded-swatch border border-border"
          style={{ backgroundColor: targetHex }}
        />
        <Text variant="label" tabular className="flex-1">
          {targetHex} · {mix ? 'Leave the paper bare' : describeColor(targetHex)}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <MatchSwatch
        targetHex={targetHex}
        mixHex={mix.predictedHex}
        effects={listPaintEffects(mix.paints)}
        className="h-10 w-11"
      />
      <View className="min-w-36 flex-1">
        {/* Keyed by index, so that a drag updates each row in place. */}
        {mix.paints.map(({ name, hex }, index) => (
          <View key={index} className="flex-row items-center gap-1.5">
            <ColorDot hex={hex} />
            <Text variant="captionMedium" className="shrink">
              {name}
            </Text>
          </View>
        ))}
      </View>
      <View className="ml-auto items-end">
        <MatchFigure matchPct={mix.matchPct} />
        <Text variant="micro" tone="muted" tabular>
          {formatSetting(mix)}
        </Text>
      </View>
    </View>
  );
}
