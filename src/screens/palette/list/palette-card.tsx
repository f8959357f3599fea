import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { TouchableCard } from '@/components/card';
import { playHapticTick } from '@/components/haptics';
import { IconButton } from '@/components/icon-button';
import { SwatchStrip } from '@/components/swatch/swatch-strip';
import { Text } from '@/components/text';
import type { Palette } from '@/domain/palette';
import { describePaintCount, describePaints } from '../describe-paints';

const MIN_STRIP_CELL_COUNT = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'options', label: 'Rename, duplicate or delete' }];

interface PaletteCardProps {
  palette: Palette;
  onOpen: () => void;
  onShowOptions: () => void;
}

export function PaletteCard({ palette, onOpen, onShowOptions }: PaletteCardProps): ReactElement {
  const { name, paints, isActive } = palette;
  return (
    <View className="mb-3">
      <TouchableCard
        label={`${name}, ${describePaintCount(paints.length)}${isActive ? ', active' : ''}`}
        onPress={onOpen}
        onLongPress={() => {
          playHapticTick();
          onShowOptions();
        }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onShowOptions}
        className="gap-2.5 p-3"
      >
        <View className="gap-0.5 pl-1 pr-10">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="heading" className="shrink">
              {name}
            </Text>
            {isActive && <Badge text="Active" />}
          </View>
          <Text variant="caption" tone="muted" tabular>
            {describePaints(paints)}
          </Text>
        </View>
        {paints.length > 0 && (
          <SwatchStrip
            hexes={paints.map(({ hex }) => hex)}
            cellCount={Math.max(MIN_STRIP_CELL_COUNT, paints.length)}
            className="h-[52px]"
          />
        )}
      </TouchableCard>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${name}`}
        tone="muted"
        onPress={onShowOptions}
        className="absolute right-1.5 top-1"
      />
    </View>
  );
}
