import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PaperCard } from '@/components/card';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import { describeColor } from '@/domain/color/describe-color';
import type { Paint } from '@/domain/paint';
import type { SwatchMeasurement } from '@/domain/photo/measure-swatch';

import { PaintSwatch } from '../shared/paint-swatch';

interface ColumnProps {
  title: string;
  hex: string;
  children: ReactNode;
}

function Column({ title, hex, children }: ColumnProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${describeColor(hex)}, ${hex}`}
      className="flex-1 gap-1"
    >
      {children}
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-1">
        <Text variant="labelStrong">{title}</Text>
        <Text variant="caption" tone="muted" tabular>
          {hex}
        </Text>
      </View>
    </View>
  );
}

interface SwatchComparisonProps {
  /** Without a stored paint, "before" is the swatch as the photo shows it. */
  paint: Paint | null;
  measurement: SwatchMeasurement;
}

export function SwatchComparison({ paint, measurement }: SwatchComparisonProps): ReactElement {
  const columns = [
    { title: paint ? 'Before' : 'In photo', hex: paint?.hex ?? measurement.photographedHex },
    { title: paint ? 'After' : 'Corrected', hex: measurement.correctedHex },
  ];
  return (
    <PaperCard className="flex-row gap-3 p-3">
      {columns.map(({ title, hex }) => (
        <Column key={title} title={title} hex={hex}>
          {paint ? (
            <PaintSwatch paint={{ ...paint, hex }} className="h-20" />
          ) : (
            <WashSwatch hexes={[hex]} shape="wide" className="h-20" />
          )}
        </Column>
      ))}
    </PaperCard>
  );
}
