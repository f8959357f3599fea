import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { SwatchStrip } from '@/components/swatch/swatch-strip';
import { Text } from '@/components/text';
import type { HueFamily } from '@/domain/catalog/hue-family';
import type { ValueBand } from '@/domain/palette-analysis/value-band';
import type { WeakestArea } from '@/domain/palette-analysis/weakest-area';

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

/** Returns up to EXAMPLE_COUNT of `hexes`, evenly spread. */
function selectExamples(hexes: string[]): string[] {
  const count = Math.min(hexes.length, EXAMPLE_COUNT);
  return Array.from(
    { length: count },
    (_, index) => hexes[Math.floor((index * hexes.length) / count)],
  );
}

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
      <SwatchStrip
        hexes={selectExamples(missedHexes)}
        cellCount={EXAMPLE_COUNT}
        className="h-14 max-w-[360px]"
      />
      <Text variant="caption" tone="muted" className="px-1">
        {missedHexes.length === 1
          ? 'This everyday colour is out of reach.'
          : `${missedHexes.length} everyday colours like these are out of reach.`}
      </Text>
    </Card>
  );
}
