import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Composer,
  FieldError,
  Row,
  SwitchIndicator,
  Touchable,
} from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAskQuestion } from '../../../hooks/useQuestions';
import { getRequestLimit } from '../../../services/apiLimits';
import { MIN_TOUCH_SIZE, spacing, tones } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';
import { createTextRules } from '../../../utils/forms';

const MAX_LENGTH = getRequestLimit('QuestionInput', 'text');

/** The input for a new question. A refused question stays in it. */
export function QuestionComposer({ sessionId }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const askQuestion = useAskQuestion(sessionId);
  const form = useForm({ defaultValues: { text: '', anonymous: false } });
  const { control } = form;
  const { field: anonymous } = useController({ control, name: 'anonymous' });
  const { field: text, fieldState } = useController({
    control,
    name: 'text',
    rules: createTextRules({ isRequired: true, maxLength: MAX_LENGTH }),
  });
  const { length } = [...text.value.trim()];
  useDiscardGuard(length > 0);

  const sendQuestion = form.handleSubmit(values =>
    askQuestion.mutate(values, {
      onSuccess() {
        // Keeps anything that was typed while the request was in flight.
        if (form.getValues('text') === values.text) {
          form.reset({ ...form.getValues(), text: '' });
        }
        showToast(t('live.questions.sent'));
      },
      onError: error =>
        form.setError('text', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <Row isSpread style={styles.options}>
        <Touchable
          role="switch"
          aria-checked={anonymous.value}
          aria-label={t('live.questions.askAnonymously')}
          style={styles.switch}
          onPress={() => anonymous.onChange(!anonymous.value)}
        >
          <SwitchIndicator isOn={anonymous.value} />
          <AppText variant="secondary">
            {t('live.questions.askAnonymously')}
          </AppText>
        </Touchable>
        <AppText
          variant="secondary"
          color={length > MAX_LENGTH && tones.danger.color}
        >
          {`${length}/${MAX_LENGTH}`}
        </AppText>
      </Row>
      {anonymous.value && (
        <AppText variant="caption">{t('live.questions.anonymousHint')}</AppText>
      )}
      <FieldError message={fieldState.error?.message} />
      <Composer
        placeholder={t('live.questions.placeholder')}
        value={text.value}
        isBusy={askQuestion.isPending}
        onChangeText={text.onChange}
        onSend={sendQuestion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  switch: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
