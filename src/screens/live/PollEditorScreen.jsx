import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Header, ScrollScreen } from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAllPolls, useDeletePoll, useSavePoll } from '../../hooks/usePolls';
import { getRequestLimit } from '../../services/apiLimits';
import { PollOptionFields, PollSessionField } from './components/PollFields';

const NEW_POLL = {
  question: '',
  sessionId: null,
  options: [{ label: '' }, { label: '' }],
};

function getFormValues({ question, sessionId, options }) {
  return {
    question,
    sessionId,
    options: options.map(({ label }) => ({ label })),
  };
}

/** Edits poll `pollId` of the organizer's loaded list, or creates a draft without it. */
export function PollEditorScreen({ navigation, route }) {
  const pollId = route.params?.pollId;
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const poll = useAllPolls().data?.find(({ id }) => id === pollId);
  const savePoll = useSavePoll(pollId);
  const deletePoll = useDeletePoll();
  const form = useForm({ defaultValues: getFormValues(poll ?? NEW_POLL) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function finishEditing(message) {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  const submitPoll = form.handleSubmit(values =>
    savePoll.mutate(values, {
      onSuccess: () => finishEditing(t('live.editor.saved')),
    }),
  );

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('live.editor.deleteTitle'),
      body: t('live.editor.deleteBody'),
      confirmLabel: t('live.editor.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePoll.mutate(pollId, {
        onSuccess: () => finishEditing(t('live.editor.deleted')),
      });
    }
  }

  return (
    <ScrollScreen
      header={
        <Header
          title={pollId ? t('live.editor.editPoll') : t('live.editor.newPoll')}
        />
      }
      footer={
        <Button
          label={pollId ? t('common.save') : t('live.editor.saveDraft')}
          isBusy={savePoll.isPending}
          onPress={submitPoll}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="question"
        label={t('live.editor.question')}
        maxLength={getRequestLimit('PollInput', 'question')}
        isRequired
        multiline
      />
      <PollSessionField control={form.control} />
      <PollOptionFields
        control={form.control}
        isFrozen={poll?.results?.voteCount > 0}
      />
      {Boolean(pollId) && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('live.editor.delete')}
          isBusy={deletePoll.isPending}
          onPress={confirmDeletion}
        />
      )}
    </ScrollScreen>
  );
}
