import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PhotoControls } from '@/components/photo-view/photo-controls';
import { PhotoView } from '@/components/photo-view/photo-view';
import { usePhotoController } from '@/components/photo-view/use-photo-controller';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Paint } from '@/domain/paint';
import { SWATCH_AREA_SIZE } from '@/domain/photo/measure-swatch';
import type { Raster } from '@/domain/photo/raster';
import type { PhotoPicking } from '@/hooks/use-photo-picking';

import { navigateBack } from '../routes';
import { PhotoFailureNotice } from '../shared/photo-failure-notice';
import { useSave } from '../shared/use-save';
import { SwatchComparison } from './swatch-comparison';
import { PROBLEM_TEXTS, STEP_TEXTS } from './swatch-texts';
import { useSwatchPoints } from './use-swatch-points';

export interface SwatchTarget {
  title: string;
  /** The paint being matched, or null for one that is still in its form. */
  paint: Paint | null;
  acceptTitle: string;
  /** Leaves the screen, or rejects if `hex` could not be saved. */
  onAccept: (hex: string) => Promise<void>;
}

interface MeasureStepProps extends SwatchTarget {
  raster: Raster;
  picking: PhotoPicking<Raster>;
  onPickPhoto: () => void;
}

export function MeasureStep({
  title,
  paint,
  acceptTitle,
  onAccept,
  raster,
  picking,
  onPickPhoto,
}: MeasureStepProps): ReactElement {
  const points = useSwatchPoints(raster);
  const controller = usePhotoController(raster, points);
  const { step, problem, measurement, markers, selectedMarkerId } = points;
  const stepText = STEP_TEXTS[step];
  const { save, isSaving, saveError } = useSave();

  useEffect(() => AccessibilityInfo.announceForAccessibility(stepText.title), [stepText]);

  async function acceptMeasurement(): Promise<void> {
    if (measurement) await save(() => onAccept(measurement.correctedHex));
  }

  return (
    <Screen
      title={title}
      subtitle={paint?.name}
      onBack={navigateBack}
      scrolls={false}
      footer={
        <>
          {saveError && <Notice isError message={saveError} />}
          <PhotoFailureNotice picking={picking} />
          <Button
            title={acceptTitle}
            disabled={!measurement}
            busy={isSaving}
            onPress={acceptMeasurement}
          />
        </>
      }
    >
      <PhotoView
        label="Photo of your swatch"
        raster={raster}
        gains={points.gains}
        areaSize={SWATCH_AREA_SIZE}
        markers={markers}
        selectedMarkerId={selectedMarkerId}
        controller={controller}
      />
      <ScrollView contentContainerClassName="gap-3 px-5 py-4">
        <View className="gap-0.5">
          <Text variant="caption" tone="muted" tabular>
            Step {stepText.number} of 3
          </Text>
          <Text role="heading" variant="heading">
            {stepText.title}
          </Text>
          {!problem && (
            <Text variant="note" tone="muted">
              {stepText.message}
            </Text>
          )}
        </View>
        {problem && <Notice isError {...PROBLEM_TEXTS[problem]} />}
        {measurement && <SwatchComparison paint={paint} measurement={measurement} />}
        {measurement && paint && !paint.isCustom && (
          <Text variant="caption" tone="muted">
            Your own copy takes this paint’s place in the palette. The Catalogue stays as it is.
          </Text>
        )}
        <Button
          size="small"
          variant="secondary"
          icon={ImagePlus}
          title="Use another photo"
          busy={picking.isConverting}
          onPress={onPickPhoto}
        />
        <PhotoControls
          controller={controller}
          selectedMarker={markers.find(({ id }) => id === selectedMarkerId)}
        />
      </ScrollView>
    </Screen>
  );
}
