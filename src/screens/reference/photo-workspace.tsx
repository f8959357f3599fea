import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { PhotoView } from '@/components/photo-view/photo-view';
import { usePhotoController } from '@/components/photo-view/use-photo-controller';
import type { SampledPhoto } from '@/domain/photo/corrected-samples';
import type { Raster } from '@/domain/photo/raster';
import { SAMPLE_AREA_SIZE } from '@/domain/photo/sample-color';
import { useActiveMixIndex } from '@/hooks/use-mix-index';

import { useKeepAwakeWhileFocused } from '../shared/use-keep-awake-while-focused';
import { LiveMix } from './live-mix';
import { PhotoTools } from './photo-tools';
import { SampleList } from './sample-list';
import { useSampling } from './use-sampling';
import { useViewMode } from './use-view-mode';
import { ViewOptions } from './view-options';

interface PhotoWorkspaceProps {
  photo: SampledPhoto;
  raster: Raster;
}

/** The photo stays in position while its views, tools and samples scroll below it. */
export function PhotoWorkspace({ photo, raster }: PhotoWorkspaceProps): ReactElement {
  useKeepAwakeWhileFocused();
  const { index: activeIndex } = useActiveMixIndex();
  const index = activeIndex && activeIndex.paints.length >= 2 ? activeIndex : null;
  const viewMode = useViewMode(index);
  const sampling = useSampling(photo, raster);
  const controller = usePhotoController(raster, sampling);
  const { gains, markers, selectedMarkerId } = sampling;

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
      <ScrollView contentContainerClassName="gap-3 pb-5 pt-3">
        <View className="gap-2 px-5">
          <ViewOptions viewMode={viewMode} photo={photo} raster={raster} />
          <PhotoTools
            sampling={sampling}
            controller={controller}
            hasWhitePoint={photo.whitePoint !== null}
          />
        </View>
        <SampleList
          photo={photo}
          index={index}
          valueStepCount={viewMode.kind === 'values' ? viewMode.stepCount : null}
          selectedId={selectedMarkerId}
          onSelect={toggleSample}
          onRemove={sampling.removeSample}
        />
      </ScrollView>
      {!sampling.isChoosingWhite && (
        <LiveMix focus={controller.focus} raster={raster} gains={gains} index={index} />
      )}
    </View>
  );
}
