import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { formatSetting } from '@/domain/advice/measures';
import { describeColor } from '@/domain/color/describe-color';
import type { PaintEffect } from '@/domain/paint-effects';
import type { MixSnapshot } from '@/domain/recipe-snapshot';
import { PaintName } from '../shared/paint-name';

interface MixPreviewProps {
  mix: MixSnapshot;
  effects: readonly PaintEffect[];
}

export function MixPreview({ mix, effects }: MixPreviewProps): ReactElement {
  return (
    <Card className="flex-row gap-2.5 p-3">
      <MatchSwatch
        targetHex={mix.targetHex}
        mixHex={mix.predictedHex}
        effects={effects}
        label={`${describeColor(mix.predictedHex)}, ${mix.matchPct}% match`}
        className="h-16 w-16"
      />
      <View className="flex-1 justify-center gap-0.5">
        <PaintName name={mix.paintAName} hex={mix.paintAHex} />
        <PaintName name={mix.paintBName} hex={mix.paintBHex} />
        <Text variant="caption" tone="muted">
          {formatSetting(mix)} · {mix.matchPct}%&nbsp;match
        </Text>
      </View>
    </Card>
  );
}
