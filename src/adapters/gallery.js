import { CameraRoll } from '@react-native-camera-roll/camera-roll';

export const gallery = {
  /** Requires the "gallery" permission. */
  async saveImage(uri) {
    await CameraRoll.saveAsset(uri, { type: 'photo' });
  },
};
