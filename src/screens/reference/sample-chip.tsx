import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { describeColor } from '@/domain/color/describe-color';
import { listPaintEffects } from '@/domain/paint-effects';
import type { CorrectedSample } from '@/domain/photo/corrected-samples';
import type { TonalValue } from '@/domain/photo/values';

import { useOpenTab } from '../shared/use-open-tab';
import type { BestMix } from './best-mix';

/** Paper is light in both themes, so its outline does not follow the theme. */
const PAPER_OUTLINE_COLOR = '#0000001A';

interface SampleChipProps {
  sample: CorrectedSample;
  mix: BestMix | null;
  /** Shown in place of the match, in the Values view. */
  tonalValue: TonalValue | null;
  isSelected: boolean;
  onPress: () => void;
  onRemove: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

type SwatchProps = Pick<SampleChipProps, 'sample' | 'mix' | 'tonalValue'>;

function SampleSwatch({ sample, mix, tonalValue }: SwatchProps): ReactElement {
  if (mix && !mix.prefersBarePaper && !tonalValue) {
    const effects = listPaintEffects(mix.paints);
    return (
      <MatchSwatch
        targetHex={sample.hex}
        mixHex={mix.predictedHex}
        effects={effects}
        className="h-16"
      />
    );
  }
  return (
    <View className="h-16 rounded-swatch bg-paper p-[5px]">
      <View
        className="flex-1 flex-row overflow-hidden rounded-lg border"
        style={{ borderColor: PAPER_OUTLINE_COLOR }}
      >
        <View className="flex-1" style={{ backgroundColor: sample.hex }} />
        {tonalValue && <View className="flex-1" style={{ backgroundColor: tonalValue.grayHex }} />}
      </View>
    </View>
  );
}

function describeSample({ mix, tonalValue }: SwatchProps): string | null {
  if (tonalValue) return `${tonalValue.stepName ?? 'Value'} ${tonalValue.value.toFixed(1)}`;
  if (mix?.prefersBarePaper) return 'Bare paper';
  return mix && `${mix.matchPct}% match`;
}

export function SampleChip(props: SampleChipProps): ReactElement {
  const { sample, isSelected, onPress, onRemove, onLayout } = props;
  const openTab = useOpenTab();
  const name = `sample ${sample.number}`;
  const detail = describeSample(props);

  return (
    <View
      onLayout={onLayout}
      className={`min-w-[111px] gap-1.5 rounded-card border bg-card p-1.5 ${isSelected ? 'border-ink' : 'border-border'}`}
    >
      <Touchable
        label={[`Sample ${sample.number}`, describeColor(sample.hex), detail]
          .filter(Boolean)
          .join(', ')}
        role="checkbox"
        aria-checked={isSelected}
        onPress={onPress}
      >
        <SampleSwatch {...props} />
        <View className="px-1 pt-1">
          <Text variant="caption" tone="muted" tabular>
            {sample.number} · {sample.hex}
          </Text>
          {detail && (
            <Text variant="captionMedium" tabular>
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
      <Button
        size="small"
        variant="secondary"
        title="Mix this"
        label={`Mix this, ${name}`}
        onPress={() => openTab('mix', { target: sample.hex.slice(1), sampleId: sample.id })}
      />
      <Touchable
        label={`Remove ${name}`}
        onPress={onRemove}
        className="absolute -right-1.5 -top-1.5 h-11 w-11 items-end p-0.5"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full border border-border bg-card">
          <Icon icon={X} size={14} />
        </View>
      </Touchable>
    </View>
  );
}
