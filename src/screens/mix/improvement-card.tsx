import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getBriefEffectCaution } from '@/domain/advice/cautions';
import { formatSetting } from '@/domain/advice/measures';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { ApproximateCaution } from '../shared/approximate-caution';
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
  const caution = getBriefEffectCaution(effects);
  return (
    <Card className="flex-row items-center gap-2 p-2">
      <Touchable
        label={`${paint.name} with your ${partner.name} reaches ${improvement.matchPct}%${caution === null ? '' : `, approximate. ${caution}`}`}
        accessibilityHint="Opens the paint’s details"
        onPress={() => onOpen()}
        className="flex-1 flex-row items-center gap-2.5"
      >
        <MatchSwatch
          targetHex={targetHex}
          mixHex={improvement.predictedHex}
          effects={effects}
          className="h-[80px] w-[72px]"
        />
        <View className="flex-1 gap-0.5">
          <Text variant="labelStrong">{paint.name}</Text>
          <Text variant="caption">with your {partner.name}</Text>
          <View className="-my-0.5 flex-row flex-wrap items-baseline justify-between gap-x-1.5">
            <Text variant="caption" tone="muted" className="shrink">
              {formatSetting(improvement)}
            </Text>
            <MatchFigure matchPct={improvement.matchPct} />
          </View>
          {caution !== null && <ApproximateCaution caution={caution} />}
        </View>
      </Touchable>
      <IconButton
        outlined
        icon={Plus}
        label={`Add ${paint.name} to palette`}
        disabled={isAddDisabled}
        onPress={onAdd}
      />
    </Card>
  );
}
