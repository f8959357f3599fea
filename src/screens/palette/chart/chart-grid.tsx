import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PaperCard } from '@/components/card';
import { useMeasuredSize } from '@/components/use-measured-size';
import type { ChartCell } from '@/domain/palette-analysis/mixing-chart';
import { ChartCanvas } from './chart-canvas';
import { ColumnLabels, RowLabels } from './chart-labels';
import {
  CARD_INSET,
  computeChartLayout,
  computeFullHeight,
  type ChartLayout,
} from './chart-layout';
import { useChartGestures } from './use-chart-gestures';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Show as a list' }];

interface ChartGridProps {
  rows: ChartCell[][];
  onOpenCell: (cell: ChartCell) => void;
  onShowList: () => void;
}

function ScrollingChart({
  rows,
  layout,
  onOpenCell,
  onShowList,
}: ChartGridProps & { layout: ChartLayout }): ReactElement {
  const paints = rows.map(([cell]) => cell.paintA);
  const { gesture, scroll } = useChartGestures(layout, ({ rowIndex, columnIndex }) =>
    onOpenCell(rows[rowIndex][columnIndex]),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Mixing chart of ${paints.length} paints`}
        accessibilityHint="Shows the chart as a list"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onShowList}
        collapsable={false}
        // The card's border is the other point of the inset.
        style={{ margin: CARD_INSET - 1 }}
      >
        <ColumnLabels paints={paints} layout={layout} offset={scroll.offsetX} />
        <View className="flex-row">
          <RowLabels paints={paints} layout={layout} offset={scroll.offsetY} />
          <ChartCanvas rows={rows} layout={layout} scroll={scroll} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** The painted chart. Its cells scroll both ways under labels that stay in view. */
export function ChartGrid(props: ChartGridProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className="mx-5 flex-1"
      style={size && { maxHeight: computeFullHeight(props.rows.length, size.width, fontScale) }}
      onLayout={handleLayout}
    >
      {size && (
        <PaperCard className="absolute w-full items-center">
          <ScrollingChart
            {...props}
            layout={computeChartLayout(props.rows.length, size, fontScale)}
          />
        </PaperCard>
      )}
    </View>
  );
}
