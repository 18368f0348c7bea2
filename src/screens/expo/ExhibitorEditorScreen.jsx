import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '../../components';
import { useClientId } from '../../hooks/useClientId';
import { useSaveExhibitor } from '../../hooks/useExpo';
import { ExhibitorForm } from './components/ExhibitorForm';
import { ExhibitorQueryView } from './components/ExhibitorQueryView';

/** Edits `params.exhibitorId`, or adds an exhibitor without it. */
export function ExhibitorEditorScreen({ route }) {
  const { t } = useTranslation();
  const clientId = useClientId();
  const exhibitorId = route.params?.exhibitorId ?? clientId;
  const isNew = exhibitorId === clientId;
  const save = useSaveExhibitor(exhibitorId, isNew);
  const title = t(isNew ? 'expo.organizer.add' : 'expo.organizer.edit');

  function renderForm(exhibitor) {
    return (
      <ExhibitorForm
        title={title}
        exhibitorId={exhibitorId}
        exhibitor={exhibitor}
        mutation={save}
        isOrganizer
      />
    );
  }

  return isNew ? (
    renderForm()
  ) : (
    <ExhibitorQueryView
      exhibitorId={exhibitorId}
      title={title}
      skeleton={<FormSkeleton />}
    >
      {renderForm}
    </ExhibitorQueryView>
  );
}
