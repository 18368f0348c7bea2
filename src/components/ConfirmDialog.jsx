import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

/**
 * With `isInModal` it is an overlay, not a second native modal: iOS can leave
 * the outer modal presented when two nested ones are dismissed together.
 */
export function ConfirmDialog({ isInModal, ...dialog }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return isInModal ? (
    <View
      role="dialog"
      aria-modal
      aria-label={dialog.title}
      style={StyleSheet.absoluteFill}
    >
      <DialogContent {...dialog} />
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={dialog.title}
      onRequestClose={() => dialog.answer(false)}
    >
      <DialogContent {...dialog} />
    </Modal>
  );
}

function DialogContent({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  answer,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {Boolean(body) && (
            <AppText variant="bodySmall" isCentered>
              {body}
            </AppText>
          )}
        </ScrollView>
        <Column gap="sm">
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            variant="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        </Column>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    maxHeight: '80%',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.sm },
});
