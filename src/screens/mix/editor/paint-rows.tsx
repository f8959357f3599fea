import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { convertRatioToParts, formatPartCount } from '@/domain/advice/measures';
import { PaintSwatch } from '../../shared/paint-swatch';
import { PAINT_SLOTS, type EditedPair, type PaintSlot } from './edited-pair';
import { useMixSetting } from './setting-context';

function PartCount({ slot }: { slot: PaintSlot }): ReactElement {
  const { partsA, partsB } = convertRatioToParts(useMixSetting().ratioA);
  return (
    <Text variant="caption" tone="muted" tabular>
      {formatPartCount(slot === 'paintA' ? partsA : partsB)}
    </Text>
  );
}

interface PaintRowsProps {
  pair: EditedPair;
  onSwap: (slot: PaintSlot) => void;
}

export function PaintRows({ pair, onSwap }: PaintRowsProps): ReactElement {
  return (
    <Card className="px-3 py-1">
      {PAINT_SLOTS.map((slot) => (
        <Touchable
          key={slot}
          label={`Swap ${pair[slot].name}`}
          onPress={() => onSwap(slot)}
          className="min-h-[52px] flex-row items-center gap-3 py-1.5"
        >
          <PaintSwatch paint={pair[slot]} className="h-10 w-16" />
          <View className="flex-1">
            <Text variant="label">{pair[slot].name}</Text>
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              <PartCount slot={slot} />
              {pair[slot].isRemoved && <Badge text="paint removed" tone="danger" />}
            </View>
          </View>
          <View className="items-center">
            <Icon icon={ArrowLeftRight} size={18} />
            <Text variant="micro" tone="muted">
              Swap
            </Text>
          </View>
        </Touchable>
      ))}
    </Card>
  );
}
