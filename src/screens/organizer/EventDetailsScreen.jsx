import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useConfirmedSave } from '../../hooks/useConfirmedSave';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEvent } from '../../hooks/useEvent';
import { useSaveEvent } from '../../hooks/useOrganizer';
import { buildEventBody, getEventValues } from '../../utils/eventForm';
import { EditorScreen } from './components/EditorScreen';
import { EventFields } from './components/EventFields';

export function EventDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const form = useForm({ defaultValues: getEventValues(useEvent()) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const saveEvent = useConfirmedSave(useSaveEvent(), {
    conflictCode: 'plans_would_move',
    flagName: 'movePlans',
    buildDialog: ({ sessionCount, meetingCount }) => ({
      title: t('organizer.event.moveTitle'),
      body: t('organizer.event.moveBody', {
        sessions: t('organizer.overview.sessions', { count: sessionCount }),
        meetings: t('organizer.event.meetings', { count: meetingCount }),
      }),
      confirmLabel: t('organizer.event.moveConfirm'),
      cancelLabel: t('common.keepEditing'),
    }),
  });

  async function saveValues(values) {
    if (await saveEvent(buildEventBody(values))) {
      showToast(t('organizer.event.saved'));
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <EditorScreen
      header={<Header title={t('organizer.overview.rows.OrganizerEvent')} />}
      form={form}
      onSave={saveValues}
    >
      <EventFields form={form} />
    </EditorScreen>
  );
}
