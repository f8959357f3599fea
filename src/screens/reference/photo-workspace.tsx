import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Move from 'lucide-react-native/icons/move';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { PhotoControls } from '@/components/photo-view/photo-controls';
import { PhotoView } from '@/components/photo-view/photo-view';
import { usePhotoController } from '@/components/photo-view/use-photo-controller';
import { canMix } from '@/domain/palette';
import type { SampledPhoto } from '@/domain/photo/corrected-samples';
import type { Raster } from '@/domain/photo/raster';
import { SAMPLE_AREA_SIZE } from '@/domain/photo/sample-color';
import { useActiveMixIndex } from '@/hooks/use-mix-index';

import { getFewestPaintsHref } from '../routes';
import { Disclaimer } from '../shared/disclaimer';
import { useKeepAwakeWhileFocused } from '../shared/use-keep-awake-while-focused';
import { LiveMix } from './live-mix';
import { PaletteNotice } from './palette-notice';
import { PhotoTools } from './photo-tools';
import { SampleList } from './sample-list';
import { SampleMix } from './sample-mix';
import { useSampling } from './use-sampling';
import { useViewMode } from './use-view-mode';
import { ViewChooser, ViewOptions } from './view-options';

interface PhotoWorkspaceProps {
  photo: SampledPhoto;
  raster: Raster;
}

/** The photo stays in position while its views, samples and tools scroll below it. */
export function PhotoWorkspace({ photo, raster }: PhotoWorkspaceProps): ReactElement {
  useKeepAwakeWhileFocused();
  const { index: activeIndex } = useActiveMixIndex();
  const index = activeIndex && canMix(activeIndex) ? activeIndex : null;
  const viewMode = useViewMode(index);
  const sampling = useSampling(photo, raster);
  const controller = usePhotoController(raster, sampling);
  const [showsControls, setShowsControls] = useState(false);
  const { gains, markers, selectedMarkerId } = sampling;
  const hasSamples = photo.samples.length > 0;
  const selectedSample = photo.samples.find(({ id }) => id === selectedMarkerId);

  function toggleSample(sampleId: string): void {
    const marker = markers.find(({ id }) => id === sampleId);
    if (marker && sampleId !== selectedMarkerId) controller.selectMarker(marker);
    else sampling.onSelectMarker(null);
  }

  return (
    <View className="flex-1">
      <PhotoView
        label="Photo to sample"
        raster={raster}
        gains={gains}
        filter={viewMode.filter}
        areaSize={SAMPLE_AREA_SIZE}
        markers={markers}
        selectedMarkerId={selectedMarkerId}
        controller={controller}
      />
      <ScrollView contentContainerClassName="pb-5 pt-3">
        <View className="gap-2 px-5 pb-3">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <ViewChooser viewMode={viewMode} />
            </View>
            <IconButton
              outlined
              icon={showsControls ? X : Move}
              label={`${showsControls ? 'Hide' : 'Show'} zoom and move buttons`}
              onPress={() => setShowsControls(!showsControls)}
            />
          </View>
          {showsControls && (
            <PhotoControls
              controller={controller}
              selectedMarker={markers.find(({ id }) => id === selectedMarkerId)}
            />
          )}
          <ViewOptions viewMode={viewMode} photo={photo} raster={raster} index={index} />
        </View>
        <SampleList
          samples={photo.samples}
          index={index}
          valueStepCount={viewMode.kind === 'values' ? viewMode.stepCount : null}
          selectedId={selectedMarkerId}
          onSelect={toggleSample}
          onRemove={sampling.removeSample}
        />
        <View className="gap-2 px-5">
          {viewMode.kind !== 'paints' && hasSamples && <PaletteNotice />}
          {selectedSample && !sampling.isChoosingWhite && (
            <SampleMix sample={selectedSample} index={index} />
          )}
          <PhotoTools sampling={sampling} hasWhitePoint={photo.whitePoint !== null} />
          {hasSamples && (
            <Button
              size="small"
              variant="secondary"
              title="Fewest paints for this photo"
              trailingIcon={ChevronRight}
              onPress={() => router.push(getFewestPaintsHref(photo.id))}
            />
          )}
          {index && hasSamples && <Disclaimer />}
        </View>
      </ScrollView>
      {!sampling.isChoosingWhite && (
        <LiveMix focus={controller.focus} raster={raster} gains={gains} index={index} />
      )}
    </View>
  );
}
