import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PaperCard } from '@/components/card';
import { LargeWash } from '@/components/swatch/large-wash';
import { Text } from '@/components/text';
import { describeColor } from '@/domain/color/describe-color';
import type { PaintEffect } from '@/domain/paint-effects';

/** Leaves room for the sliders under the swatch, from a small phone or large text to a tablet. */
function getWashHeightClass(windowHeight: number): string {
  if (windowHeight < 700) return 'h-[88px]';
  return windowHeight < 1000 ? 'h-[160px]' : 'h-[300px]';
}

interface ComparisonCardProps {
  targetHex: string;
  mixHex: string;
  effects: readonly PaintEffect[];
}

/** The target and the mix, large and touching. It holds the screen's one Skia canvas. */
export function ComparisonCard({ targetHex, mixHex, effects }: ComparisonCardProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <PaperCard className="gap-1 p-3 pb-2">
      <LargeWash
        targetHex={targetHex}
        hexes={[mixHex]}
        effects={effects}
        label={`Target ${describeColor(targetHex)}, your mix ${describeColor(mixHex)}`}
        className={getWashHeightClass(height / fontScale)}
      />
      <View className="flex-row gap-2 px-1">
        <Text variant="caption" tone="muted" className="flex-1">
          Target {targetHex}
        </Text>
        <Text variant="caption" tone="muted" className="flex-1 text-right">
          Your mix {mixHex}
        </Text>
      </View>
    </PaperCard>
  );
}
