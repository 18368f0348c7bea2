import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, useBottomInset } from '../../../components';
import { radii, shadows, spacing } from '../../../theme';

/** The bottom padding that keeps a list's last card clear of the button. */
export const SCAN_BUTTON_CLEARANCE = 68;

export function ScanButton({ onPress }) {
  const { t } = useTranslation();
  const bottom = useBottomInset() + spacing.gutter;
  return (
    <Button
      icon="scan"
      label={t('leads.list.scan')}
      style={[styles.button, { bottom }]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    minHeight: 56,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
