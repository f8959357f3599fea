import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { MixIndex } from '@/domain/mixing/mix-index';
import type { CorrectedSample } from '@/domain/photo/corrected-samples';

import { getEditorHref } from '../routes';
import { SuggestionCard } from '../shared/suggestion-card';
import { findBestMixWithPaints } from './best-mix';

interface SampleMixProps {
  sample: CorrectedSample;
  index: MixIndex | null;
}

/** The selected sample's best mix, which opens in the editor. Renders nothing without a mix. */
export function SampleMix({ sample, index }: SampleMixProps): ReactElement | null {
  const mix = findBestMixWithPaints(index, sample.hex);
  if (!mix) return null;
  if (mix.prefersBarePaper) {
    return (
      <Notice
        title={`Leave the paper bare for sample ${sample.number}`}
        message="Unpainted paper is a closer match than any of your mixes."
      />
    );
  }
  const { paintAId, paintBId, ratioA, water, paints } = mix;
  const editorParams = {
    paintAId,
    paintBId,
    ratioA,
    water,
    targetHex: sample.hex,
    sampleId: sample.id,
  };

  return (
    <View className="gap-1.5 pb-1">
      <Text role="heading" variant="bodyStrong">
        Best mix for sample {sample.number}
      </Text>
      <SuggestionCard
        suggestion={mix}
        paintA={paints[0]}
        paintB={paints[1]}
        targetHex={sample.hex}
        onPress={() => router.push(getEditorHref(editorParams))}
      />
    </View>
  );
}
