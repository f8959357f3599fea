import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  deletePhoto,
  listPhotos,
  loadPhotoRaster,
  setWhitePoint,
  type WhitePointUpdate,
} from '@/data/photos';
import {
  addSamples,
  deleteSample,
  moveSample,
  restoreSample,
  type DeletedSample,
  type SampleAddition,
  type SampleMove,
} from '@/data/samples';
import type { CorrectedSample, SampledPhoto } from '@/domain/photo/corrected-samples';
import type { Raster } from '@/domain/photo/raster';

import { EMPTY_LIST_OPTIONS } from './empty-list-options';
import { QUERY_KEYS } from './query-keys';
import { shareRecordsById } from './share-records-by-id';
import { useLibraryMutation, type LibraryMutation } from './use-library-mutation';
import { useLibrary } from './use-services';

export interface SampleSource {
  photo: SampledPhoto;
  sample: CorrectedSample;
}

function usePhotosQuery<Data>(
  select?: (photos: SampledPhoto[]) => Data,
  { isNeeded = true } = {},
): UseQueryResult<Data> {
  const library = useLibrary();
  return useQuery({
    queryKey: QUERY_KEYS.photos,
    queryFn: () => listPhotos(library),
    structuralSharing: shareRecordsById,
    select,
    ...(isNeeded ? {} : EMPTY_LIST_OPTIONS),
  });
}

/** Newest first. Each sample's `hex` is corrected by its photo's white point. */
export function usePhotos(): UseQueryResult<SampledPhoto[]> {
  return usePhotosQuery();
}

/** `data` is null if no photo has `id`. */
export function usePhoto(id: string | undefined): UseQueryResult<SampledPhoto | null> {
  return usePhotosQuery((photos) => photos.find((photo) => photo.id === id) ?? null);
}

/** `data` is null if no sample has `sampleId`. */
export function useSampleSource(
  sampleId: string | null | undefined,
): UseQueryResult<SampleSource | null> {
  function findSource(photos: SampledPhoto[]): SampleSource | null {
    for (const photo of photos) {
      const sample = photo.samples.find(({ id }) => id === sampleId);
      if (sample) return { photo, sample };
    }
    return null;
  }
  return usePhotosQuery(findSource, { isNeeded: Boolean(sampleId) });
}

/** `data` is null if the file is missing. The URI is looked up anew each time a view needs it. */
export function usePhotoUri(fileUri: string): UseQueryResult<string | null> {
  const { photoStore } = useLibrary().services;
  return useQuery({
    queryKey: [...QUERY_KEYS.photoUri, fileUri],
    queryFn: () => photoStore.getDisplayUri(fileUri),
    gcTime: 0,
  });
}

/** Decodes the photo at full size, and frees the pixels once no mounted component uses them. */
export function usePhotoRaster(fileUri: string): UseQueryResult<Raster> {
  const library = useLibrary();
  return useQuery({
    queryKey: [...QUERY_KEYS.photoRaster, fileUri],
    queryFn: () => loadPhotoRaster(library, fileUri),
    structuralSharing: false,
    gcTime: 0,
  });
}

export function useDeletePhoto(): LibraryMutation<string> {
  const { photos, recipes, settings } = QUERY_KEYS;
  return useLibraryMutation(deletePhoto, [photos, recipes, settings]);
}

export function useSetWhitePoint(): LibraryMutation<WhitePointUpdate> {
  return useLibraryMutation(setWhitePoint, [QUERY_KEYS.photos]);
}

export function useAddSamples(): LibraryMutation<SampleAddition, string[]> {
  return useLibraryMutation(addSamples, [QUERY_KEYS.photos]);
}

export function useMoveSample(): LibraryMutation<SampleMove> {
  return useLibraryMutation(moveSample, [QUERY_KEYS.photos]);
}

export function useDeleteSample(): LibraryMutation<string, DeletedSample | null> {
  return useLibraryMutation(deleteSample, [QUERY_KEYS.photos, QUERY_KEYS.recipes]);
}

export function useRestoreSample(): LibraryMutation<DeletedSample> {
  return useLibraryMutation(restoreSample, [QUERY_KEYS.photos, QUERY_KEYS.recipes]);
}
