import type { ImageCompressor } from '@/services/image-compressor';

async function loadImage(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

/** Stands in for the compressor's "auto" method with base64 PNG output, the only one in use. */
export function createPreviewImageCompressor(): ImageCompressor {
  return {
    createSafeCopy: async () => null,

    async compress(uri, { maxWidth = Infinity, maxHeight = Infinity }) {
      const image = await loadImage(uri);
      const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
      const canvas = document.createElement('canvas');
      canvas.width = Math.max(1, Math.round(image.width * scale));
      canvas.height = Math.max(1, Math.round(image.height * scale));
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser has no 2D canvas context.');
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      image.close();
      return canvas.toDataURL('image/png').split(',')[1];
    },
  };
}
