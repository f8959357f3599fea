import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { SpecialistBadges } from '@/components/specialist-badges';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import type { Paint } from '@/domain/paint';
import { PaintSwatch } from '../../shared/paint-swatch';
import { describePaint, getPaintOrigin } from '../paint-text';

interface PaintRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  paint: Paint;
  /** Says that a palette holds the paint, such as "In Studio". */
  status?: string;
  trailing?: ReactNode;
  onSelect: (paint: Paint) => void;
}

export const PaintRow = memo(function PaintRow({
  paint,
  status,
  trailing,
  onSelect,
  ...props
}: PaintRowProps): ReactElement {
  const borderClassName = props['aria-checked'] ? 'border-ink' : 'border-border';
  return (
    <Touchable
      {...props}
      onPress={() => onSelect(paint)}
      label={describePaint(paint, status)}
      className={`mx-5 mb-2 flex-row items-center gap-3 rounded-card border bg-card p-2 pr-3 ${borderClassName}`}
    >
      <View className="w-[30%] max-w-[120px]">
        <PaintSwatch paint={paint} className="h-[60px]" />
        <View className="absolute bottom-0 right-0">
          <SpecialistBadges paint={paint} />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="labelStrong">{paint.name}</Text>
        <Text variant="caption" tone="muted">
          {[getPaintOrigin(paint), formatPigments(paint)].filter(Boolean).join(' · ')}
        </Text>
        {status !== undefined && (
          <View className="flex-row items-center gap-1">
            <Icon icon={Check} size={14} />
            <Text variant="captionMedium" numberOfLines={2} className="shrink">
              {status}
            </Text>
          </View>
        )}
      </View>
      {trailing}
    </Touchable>
  );
});

function formatPigments({ pigments }: Paint): string {
  return pigments.length > 2 ? `${pigments[0]} +${pigments.length - 1}` : pigments.join(' ');
}
