import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoPicker } from '@/services/photo-picker';

export function createNativePhotoPicker(): PhotoPicker {
  return {
    // `granted` is true for limited access on iOS, and always true on Android 13 and later.
    getPermission: async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).granted,
    requestPermission: async () =>
      (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),

    async pickPhoto() {
      // With these options both platforms copy the file and read its header without decoding it.
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        quality: 1,
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      if (result.canceled) return null;
      const [{ uri, width, height }] = result.assets;
      return { uri, width, height, byteCount: new File(uri).size };
    },

    async discardPhoto(uri) {
      new File(uri).delete();
    },
  };
}
