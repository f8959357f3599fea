import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import type { ImageCompressor } from '@/services/image-compressor';

export function createNativeImageCompressor(): ImageCompressor {
  return {
    async assertDecodable(uri) {
      // Android's compressor rejects by itself, and this check would decode at full size there.
      if (Platform.OS === 'android') return;
      // The manipulator calls UIImage(data:), as the compressor does, but rejects when that fails.
      const context = ImageManipulator.manipulate(uri);
      try {
        (await context.renderAsync()).release();
      } finally {
        context.release();
      }
    },

    compress: (uri, options) => Image.compress(uri, options),
  };
}
