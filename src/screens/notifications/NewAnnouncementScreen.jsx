import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipGroup,
  FieldFrame,
  FormSkeleton,
  FormSwitchRow,
  FormTextField,
  Header,
  ListGroup,
  QueryView,
  ScrollScreen,
} from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import {
  useAnnouncementAudiences,
  useSendAnnouncement,
} from '../../hooks/useAnnouncements';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getRequestLimit } from '../../services/apiLimits';
import { showFieldErrors } from '../../utils/forms';
import { createUuid } from '../../utils/uuid';

const EMPTY_DRAFT = { role: null, title: '', body: '', sendEmail: false };

export function NewAnnouncementScreen({ navigation }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const audiencesQuery = useAnnouncementAudiences();
  const sendAnnouncement = useSendAnnouncement();
  const [id] = useState(createUuid);
  const form = useForm({ defaultValues: EMPTY_DRAFT });
  const { control } = form;
  const { field: roleField } = useController({ control, name: 'role' });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const count = audiencesQuery.data?.find(
    ({ role }) => role === roleField.value,
  )?.recipientCount;

  const submitDraft = form.handleSubmit(async draft => {
    const isConfirmed = await requestConfirmation({
      title: t('notifications.compose.confirmTitle', { count }),
      body: t(
        draft.sendEmail
          ? 'notifications.compose.confirmBodyWithEmail'
          : 'notifications.compose.confirmBody',
      ),
      confirmLabel: t('common.send'),
    });
    if (!isConfirmed) {
      return;
    }
    sendAnnouncement.mutate(
      { id, ...draft },
      {
        onSuccess() {
          showToast(t('notifications.compose.sent'));
          allowLeaving();
          navigation.goBack();
        },
        onError: error => showFieldErrors(form, error),
      },
    );
  });

  return (
    <ScrollScreen
      header={<Header title={t('notifications.announcements.new')} />}
      footer={
        count !== undefined && (
          <Button
            icon="send"
            label={t('notifications.compose.send', { count })}
            disabled={count === 0}
            isBusy={sendAnnouncement.isPending}
            onPress={submitDraft}
          />
        )
      }
    >
      <QueryView
        query={audiencesQuery}
        skeleton={<FormSkeleton fieldCount={3} />}
      >
        {audiences => (
          <>
            <FieldFrame label={t('notifications.compose.audience')}>
              <ChipGroup role="radiogroup">
                {audiences.map(({ role }) => (
                  <Chip
                    key={role ?? 'all'}
                    role="radio"
                    label={t(`notifications.audiences.${role ?? 'all'}`)}
                    isSelected={role === roleField.value}
                    onPress={() => roleField.onChange(role)}
                  />
                ))}
              </ChipGroup>
            </FieldFrame>
            <MessageFields control={control} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function MessageFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('notifications.compose.title')}
        placeholder={t('notifications.compose.titlePlaceholder')}
        maxLength={getRequestLimit('AnnouncementDraft', 'title')}
        isRequired
      />
      <FormTextField
        control={control}
        name="body"
        label={t('notifications.compose.body')}
        maxLength={getRequestLimit('AnnouncementDraft', 'body')}
        isRequired
        multiline
      />
      <ListGroup>
        <FormSwitchRow
          control={control}
          name="sendEmail"
          icon="mail-outline"
          label={t('notifications.compose.sendEmail')}
          hint={t('notifications.compose.sendEmailHint')}
        />
      </ListGroup>
    </>
  );
}
