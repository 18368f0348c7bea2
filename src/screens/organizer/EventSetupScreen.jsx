import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, TabHeader } from '../../components';
import { useAuth } from '../../contexts/AuthContext';
import { useCurrentUser } from '../../hooks/useAccount';
import { useSaveEvent } from '../../hooks/useOrganizer';
import { buildEventBody, getEventValues } from '../../utils/eventForm';
import { EditorScreen } from './components/EditorScreen';
import { EventFields } from './components/EventFields';
import { useMarkFirstRun } from './components/FirstRunRedirect';
import { SetupProgress } from './components/SetupProgress';

/** The first set-up step, which creates the event. */
export function EventSetupScreen() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const { email } = useCurrentUser();
  const saveEvent = useSaveEvent();
  const form = useForm({ defaultValues: getEventValues(null, email) });
  useMarkFirstRun();

  return (
    <EditorScreen
      header={<TabHeader title={t('organizer.setup.title')} />}
      form={form}
      saveLabel={t('organizer.setup.continue')}
      onSave={values => saveEvent.mutateAsync(buildEventBody(values))}
    >
      <SetupProgress step="event" />
      <EventFields form={form} />
      <Button variant="text" label={t('common.signOut')} onPress={signOut} />
    </EditorScreen>
  );
}
