import { useMemo, useState } from 'react';

import type { PhotoMarker } from '@/components/photo-view/use-photo-controller';
import { useShowToast } from '@/components/toast';
import { describeColor } from '@/domain/color/describe-color';
import type { Rgb } from '@/domain/color/srgb';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { MAX_SAMPLE_COUNT, type WhitePoint } from '@/domain/photo';
import type { SampledPhoto } from '@/domain/photo/corrected-samples';
import type { PhotoPoint, Raster } from '@/domain/photo/raster';
import { sampleHex, sampleLinearRgb } from '@/domain/photo/sample-color';
import { suggestSamplePoints } from '@/domain/photo/suggest-sample-points';
import {
  findWhitePointProblem,
  getPhotoGains,
  type WhitePointProblem,
} from '@/domain/photo/white-correction';
import {
  useAddSamples,
  useDeleteSample,
  useMoveSample,
  useRestoreSample,
  useSetWhitePoint,
} from '@/hooks/use-photos';
import { useShowSaveError } from '../shared/use-show-save-error';

export const WHITE_MARKER_ID = 'white';
const MAX_SUGGESTED_COUNT = 6;

const WHITE_PROBLEM_MESSAGES: Record<WhitePointProblem, string> = {
  tooDark: 'That spot is too dark to be white. Try a lighter one.',
  tooColorful: 'That spot is too colourful to be white. Try another.',
};

export interface Sampling {
  gains: Rgb;
  markers: PhotoMarker[];
  selectedMarkerId: string | null;
  onSelectMarker(markerId: string | null): void;
  /** Places a sample, or the white point while `isChoosingWhite`. */
  onPlace(point: PhotoPoint): void;
  onMoveMarker(markerId: string, point: PhotoPoint): void;
  removeSample(sampleId: string): void;
  suggestColors(): void;
  isChoosingWhite: boolean;
  setIsChoosingWhite(isChoosingWhite: boolean): void;
  removeWhitePoint(): void;
}

function listMarkers({ samples, whitePoint }: SampledPhoto): PhotoMarker[] {
  const sampleMarkers = samples.map(({ id, x, y, hex, number }) => ({
    id,
    x,
    y,
    hex,
    text: String(number),
    label: `Marker ${number}, ${describeColor(hex)}`,
  }));
  if (!whitePoint) return sampleMarkers;
  return [
    ...sampleMarkers,
    { ...whitePoint, id: WHITE_MARKER_ID, hex: PAPER_HEX, text: 'W', label: 'White point' },
  ];
}

/** The painter's edits to a photo's samples and white point. A refusal or failure shows a toast. */
export function useSampling(photo: SampledPhoto, raster: Raster): Sampling {
  const { id: photoId, samples, whitePoint } = photo;
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const { mutate: addSamples, isPending: isAdding } = useAddSamples();
  const { mutate: moveSample } = useMoveSample();
  const { mutate: deleteSample } = useDeleteSample();
  const { mutateAsync: restoreSample } = useRestoreSample();
  const { mutate: setWhitePoint } = useSetWhitePoint();
  const [selectedMarkerId, setSelectedMarkerId] = useState<string | null>(null);
  const [isChoosingWhite, setIsChoosingWhite] = useState(false);
  const gains = useMemo(() => getPhotoGains(whitePoint), [whitePoint]);

  const readPoint = (point: PhotoPoint): WhitePoint => ({
    ...point,
    hex: sampleHex(raster, point),
  });

  function addPoints(points: PhotoPoint[]): void {
    addSamples(
      { photoId, points: points.map(readPoint) },
      { onError: showSaveError, onSuccess: ([firstId]) => setSelectedMarkerId(firstId) },
    );
  }

  function removeSample(sampleId: string): void {
    deleteSample(sampleId, {
      onError: showSaveError,
      onSuccess(deleted) {
        if (!deleted) return;
        // The toast can outlive this component, after which `mutate` calls no `onError`.
        const undoRemoval = (): void => void restoreSample(deleted).catch(showSaveError);
        showToast({ message: 'Sample removed', action: { title: 'Undo', onPress: undoRemoval } });
      },
    });
  }

  function placeWhitePoint(point: PhotoPoint): void {
    const problem = findWhitePointProblem(sampleLinearRgb(raster, point));
    if (problem) return showToast({ message: WHITE_PROBLEM_MESSAGES[problem] });
    setWhitePoint(
      { photoId, whitePoint: readPoint(point) },
      { onError: showSaveError, onSuccess: () => setIsChoosingWhite(false) },
    );
  }

  function suggestColors(): void {
    // A second press would not yet see the first one's samples, and would suggest them again.
    if (isAdding) return;
    // On a full photo, one suggestion goes ahead so that the limit's own message is shown.
    const maxCount = Math.max(1, Math.min(MAX_SUGGESTED_COUNT, MAX_SAMPLE_COUNT - samples.length));
    const points = suggestSamplePoints({ raster, gains, existingSamples: samples, maxCount });
    if (points.length > 0) addPoints(points);
    else showToast({ message: 'The main colours of this photo are already sampled.' });
  }

  return {
    gains,
    markers: isChoosingWhite ? [] : listMarkers(photo),
    selectedMarkerId,
    onSelectMarker: setSelectedMarkerId,
    onPlace: (point) => (isChoosingWhite ? placeWhitePoint(point) : addPoints([point])),
    onMoveMarker(id, point) {
      setSelectedMarkerId(id);
      if (id === WHITE_MARKER_ID) placeWhitePoint(point);
      else moveSample({ id, ...readPoint(point) }, { onError: showSaveError });
    },
    removeSample,
    suggestColors,
    isChoosingWhite,
    setIsChoosingWhite,
    removeWhitePoint: () =>
      setWhitePoint({ photoId, whitePoint: null }, { onError: showSaveError }),
  };
}
