import { router } from 'expo-router';
import Grid from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { canMix, type Palette } from '@/domain/palette';
import type { ChartCell } from '@/domain/palette-analysis/mixing-chart';
import { useMixingChart } from '@/hooks/use-mixing-chart';
import { getPaintHref } from '../../routes';
import { TaskError, TaskProgress } from '../../shared/task-states';
import { TooFewPaints } from '../../shared/too-few-paints';
import { ChartGrid } from './chart-grid';
import { MAX_LABEL_SCALE } from './chart-layout';
import { ChartList } from './chart-list';
import { getPaintPairHref } from './paint-pair-href';

export function MixingChart({ palette }: { palette: Palette }): ReactElement {
  const task = useMixingChart(palette.paints);
  // The grid's labels stop growing at MAX_LABEL_SCALE, so larger text starts on the list.
  const [isList, setIsList] = useState(useWindowDimensions().fontScale > MAX_LABEL_SCALE);

  if (!canMix(palette)) {
    return <TooFewPaints palette={palette} message="The chart shows how every pair mixes." />;
  }
  if (task.error) return <TaskError title="Couldn’t paint the chart" onRetry={task.retry} />;
  if (!task.result) return <TaskProgress label="Mixing every pair…" progress={task.progress} />;

  function openCell({ paintA, paintB }: ChartCell): void {
    const isSinglePaint = paintA.id === paintB.id;
    router.navigate(
      isSinglePaint ? getPaintHref(paintA.id, palette.id) : getPaintPairHref(paintA.id, paintB.id),
    );
  }

  return (
    <View className="flex-1">
      {isList ? (
        <ChartList rows={task.result} onOpenCell={openCell} />
      ) : (
        <ChartGrid rows={task.result} onOpenCell={openCell} onShowList={() => setIsList(true)} />
      )}
      <View className="flex-row items-center gap-3 px-5 py-2">
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className="flex-1"
        >
          {isList
            ? 'Each pair, strong and pale.'
            : 'Strong mixes above the diagonal, pale washes below.'}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={isList ? Grid : List}
          title={isList ? 'Chart' : 'List'}
          label={isList ? 'Show as a chart' : 'Show as a list'}
          onPress={() => setIsList(!isList)}
        />
      </View>
    </View>
  );
}
