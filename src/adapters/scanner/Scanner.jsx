import { focusManager } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { useQrOutput } from './useQrOutput';

/** The back camera. It calls `onScan(text)` for every frame that shows a QR code. */
export function Scanner({ isActive, isTorchOn, onScan, onError, style }) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const output = useQrOutput({
    onDetect(texts) {
      const text = texts.find(Boolean);
      // Frames still arrive while the camera stops.
      if (text && isActive) {
        onScan(text);
      }
    },
    onError,
  });
  // Setting any torch mode fails on a camera that is stopped or has no torch.
  const canSetTorch = isActive && isRunning && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      // Unlike `device`, a position makes the camera report to `onError` if the phone has none.
      device="back"
      isActive={isActive && isInForeground}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      style={style}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
