import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSkeleton, Header, Notice } from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useClientId } from '../../hooks/useClientId';
import { useConfirmedSave } from '../../hooks/useConfirmedSave';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEvent } from '../../hooks/useEvent';
import { useDeleteSession, useSaveSession } from '../../hooks/useOrganizer';
import { useSession, useSessions } from '../../hooks/useProgramme';
import { tones } from '../../theme';
import { pickChangedFields } from '../../utils/pickChangedFields';
import {
  buildSessionBody,
  findSessionClashes,
  getSessionValues,
} from '../../utils/sessionForm';
import { EditorScreen } from './components/EditorScreen';
import { ItemQueryScreen } from './components/ItemQueryScreen';
import { RosterRow, SessionActions } from './components/SessionActions';
import { SessionFields } from './components/SessionFields';

/** Edits the session `sessionId`, or creates one on `day`. */
export function SessionEditorScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, day } = route.params ?? {};
  const query = useSession(sessionId);
  const header = (
    <Header
      title={t(`organizer.session.${sessionId ? 'editTitle' : 'newTitle'}`)}
    />
  );
  return sessionId && !query.data ? (
    <ItemQueryScreen
      header={header}
      query={query}
      skeleton={<FormSkeleton />}
    />
  ) : (
    <SessionEditor
      key={sessionId}
      header={header}
      session={query.data}
      day={day}
    />
  );
}

function SessionEditor({ header, session, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const event = useEvent();
  const sessions = useSessions().data ?? [];
  const clientId = useClientId();
  const sessionId = session?.id ?? clientId;
  const status = session?.status;
  const form = useForm({
    defaultValues: getSessionValues(event, session, day),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const deleteSession = useDeleteSession();
  const saveSession = useConfirmedSave(useSaveSession(sessionId, !session), {
    conflictCode: 'seats_would_overlap',
    flagName: 'releaseOverlappingSeats',
    buildDialog: ({ names }) => ({
      title: t('organizer.session.overlapTitle', { count: names.length }),
      body: t('organizer.session.overlapBody', { names: names.join('\n') }),
      confirmLabel: t('organizer.session.overlapConfirm', {
        count: names.length,
      }),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }),
  });

  function leaveWithToast(message, kind) {
    showToast(message, kind);
    allowLeaving();
    navigation.goBack();
  }

  async function saveValues(values) {
    const body = buildSessionBody(event, values);
    const initialBody = session
      ? buildSessionBody(event, form.formState.defaultValues)
      : {};
    if (!(await saveSession(pickChangedFields(initialBody, body)))) {
      return;
    }
    // The form's clash notices may be scrolled out of view.
    if (
      findSessionClashes(sessions, { ...body, id: sessionId, status }).length >
      0
    ) {
      leaveWithToast(t('organizer.session.savedWithClash'), 'warning');
    } else {
      leaveWithToast(t('organizer.session.saved'));
    }
  }

  const removeSession = () =>
    deleteSession.mutate(session.id, {
      onSuccess: () => leaveWithToast(t('organizer.session.deleted')),
    });

  return (
    <EditorScreen header={header} form={form} onSave={saveValues}>
      {status === 'cancelled' && (
        <Notice
          tone={tones.danger}
          icon="close-circle-outline"
          message={t('organizer.session.isCancelled')}
        />
      )}
      {session?.type === 'workshop' && status === 'scheduled' && (
        <RosterRow session={session} />
      )}
      <SessionFields form={form} sessionId={sessionId} status={status} />
      {session && <SessionActions session={session} onDelete={removeSession} />}
    </EditorScreen>
  );
}
