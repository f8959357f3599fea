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
    <Card className="py-1 pl-2 pr-3.5">
      {PAINT_SLOTS.map((slot) => (
        <Touchable
          key={slot}
          label={`Swap ${pair[slot].name}`}
          onPress={() => onSwap(slot)}
          className="min-h-11 flex-row items-center gap-2.5 py-1"
        >
          <PaintSwatch paint={pair[slot]} className="h-9 w-14" />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="label" className="shrink">
              {pair[slot].name}
            </Text>
            {pair[slot].isRemoved && <Badge text="paint removed" tone="danger" />}
          </View>
          <PartCount slot={slot} />
          <Icon icon={ArrowLeftRight} size={18} />
        </Touchable>
      ))}
    </Card>
  );
}
