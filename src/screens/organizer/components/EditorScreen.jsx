import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ScrollScreen } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { spacing } from '../../../theme';
import { showFieldErrors } from '../../../utils/forms';

/**
 * A screen for the fields of `form`. Its button validates them and awaits `onSave(values)`,
 * unless `isSaveDisabled`.
 */
export function EditorScreen({
  form,
  saveLabel,
  isSaveDisabled,
  onSave,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { showError } = useFeedback();

  async function saveValues(values) {
    try {
      await onSave(values);
    } catch (error) {
      showFieldErrors(form, error);
      showError(error);
    }
  }

  // The invalid field may be scrolled out of view.
  const reportInvalid = () => showError({ code: 'invalid_input' });

  return (
    <ScrollScreen
      contentStyle={styles.content}
      offlineMessage={t('common.offline')}
      footer={
        <Button
          label={saveLabel ?? t('common.save')}
          disabled={isSaveDisabled}
          isBusy={form.formState.isSubmitting}
          onPress={form.handleSubmit(saveValues, reportInvalid)}
        />
      }
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
});
