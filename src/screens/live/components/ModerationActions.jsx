import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useSetQuestionStatus } from '../../../hooks/useQuestions';
import { spacing } from '../../../theme';

const ACTIONS_BY_STATUS = {
  open: {
    name: 'markAnswered',
    icon: 'checkmark-circle-outline',
    nextStatus: 'answered',
  },
  answered: { name: 'reopen', icon: 'refresh-outline', nextStatus: 'open' },
  hidden: { name: 'restore', icon: 'eye-outline', nextStatus: 'open' },
};

/** The buttons with which a speaker or organizer changes the status of `question`. */
export function ModerationActions({ question }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { mutate, isPending, variables } = useSetQuestionStatus();
  const { id, sessionId, status } = question;
  const { name, icon, nextStatus } = ACTIONS_BY_STATUS[status];
  const isHiding = isPending && variables.status === 'hidden';

  async function hideQuestion() {
    const isConfirmed = await requestConfirmation({
      title: t('live.questions.hideTitle'),
      body: t('live.questions.hideBody'),
      confirmLabel: t('live.questions.hide'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate({ id, sessionId, status: 'hidden' });
    }
  }

  return (
    <Row isSpread wraps style={styles.actions}>
      <Button
        variant="text"
        isCompact
        icon={icon}
        label={t(`live.questions.${name}`)}
        isBusy={isPending && !isHiding}
        onPress={() => mutate({ id, sessionId, status: nextStatus })}
      />
      {status !== 'hidden' && (
        <Button
          variant="dangerText"
          isCompact
          icon="eye-off-outline"
          label={t('live.questions.hide')}
          isBusy={isHiding}
          onPress={hideQuestion}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
