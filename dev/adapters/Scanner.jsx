import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

// A camera reports a code once per frame while the code is in view.
const REPORTS_PER_SCAN = 3;
const activeListeners = new Set();

/** Shows `text` to the camera. Returns false if no scanner is active. */
export function scanCode(text) {
  const isScannerActive = activeListeners.size > 0;
  for (let index = 0; index < REPORTS_PER_SCAN; index += 1) {
    activeListeners.forEach(listener => listener(text));
  }
  return isScannerActive;
}

export function Scanner({ isActive, isTorchOn, onScan, style }) {
  const reportScan = useEffectEvent(onScan);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const listener = text => reportScan(text);
    activeListeners.add(listener);
    return () => activeListeners.delete(listener);
  }, [isActive]);

  return <View style={[isTorchOn ? styles.lit : styles.unlit, style]} />;
}

const styles = StyleSheet.create({
  unlit: {
    backgroundColor: '#0B1220',
    backgroundImage: 'radial-gradient(circle at 50% 42%, #334155, #0B1220 75%)',
  },
  lit: {
    backgroundColor: '#1E293B',
    backgroundImage: 'radial-gradient(circle at 50% 42%, #64748B, #1E293B 75%)',
  },
});
