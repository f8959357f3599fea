import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/screen';
import { findBestSetting } from '@/domain/mixing/find-suggestions';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Paint } from '@/domain/paint';
import type { Palette } from '@/domain/palette';
import type { Recipe } from '@/domain/recipe';
import { resolvePaint } from '@/domain/recipe-snapshot';
import { useMixingModel } from '@/hooks/use-settings';
import { navigateBack, type MixRouteParams } from '../../routes';
import { Disclaimer } from '../../shared/disclaimer';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { PaintCautions } from '../../shared/paint-cautions';
import type { PaintSlot } from './edited-pair';
import { ResetButton, SaveButtons } from './editor-buttons';
import { findSourcePalette } from './find-source-palette';
import { ImprovementSection } from './improvement-section';
import { LiveMix } from './live-mix';
import { PaintRows } from './paint-rows';
import { RecipeNotices } from './recipe-notices';
import { useSettingActions } from './setting-context';
import { SwapSheet } from './swap-sheet';

interface MixEditorProps {
  params: MixRouteParams;
  paints: Paint[];
  palettes: Palette[];
  /** The saved recipe that was reopened. */
  recipe: Recipe | null;
}

export function MixEditor({ params, paints, palettes, recipe }: MixEditorProps): ReactElement {
  const { targetHex, sampleId } = params;
  const model = useMixingModel();
  const { setSetting } = useSettingActions();
  const [{ paintAId, paintBId }, setPaintIds] =
    useState<Pick<Suggestion, 'paintAId' | 'paintBId'>>(params);
  const [swappedSlot, setSwappedSlot] = useState<PaintSlot | null>(null);

  const resolved = useMemo(() => {
    const paintA = resolvePaint(paintAId, paints, recipe);
    const paintB = resolvePaint(paintBId, paints, recipe);
    if (!paintA || !paintB) return null;
    return {
      pair: { paintA, paintB, targetHex },
      best: findBestSetting(paintA, paintB, targetHex, model),
    };
  }, [model, paintAId, paintBId, paints, recipe, targetHex]);
  if (!resolved) return <NotFoundScreen subject="mix" />;

  const { pair, best } = resolved;
  const palette = findSourcePalette(palettes, [params.paintAId, params.paintBId]);

  function selectMix(mix: Suggestion): void {
    setPaintIds(mix);
    setSetting(mix);
    setSwappedSlot(null);
  }

  return (
    <Screen
      title="Mix editor"
      onBack={navigateBack}
      actions={<ResetButton best={best} />}
      footer={<SaveButtons pair={pair} sampleId={sampleId} recipeId={recipe?.id} />}
    >
      {recipe && (
        <RecipeNotices recipe={recipe} pair={pair} palettes={palettes} onSelect={selectMix} />
      )}
      <LiveMix pair={pair} />
      <View className="gap-2.5">
        <PaintRows pair={pair} onSwap={setSwappedSlot} />
        <PaintCautions paints={[pair.paintA, pair.paintB]} />
      </View>
      {palette && (
        <ImprovementSection
          palette={palette}
          targetHex={targetHex}
          pairMatchPct={best.matchPct}
          onSelect={selectMix}
        />
      )}
      <Disclaimer />
      <SwapSheet
        slot={swappedSlot}
        pair={pair}
        palette={palette}
        onSelect={selectMix}
        onClose={() => setSwappedSlot(null)}
      />
    </Screen>
  );
}
