import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import type { HueFamily } from '@/domain/catalog/hue-family';
import { describeColor } from '@/domain/color/describe-color';
import type { ValueBand } from '@/domain/palette-analysis/value-band';
import type { WeakestArea } from '@/domain/palette-analysis/weakest-area';
import { sampleEvenly } from '@/domain/sample-evenly';

const EXAMPLE_COUNT = 6;

const BAND_WORDS: Record<ValueBand, string> = { light: 'Light', middle: 'Mid-value', dark: 'Dark' };
const FAMILY_WORDS: Record<HueFamily, string> = {
  yellow: 'yellows',
  orange: 'oranges',
  red: 'reds',
  pink: 'pinks and magentas',
  violet: 'violets',
  blue: 'blues',
  turquoise: 'turquoises',
  green: 'greens',
  earth: 'browns',
  neutral: 'greys',
};

export function WeakestAreaCard({ area }: { area: WeakestArea }): ReactElement {
  const { valueBand, hueFamily, missedHexes } = area;
  return (
    <Card className="gap-2 p-3">
      <View className="px-1">
        <Text role="heading" variant="caption" tone="muted">
          Weakest area
        </Text>
        <Text variant="heading">{`${BAND_WORDS[valueBand]} ${FAMILY_WORDS[hueFamily]}`}</Text>
      </View>
      <View className="flex-row gap-0.5">
        {sampleEvenly(missedHexes, EXAMPLE_COUNT).map((hex) => (
          <WashSwatch
            key={hex}
            hexes={[hex]}
            label={describeColor(hex)}
            className="aspect-square max-w-16 flex-1"
          />
        ))}
      </View>
      <Text variant="caption" tone="muted" className="px-1">
        {missedHexes.length === 1
          ? 'This everyday colour is out of reach.'
          : `${missedHexes.length} everyday colours here are out of reach.`}
      </Text>
    </Card>
  );
}
