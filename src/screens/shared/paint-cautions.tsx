import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { getEffectCaution, getFadingCaution } from '@/domain/advice/cautions';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';

function CautionLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon icon={icon} size={16} tone="muted" />
      </View>
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** What a swatch of a mix of `paints` cannot show: specialist effects and fading. */
export function PaintCautions({ paints }: { paints: readonly Paint[] }): ReactElement | null {
  const effectCaution = getEffectCaution(listPaintEffects(paints));
  const fadingCautions = [...new Set(paints.flatMap((paint) => getFadingCaution(paint) ?? []))];
  if (effectCaution === null && fadingCautions.length === 0) return null;
  return (
    <View className="gap-1.5 px-1">
      {effectCaution !== null && <CautionLine icon={Info} text={effectCaution} />}
      {fadingCautions.map((caution) => (
        <CautionLine key={caution} icon={Sun} text={caution} />
      ))}
    </View>
  );
}
