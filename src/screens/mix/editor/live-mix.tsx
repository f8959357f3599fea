import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GrowOnlyView } from '@/components/grow-only-view';
import { StepSlider } from '@/components/step-slider';
import { adviseOnMix, evaluateMix } from '@/domain/advice/advise-on-mix';
import { describeConsistency, describeParts, formatRatio } from '@/domain/advice/measures';
import { RATIO_RANGE, RATIO_STEPS, WATER_RANGE, WATER_STEPS } from '@/domain/mixing/mix-settings';
import { predictMix } from '@/domain/mixing/predict-mix';
import { listPaintEffects } from '@/domain/paint-effects';
import { useMixingModel } from '@/hooks/use-settings';
import { ComparisonCard } from '../../shared/comparison-card';
import { MatchSummary } from '../../shared/match-summary';
import type { EditedPair } from './edited-pair';
import { useMixSetting, useSettingActions } from './setting-context';

/** The part of the editor that follows the sliders. */
export function LiveMix({ pair }: { pair: EditedPair }): ReactElement {
  const model = useMixingModel();
  const { ratioA, water } = useMixSetting();
  const { setRatioA, setWater } = useSettingActions();
  const { paintA, paintB, targetHex } = pair;
  const mix = { ...pair, ratioA, water };
  const { predictedHex, matchPct } = evaluateMix(mix, model);
  const effects = listPaintEffects([paintA, paintB]);
  // A track depends on the other slider alone, so it is unchanged while its own thumb moves.
  const ratioTrackHexes = useMemo(
    () => RATIO_STEPS.map((step) => predictMix({ ...pair, ratioA: step, water }, model)),
    [model, pair, water],
  );
  const waterTrackHexes = useMemo(
    () => WATER_STEPS.map((step) => predictMix({ ...pair, ratioA, water: step }, model)),
    [model, pair, ratioA],
  );

  return (
    <View className="gap-3">
      <ComparisonCard targetHex={targetHex} mixHex={predictedHex} effects={effects} />
      {/* The advice varies in length, and the sliders must not move under the finger. */}
      <GrowOnlyView key={`${paintA.id}+${paintB.id}`}>
        <MatchSummary
          matchPct={matchPct}
          isApproximate={effects.length > 0}
          detail={adviseOnMix(mix, model)}
        />
      </GrowOnlyView>
      <StepSlider
        label="Ratio"
        range={RATIO_RANGE}
        value={ratioA}
        valueText={`${formatRatio(ratioA)} · ${describeParts(ratioA)}`}
        spokenValueText={`${ratioA}% ${paintA.name}, ${100 - ratioA}% ${paintB.name}`}
        trackHexes={ratioTrackHexes}
        thumbHex={predictedHex}
        decrementLabel={`More ${paintB.name}`}
        incrementLabel={`More ${paintA.name}`}
        onChange={setRatioA}
      />
      <StepSlider
        label="Water"
        range={WATER_RANGE}
        value={water}
        valueText={`${water}% · ${describeConsistency(water)}`}
        trackHexes={waterTrackHexes}
        thumbHex={predictedHex}
        decrementLabel="Less water"
        incrementLabel="More water"
        onChange={setWater}
      />
    </View>
  );
}
