import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import { ThemeProvider } from '@/components/theme/theme-provider';
import { Touchable } from '@/components/touchable';
import { formatRatio } from '@/domain/advice/measures';
import { describeColor } from '@/domain/color/describe-color';
import { WATER_STEPS } from '@/domain/mixing/mix-settings';
import { listPaintEffects } from '@/domain/paint-effects';
import type { ChartCell } from '@/domain/palette-analysis/mixing-chart';
import { RatioBar } from '../../shared/ratio-bar';
import { MAX_LABEL_SCALE } from './chart-layout';

const MIN_CELL_SIZE = 44;
/** The screen's margins, the card's border and padding, and the ratio labels. */
const RESERVED_WIDTH = 96;
/** Both sets include the chart's two waters and the one at which neutrality is judged. */
const PHONE_WATERS = [0, 10, 20, 40, 60, 80];
const NARROW_PHONE_WATERS = [0, 10, 40, 60, 80];

/** Returns the most water steps whose cells stay large enough to tap across `windowWidth`. */
export function selectWaters(windowWidth: number): readonly number[] {
  const maxColumnCount = (windowWidth - RESERVED_WIDTH) / MIN_CELL_SIZE;
  if (maxColumnCount >= WATER_STEPS.length) return WATER_STEPS;
  return maxColumnCount >= PHONE_WATERS.length ? PHONE_WATERS : NARROW_PHONE_WATERS;
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="micro" tabular maxFontSizeMultiplier={MAX_LABEL_SCALE} className="text-center">
      {text}
    </Text>
  );
}

interface PairCellSwatchProps {
  cell: ChartCell;
  isMarked: boolean;
}

export function PairCellSwatch({ cell, isMarked }: PairCellSwatchProps): ReactElement {
  return (
    <>
      <WashSwatch
        hexes={[cell.hex]}
        effects={listPaintEffects([cell.paintA, cell.paintB])}
        className={isMarked ? 'flex-1' : '-m-px flex-1'}
      />
      {isMarked && (
        <ThemeProvider
          colorScheme="light"
          className="absolute inset-0 items-center justify-center rounded-swatch border-2 border-ink"
        >
          <View className="h-3 w-3 rounded-full border-2 border-paper bg-ink" />
        </ThemeProvider>
      )}
    </>
  );
}

/** The top of the grid's card. Each cell speaks its own water, so screen readers skip it. */
export function WaterHeader({ waters }: { waters: readonly number[] }): ReactElement {
  return (
    <View aria-hidden className="bg-background">
      <ThemeProvider
        colorScheme="light"
        className="flex-row rounded-t-card border-x border-t border-border bg-paper px-1 pb-1.5 pt-2.5"
      >
        <View className="w-[46px]">
          <AxisLabel text="Water" />
        </View>
        {waters.map((water) => (
          <View key={water} className="flex-1">
            <AxisLabel text={`${water}%`} />
          </View>
        ))}
      </ThemeProvider>
    </View>
  );
}

function RatioLabel({ cell: { paintA, paintB, ratioA } }: { cell: ChartCell }): ReactElement {
  return (
    <View aria-hidden className="w-[46px] gap-1">
      <AxisLabel text={formatRatio(ratioA)} />
      <View className="px-1">
        <RatioBar paintAHex={paintA.hex} paintBHex={paintB.hex} ratioA={ratioA} />
      </View>
    </View>
  );
}

function describeCell({ ratioA, water, hex }: ChartCell, isMarked: boolean): string {
  const description = `${ratioA} to ${100 - ratioA}, ${water}% water, ${describeColor(hex)}`;
  return isMarked ? `${description}, most neutral` : description;
}

interface RatioRowsProps {
  rows: ChartCell[][];
  waters: readonly number[];
  markedCell: ChartCell | null;
  onOpenCell: (cell: ChartCell) => void;
}

export function RatioRows({ rows, waters, markedCell, onOpenCell }: RatioRowsProps): ReactElement {
  return (
    <ThemeProvider
      colorScheme="light"
      className="rounded-b-card border-x border-b border-border bg-paper px-1 pb-2"
    >
      {rows.map((row) => (
        <View key={row[0].ratioA} className="flex-row items-center">
          <RatioLabel cell={row[0]} />
          {row
            .filter((cell) => waters.includes(cell.water))
            .map((cell) => (
              <Touchable
                key={cell.water}
                label={describeCell(cell, cell === markedCell)}
                onPress={() => onOpenCell(cell)}
                className="aspect-square flex-1"
              >
                <PairCellSwatch cell={cell} isMarked={cell === markedCell} />
              </Touchable>
            ))}
        </View>
      ))}
    </ThemeProvider>
  );
}
