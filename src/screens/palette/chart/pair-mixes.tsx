import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PaperCard, TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { LargeWash } from '@/components/swatch/large-wash';
import { Text } from '@/components/text';
import { getEffectCaution } from '@/domain/advice/cautions';
import { formatSetting } from '@/domain/advice/measures';
import { describeColor } from '@/domain/color/describe-color';
import { predictMix } from '@/domain/mixing/predict-mix';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { computePairGrid, type ChartCell } from '@/domain/palette-analysis/mixing-chart';
import { useMixingModel } from '@/hooks/use-settings';
import { getEditorHref } from '../../routes';
import { ApproximateCaution } from '../../shared/approximate-caution';
import { PairCellSwatch, RatioRows, selectWaters, WaterHeader } from './pair-grid';

const BLEND_RATIOS = [100, 95, 85, 72, 57, 43, 28, 15, 5, 0];
const BLEND_WATER = 20;
const WATER_HEADER_INDEXES = [1];

interface PairProps {
  paintA: Paint;
  paintB: Paint;
}

function openEditor({ paintA, paintB, ratioA, water, hex }: ChartCell): void {
  router.navigate(
    getEditorHref({ paintAId: paintA.id, paintBId: paintB.id, ratioA, water, targetHex: hex }),
  );
}

/** One wash that runs from paint A alone, through their mixes, to paint B alone. */
function PairBlend({ paintA, paintB }: PairProps): ReactElement {
  const model = useMixingModel();
  const hexes = BLEND_RATIOS.map((ratioA) =>
    predictMix({ paintA, paintB, ratioA, water: BLEND_WATER }, model),
  );
  return (
    <PaperCard className="gap-1 p-2">
      <LargeWash
        hexes={hexes}
        effects={listPaintEffects([paintA, paintB])}
        label={`A wash from ${describeColor(hexes[0])} to ${describeColor(hexes[hexes.length - 1])}`}
        className="h-[72px]"
      />
      <View className="flex-row justify-between gap-4 px-1.5 pb-0.5">
        <Text variant="label" className="shrink">
          {paintA.name}
        </Text>
        <Text variant="label" className="shrink text-right">
          {paintB.name}
        </Text>
      </View>
    </PaperCard>
  );
}

function NeutralMixCard({ cell }: { cell: ChartCell }): ReactElement {
  const setting = formatSetting(cell);
  return (
    <TouchableCard
      label={`This pair makes a grey. Most neutral at ${setting}`}
      onPress={() => openEditor(cell)}
      className="flex-row items-center gap-3 py-2 pl-2 pr-3"
    >
      <View className="h-12 w-12">
        <PairCellSwatch cell={cell} isMarked />
      </View>
      <View className="flex-1">
        <Text variant="labelStrong">This pair makes a grey</Text>
        <Text variant="caption" tone="muted">
          Most neutral at {setting}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </TouchableCard>
  );
}

export function PairMixes({ paintA, paintB }: PairProps): ReactElement {
  const model = useMixingModel();
  const waters = selectWaters(useWindowDimensions().width);
  const caution = getEffectCaution(listPaintEffects([paintA, paintB]));
  const { rows, mostNeutralCell } = useMemo(() => {
    const grid = computePairGrid(paintA, paintB, model);
    // Starts from the most of paint A, as the blend does.
    return { ...grid, rows: [...grid.rows].reverse() };
  }, [paintA, paintB, model]);

  return (
    <ScrollView stickyHeaderIndices={WATER_HEADER_INDEXES} contentContainerClassName="px-5 pb-6">
      <View className="gap-2 pb-3">
        <PairBlend paintA={paintA} paintB={paintB} />
        {mostNeutralCell && <NeutralMixCard cell={mostNeutralCell} />}
        {caution !== null && <ApproximateCaution caution={caution} />}
      </View>
      <View>
        <WaterHeader waters={waters} />
      </View>
      <RatioRows rows={rows} waters={waters} markedCell={mostNeutralCell} onOpenCell={openEditor} />
    </ScrollView>
  );
}
