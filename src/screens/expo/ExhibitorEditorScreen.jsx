import { useTranslation } from 'react-i18next';

import { useSaveExhibitor } from '../../hooks/useExpo';
import { ExhibitorForm } from './components/ExhibitorForm';
import { ExhibitorQueryView } from './components/ExhibitorQueryView';

/** Edits `params.exhibitorId`, or adds an exhibitor without it. */
export function ExhibitorEditorScreen({ route }) {
  const { t } = useTranslation();
  const exhibitorId = route.params?.exhibitorId;
  const save = useSaveExhibitor(exhibitorId);
  const title = t(exhibitorId ? 'expo.organizer.edit' : 'expo.organizer.add');

  function renderForm(exhibitor) {
    return (
      <ExhibitorForm
        title={title}
        exhibitor={exhibitor}
        mutation={save}
        isOrganizer
      />
    );
  }

  return exhibitorId ? (
    <ExhibitorQueryView exhibitorId={exhibitorId} title={title}>
      {renderForm}
    </ExhibitorQueryView>
  ) : (
    renderForm()
  );
}
