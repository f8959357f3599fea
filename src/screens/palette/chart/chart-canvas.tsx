import {
  Canvas,
  Fill,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import {
  PAPER_UNIFORM,
  useLookupImage,
  useRuntimeShader,
} from '@/components/swatch/skia-resources';
import { hasSheen } from '@/components/swatch/wash';
import { WASH_NOISE_SKSL } from '@/components/swatch/wash-noise';
import { convertHexToRgb, type Rgb } from '@/domain/color/srgb';
import { listPaintEffects } from '@/domain/paint-effects';
import type { ChartCell } from '@/domain/palette-analysis/mixing-chart';
import type { ChartLayout } from './chart-layout';
import type { ChartScroll } from './use-chart-gestures';

const NEAREST_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

/** The cost depends on the viewport's size alone, however many paints the chart has. */
const CHART_SKSL = `
// One pixel for each cell.
uniform shader colors;
// One pixel for each paint: red is granulation and green is sheen.
uniform shader effects;
uniform float3 paper;
uniform float cellSize;
uniform float2 offset;
uniform float2 pressedCell;
${WASH_NOISE_SKSL}
half4 main(float2 viewportPosition) {
  float2 position = viewportPosition + offset;
  float2 cell = floor(position / cellSize);
  float2 cellPosition = position - (cell + 0.5) * cellSize;
  float inset = cell == pressedCell ? 6.0 : 2.4;
  float edgeDistance = computeBoxDistance(cellPosition, float2(cellSize / 2.0 - inset), 7.0)
    + sampleEdgeOffset(position * 1.3 + cell.yx * 37.0) * 0.8;

  float3 color = colors.eval(cell + 0.5).rgb;
  float2 effect = max(
    effects.eval(float2(cell.x + 0.5, 0.5)).rg,
    effects.eval(float2(cell.y + 0.5, 0.5)).rg);
  float density = sampleGrain(position, effect.r) * 0.15 + computeRim(edgeDistance) * 0.35;
  color = applyDensity(color, paper, density);
  color = applySheen(color, effect.g * sampleSheen(position, cellSize * 2.0));
  return half4(mix(paper, saturate(color), computeCoverage(edgeDistance)), 1.0);
}
`;

function encodeEffects({ paintB }: ChartCell): Rgb {
  return [paintB.granulating ? 255 : 0, hasSheen(listPaintEffects([paintB])) ? 255 : 0, 0];
}

interface ChartCanvasProps {
  rows: ChartCell[][];
  layout: ChartLayout;
  scroll: ChartScroll;
}

export function ChartCanvas({ rows, layout, scroll }: ChartCanvasProps): ReactElement {
  const { cellSize, viewport } = layout;
  const { offsetX, offsetY, pressedCell } = scroll;
  const shader = useRuntimeShader(CHART_SKSL);
  const colorImage = useLookupImage(
    useMemo(() => rows.map((row) => row.map((cell) => convertHexToRgb(cell.hex))), [rows]),
  );
  const effectImage = useLookupImage(useMemo(() => [rows[0].map(encodeEffects)], [rows]));
  const uniforms = useDerivedValue(() => ({
    paper: PAPER_UNIFORM,
    cellSize,
    offset: [offsetX.get(), offsetY.get()],
    pressedCell: [pressedCell.get()?.columnIndex ?? -1, pressedCell.get()?.rowIndex ?? -1],
  }));

  return (
    <Canvas colorSpace="srgb" style={viewport}>
      <Fill>
        <Shader source={shader} uniforms={uniforms}>
          <ImageShader image={colorImage} sampling={NEAREST_SAMPLING} tx="clamp" ty="clamp" />
          <ImageShader image={effectImage} sampling={NEAREST_SAMPLING} tx="clamp" ty="clamp" />
        </Shader>
      </Fill>
    </Canvas>
  );
}
