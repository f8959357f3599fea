import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { PaperCard } from '@/components/card';
import { LargeWash } from '@/components/swatch/large-wash';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import { describeColor } from '@/domain/color/describe-color';
import { predictWashes } from '@/domain/mixing/predict-washes';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { useMixingModel } from '@/hooks/use-settings';

const GRADED_WATERS = [0, 10, 35, 65, 90];
const DILUTION_WATERS = [0, 20, 40, 60, 80];

export function WashCard({ paint }: { paint: Paint }): ReactElement {
  const model = useMixingModel();
  const effects = listPaintEffects([paint]);
  const dilutionHexes = predictWashes(paint, DILUTION_WATERS, model);
  return (
    <PaperCard className="gap-2 p-3">
      <LargeWash
        hexes={predictWashes(paint, GRADED_WATERS, model)}
        effects={effects}
        label={`A graded wash of ${describeColor(paint.hex)}`}
        className="h-44"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-1">
        <Text variant="caption" tone="muted" className="shrink">
          From full strength, adding water
        </Text>
        {paint.colorSource === 'estimated' && <Badge text="Estimated colour" />}
      </View>
      <View className="flex-row">
        {DILUTION_WATERS.map((water, index) => (
          <View
            key={water}
            accessible
            role="img"
            aria-label={`${water}% water: ${describeColor(dilutionHexes[index])}`}
            className="flex-1 items-center"
          >
            <WashSwatch hexes={[dilutionHexes[index]]} effects={effects} className="h-12 w-full" />
            <Text variant="micro" tone="muted" tabular>
              {water}%
            </Text>
          </View>
        ))}
      </View>
    </PaperCard>
  );
}
