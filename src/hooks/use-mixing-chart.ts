import type { Paint } from '@/domain/paint';
import { computeChartRow, type ChartCell } from '@/domain/palette-analysis/mixing-chart';
import { mapInSteps, runTask } from '@/domain/task';

import { getPaintsKey } from './get-paints-key';
import { useBackgroundTask, type BackgroundTask } from './use-background-task';
import { useMixingModel } from './use-settings';

/** The result has one row, and in it one cell, for each of `paints`. */
export function useMixingChart(paints: readonly Paint[]): BackgroundTask<ChartCell[][]> {
  const model = useMixingModel();
  return useBackgroundTask(['mixingChart', model.id, getPaintsKey(paints)], (options) =>
    runTask(
      mapInSteps([...paints.keys()], (rowIndex) => computeChartRow(paints, rowIndex, model)),
      options,
    ),
  );
}
