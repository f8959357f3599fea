import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { MixablePaint, MixingModelId } from '@/domain/mixing/mixing-model';
import { getMixingModel } from '@/domain/mixing/mixing-models';
import { predictMix } from '@/domain/mixing/predict-mix';

const MODEL_TEXTS: Record<MixingModelId, { title: string; description: string }> = {
  spectral: {
    title: 'Pigment',
    description: 'Mixes the way real pigments absorb light. Recommended.',
  },
  rgb: {
    title: 'Simple RGB',
    description: 'Blends screen colours, so washes look greyer than real paint.',
  },
};

const YELLOW: MixablePaint = {
  hex: '#F7DC00',
  pigments: [],
  transparency: 'transparent',
  staining: 'medium',
  granulating: false,
  specialType: 'none',
};
const BLUE: MixablePaint = { ...YELLOW, hex: '#0B4EA2' };
const YELLOW_RATIOS = [100, 100, 96, 88, 70, 35, 0, 0];
const EXAMPLE_WATER = 20;

interface MixingModelOptionProps {
  modelId: MixingModelId;
  isSelected: boolean;
  onSelect: () => void;
}

/** A radio button that shows how its model runs a yellow into a blue. */
export function MixingModelOption({
  modelId,
  isSelected,
  onSelect,
}: MixingModelOptionProps): ReactElement {
  const { title, description } = MODEL_TEXTS[modelId];
  const hexes = YELLOW_RATIOS.map((ratioA) =>
    predictMix(
      { paintA: YELLOW, paintB: BLUE, ratioA, water: EXAMPLE_WATER },
      getMixingModel(modelId),
    ),
  );
  return (
    <Touchable
      role="radio"
      label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onSelect}
      className="flex-row items-center gap-3 py-3"
    >
      <WashSwatch hexes={hexes} shape="wide" className="h-16 w-[88px]" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyMedium" className="flex-1">
            {title}
          </Text>
          <Icon icon={isSelected ? CircleCheck : Circle} tone={isSelected ? 'ink' : 'muted'} />
        </View>
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}
