import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { toPermission } from '../permission';
import { PhoneCamera } from './PhoneCamera';
import { recogniseText } from './recognition';
import type { Scanner } from './Scanner';

export const phoneScanner: Scanner = {
  permission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  Camera: PhoneCamera,

  async readSavedPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    // The picker hands over a copy in the app's cache, not the user's own file.
    const copy = assets?.[0]?.uri;
    if (!copy) return null;
    try {
      return await recogniseText(copy);
    } finally {
      new File(copy).delete();
    }
  },
};
