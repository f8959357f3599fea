import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getEffectCaution } from '@/domain/advice/cautions';
import { formatSetting } from '@/domain/advice/measures';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { MatchFigure } from '../shared/match-figure';

interface ImprovementCardProps {
  improvement: Suggestion;
  /** The catalog paint. */
  paint: Paint;
  /** The palette paint that it is mixed with. */
  partner: Paint;
  targetHex: string;
  isAddDisabled: boolean;
  onOpen: () => void;
  onAdd: () => void;
}

export function ImprovementCard({
  improvement,
  paint,
  partner,
  targetHex,
  isAddDisabled,
  onOpen,
  onAdd,
}: ImprovementCardProps): ReactElement {
  const effects = listPaintEffects([paint, partner]);
  const caution = getEffectCaution(effects);
  return (
    <Card className="gap-2 p-3">
      <Touchable
        label={`${paint.name} with your ${partner.name} reaches ${improvement.matchPct}%`}
        accessibilityHint="Opens the paint’s details"
        onPress={() => onOpen()}
        className="flex-row items-center gap-2.5"
      >
        <MatchSwatch
          targetHex={targetHex}
          mixHex={improvement.predictedHex}
          effects={effects}
          className="h-16 w-16 self-start"
        />
        <View className="flex-1">
          <Text variant="bodyStrong">{paint.name}</Text>
          <Text variant="caption">with your {partner.name}</Text>
          <Text variant="caption" tone="muted">
            {formatSetting(improvement)}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} tone="muted" />
      </Touchable>
      {caution && (
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Badge text="approximate" />
          <Text variant="caption" tone="muted" className="shrink">
            {caution}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row items-baseline gap-1.5">
          <MatchFigure matchPct={improvement.matchPct} />
          <Text variant="caption" tone="muted">
            match
          </Text>
        </View>
        <Button
          size="small"
          variant="secondary"
          icon={Plus}
          title="Add to palette"
          label={`Add ${paint.name} to palette`}
          disabled={isAddDisabled}
          onPress={onAdd}
          className="shrink"
        />
      </View>
    </Card>
  );
}
