import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ScrollScreen } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { spacing } from '../../../theme';
import { showFieldErrors } from '../../../utils/forms';

/**
 * Keys the server's `fields` ("meetingPoints.0") by the form's field names. An error on
 * a name outside `values` is dropped: react-hook-form would never clear it.
 */
function pickFormErrors(fields = {}, values) {
  return Object.fromEntries(
    Object.entries(fields)
      .map(([path, messages]) => [path.split('.')[0], messages])
      .filter(([name]) => name in values),
  );
}

/** A screen for the fields of `form`. Its button validates them and awaits `onSave(values)`. */
export function EditorScreen({ form, saveLabel, onSave, ...screenProps }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();

  async function saveValues(values) {
    try {
      await onSave(values);
    } catch (error) {
      showFieldErrors(form, { fields: pickFormErrors(error.fields, values) });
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
