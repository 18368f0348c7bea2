import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 60;

const KINDS = {
  success: { icon: 'checkmark', tone: tones.green },
  info: { icon: 'notifications', tone: tones.blue },
  warning: { icon: 'warning', tone: tones.pending },
  error: { icon: 'alert', tone: tones.danger },
};

export function Toast({ toast, onHide }) {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingTime = toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(onHide, Math.max(MIN_DURATION_MS, readingTime));
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <View role="alert" style={[styles.toast, { top: insets.top + spacing.xs }]}>
      <IconTile {...KINDS[toast.kind]} size={32} isRound />
      <AppText variant="control">{toast.message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
