import { router } from 'expo-router';
import Pipette from 'lucide-react-native/icons/pipette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { PaperCard } from '@/components/card';
import { ColorPicker } from '@/components/color-picker/color-picker';
import { LargeWash } from '@/components/swatch/large-wash';
import { Text } from '@/components/text';
import { describeColor } from '@/domain/color/describe-color';
import { predictWashes } from '@/domain/mixing/predict-washes';
import { listPaintEffects } from '@/domain/paint-effects';
import { parsePigmentCodes } from '@/domain/pigment-codes';
import { useMeasuredHex } from '@/hooks/use-measured-hex';
import { useMixingModel } from '@/hooks/use-settings';
import { getMatchPaintHref } from '../../routes';
import { GRADED_WATERS } from '../../shared/paint-swatch';
import type { PaintFormValues } from './form-values';

interface ColorFieldsProps {
  values: PaintFormValues;
  onChangeHex: (hex: string) => void;
}

/** The live wash, the color picker and the way to measure the color from a photo. */
export function ColorFields({ values, onChangeHex }: ColorFieldsProps): ReactElement {
  const model = useMixingModel();
  useMeasuredHex(onChangeHex);
  const draftPaint = { ...values, pigments: parsePigmentCodes(values.pigments).codes };

  return (
    <View className="gap-2">
      <Text variant="labelStrong">Colour at full strength</Text>
      <PaperCard className="p-2">
        <LargeWash
          hexes={predictWashes(draftPaint, GRADED_WATERS, model)}
          effects={listPaintEffects([draftPaint])}
          label={`A graded wash of ${describeColor(values.hex)}`}
          className="h-24"
        />
      </PaperCard>
      <ColorPicker label="Paint colour" hex={values.hex} onChange={onChangeHex} />
      <Button
        variant="secondary"
        size="small"
        icon={Pipette}
        title="Measure from a swatch photo"
        onPress={() => router.navigate(getMatchPaintHref({}))}
      />
    </View>
  );
}
