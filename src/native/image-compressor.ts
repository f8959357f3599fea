import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Image as CompressorImage } from 'react-native-compressor';

import type { ImageCompressor } from '@/services/image-compressor';

/** Resolves to the URI of an upright PNG in the cache directory. */
async function savePng(image: ImageRef): Promise<string> {
  const context = ImageManipulator.manipulate(image);
  try {
    const uprightImage = await context.renderAsync();
    const saving = uprightImage.saveAsync({ format: SaveFormat.PNG });
    return (await saving.finally(() => uprightImage.release())).uri;
  } finally {
    context.release();
  }
}

export function createNativeImageCompressor(): ImageCompressor {
  return {
    async createSafeCopy(uri, maxEdge) {
      // Android's compressor subsamples while it decodes, and rejects an undecodable file.
      if (Platform.OS === 'android') return null;
      // ImageIO decodes straight to the reduced size, on a background thread.
      const image = await Image.loadAsync(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
      try {
        return await savePng(image);
      } finally {
        image.release();
        // `loadAsync` always caches on disk, and the original can hold a location.
        await Image.clearDiskCache();
      }
    },

    compress: (uri, options) => CompressorImage.compress(uri, options),
  };
}
