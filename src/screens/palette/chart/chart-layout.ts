export const MAX_LABEL_SCALE = 1.3;
/** The card's border and padding, on each side. */
export const CARD_INSET = 7;

/** Fits "Quinacridone" on one line beside the color bar. */
const LABEL_SIZE = 88;
const MIN_CELL_SIZE = 47;
const MAX_CELL_SIZE = 124;

export interface ChartLayout {
  paintCount: number;
  /** The width of a row's label and the height of a column's. */
  labelSize: number;
  /** Includes the paper between two cells. */
  cellSize: number;
  /** The size of the area in which the cells scroll. */
  viewport: { width: number; height: number };
}

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** Cells fill `availableSize` if they all fit. Otherwise a column is cut, to show that it scrolls. */
export function computeChartLayout(
  paintCount: number,
  availableSize: { width: number; height: number },
  fontScale: number,
): ChartLayout {
  const labelScale = Math.min(Math.max(fontScale, 1), MAX_LABEL_SCALE);
  const labelSize = Math.round(LABEL_SIZE * labelScale);
  const minCellSize = MIN_CELL_SIZE * labelScale;
  const width = Math.max(0, availableSize.width - labelSize - 2 * CARD_INSET);
  const height = Math.max(0, availableSize.height - labelSize - 2 * CARD_INSET);

  const fittedCellSize = Math.min(Math.min(width, height) / paintCount, MAX_CELL_SIZE);
  const visibleColumnCount = Math.max(1, Math.floor(width / minCellSize - 0.25) + 0.25);
  const scrollingCellSize = Math.max(minCellSize, width / visibleColumnCount);
  const fitsWidth = paintCount * minCellSize <= width;
  const cellSize = Math.floor(
    fitsWidth ? Math.max(minCellSize, fittedCellSize) : scrollingCellSize,
  );

  const contentSize = paintCount * cellSize;
  return {
    paintCount,
    labelSize,
    cellSize,
    viewport: { width: Math.min(width, contentSize), height: Math.min(height, contentSize) },
  };
}

/** Returns the height of the card when every row is in view. */
export function computeFullHeight(paintCount: number, width: number, fontScale: number): number {
  const { labelSize, viewport } = computeChartLayout(
    paintCount,
    { width, height: Infinity },
    fontScale,
  );
  return labelSize + viewport.height + 2 * CARD_INSET;
}

/** `x` and `y` are points from the first cell's top left corner. */
export function findCellPosition(
  { paintCount, cellSize }: ChartLayout,
  x: number,
  y: number,
): CellPosition {
  'worklet';
  const findIndex = (distance: number): number =>
    Math.min(Math.max(Math.floor(distance / cellSize), 0), paintCount - 1);
  return { rowIndex: findIndex(y), columnIndex: findIndex(x) };
}
