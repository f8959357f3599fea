import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { SpecialistBadges } from '@/components/specialist-badges';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import type { Paint } from '@/domain/paint';
import { PaintSwatch } from '../../shared/paint-swatch';
import { describePaint, getPaintOrigin } from '../paint-text';

interface PaintRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'onPress'> {
  paint: Paint;
  /** Says that a palette holds the paint, such as "In Studio". */
  status?: string;
  trailing?: ReactNode;
}

export function PaintRow({ paint, status, trailing, ...props }: PaintRowProps): ReactElement {
  const borderClassName = props['aria-checked'] ? 'border-ink' : 'border-border';
  return (
    <Touchable
      {...props}
      label={describePaint(paint, status)}
      className={`mx-5 mb-2 flex-row items-center gap-3 rounded-card border bg-card p-2 pr-3 ${borderClassName}`}
    >
      <PaintSwatch paint={paint} className="h-[60px] w-[30%] max-w-[120px]" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="labelStrong" className="shrink">
            {paint.name}
          </Text>
          <SpecialistBadges paint={paint} />
        </View>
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
}

function formatPigments({ pigments }: Paint): string {
  return pigments.length > 2 ? `${pigments[0]} +${pigments.length - 1}` : pigments.join(' ');
}
