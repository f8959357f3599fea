import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { importPhoto } from '@/data/import-photo';
import { pickPhoto } from '@/data/pick-photo';
import { PhotoImportError, type PhotoImportFailure } from '@/domain/photo/photo-import';
import type { Raster } from '@/domain/photo/raster';

import { QUERY_KEYS } from './query-keys';
import { useLibraryMutation } from './use-library-mutation';
import { useServices } from './use-services';

export interface PhotoPicking<Result> {
  /** Opens the photo library. Resolves to null after a cancel or a failure, and never rejects. */
  pickPhoto(): Promise<Result | null>;
  /** True from the painter's choice until the photo is ready. */
  isConverting: boolean;
  failure: PhotoImportFailure | null;
  clearFailure(): void;
  openSettings(): void;
}

function usePhotoPicking<Result>(
  runPick: (onPicked: () => void) => Promise<Result | null>,
): PhotoPicking<Result> {
  const { photoPicker } = useServices();
  const [isConverting, setIsConverting] = useState(false);
  const [failure, setFailure] = useState<PhotoImportFailure | null>(null);
  const isRunningRef = useRef(false);
  const clearFailure = useCallback(() => setFailure(null), []);

  useEffect(() => {
    if (failure !== 'permissionDenied') return;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await photoPicker.getPermission())) clearFailure();
    });
    return () => subscription.remove();
  }, [failure, photoPicker, clearFailure]);

  async function startPick(): Promise<Result | null> {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    clearFailure();
    try {
      return await runPick(() => setIsConverting(true));
    } catch (error) {
      // Anything else is the picker failing to copy the file, such as a photo only in the cloud.
      setFailure(error instanceof PhotoImportError ? error.failure : 'unreadable');
      return null;
    } finally {
      isRunningRef.current = false;
      setIsConverting(false);
    }
  }

  const openSettings = (): void => void photoPicker.openSettings();
  return { pickPhoto: startPick, isConverting, failure, clearFailure, openSettings };
}

/** Picks a reference photo and stores it. The result is its id. */
export function usePhotoImport(): PhotoPicking<string> {
  const { mutateAsync } = useLibraryMutation(importPhoto, [QUERY_KEYS.photos, QUERY_KEYS.settings]);
  return usePhotoPicking(mutateAsync);
}

/** Picks a photo for one measurement and stores nothing. The result is its pixels. */
export function useTemporaryPhoto(): PhotoPicking<Raster> {
  const services = useServices();
  return usePhotoPicking((onPicked) => pickPhoto(services, onPicked));
}
