import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import type { Raster } from '@/domain/photo/raster';
import { useTemporaryPhoto } from '@/hooks/use-photo-picking';

import { navigateBack } from '../routes';
import { PickPhotoFooter } from '../shared/pick-photo-footer';
import { MeasureStep, type SwatchTarget } from './measure-step';
import { SwatchGuide } from './swatch-guide';

/** The guide, then the measurement. The photo is held in memory and never stored. */
export function SwatchFlow(target: SwatchTarget): ReactElement {
  const picking = useTemporaryPhoto();
  const [raster, setRaster] = useState<Raster | null>(null);
  const [pickCount, setPickCount] = useState(0);

  /** A cancelled or failed pick keeps the current photo and its markers. */
  async function pickPhoto(): Promise<void> {
    const pickedRaster = await picking.pickPhoto();
    if (!pickedRaster) return;
    setRaster(pickedRaster);
    setPickCount((count) => count + 1);
  }

  if (raster) {
    return (
      <MeasureStep
        key={pickCount}
        {...target}
        raster={raster}
        picking={picking}
        onPickPhoto={pickPhoto}
      />
    );
  }
  return (
    <Screen
      title={target.title}
      subtitle={target.paint?.name}
      onBack={navigateBack}
      footer={<PickPhotoFooter picking={picking} onPress={pickPhoto} />}
    >
      <SwatchGuide paint={target.paint} />
    </Screen>
  );
}
