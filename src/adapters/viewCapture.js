import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { moveIntoFileDirectory } from './files';

export const viewCapture = {
  /**
   * Returns the uri of a PNG of `width` by `height` pixels.
   * The view needs `collapsable={false}`, or it may have no native counterpart.
   */
  async capture(ref, { width, height }) {
    // view-shot takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const temporaryFile = await captureRef(ref, {
      format: 'png',
      width: width / scale,
      height: height / scale,
    });
    return moveIntoFileDirectory(
      temporaryFile,
      `health-summit-${Date.now()}.png`,
    );
  },
};
