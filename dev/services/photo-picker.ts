import type { PhotoPicker, PickedPhoto } from '@/services/photo-picker';

/** Set this local storage key to "denied" to preview a refused photo permission. */
const PERMISSION_KEY = 'photoPermission';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** An image element reads the header on load and decodes only when it is drawn. */
function describeFile(file: File): Promise<PickedPhoto> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () =>
      resolve({
        uri: image.src,
        width: image.naturalWidth,
        height: image.naturalHeight,
        byteCount: file.size,
      });
    image.src = URL.createObjectURL(file);
  });
}

export function createPreviewPhotoPicker(): PhotoPicker {
  const getPermission = async (): Promise<boolean> =>
    localStorage.getItem(PERMISSION_KEY) !== 'denied';

  return {
    getPermission,
    requestPermission: getPermission,
    openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
    async pickPhoto() {
      const file = await chooseFile();
      return file && describeFile(file);
    },
    discardPhoto: async (uri) => URL.revokeObjectURL(uri),
  };
}
