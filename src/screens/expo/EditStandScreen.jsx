import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '../../components';
import { useCurrentUser } from '../../hooks/useAccount';
import { useUpdateOwnStand } from '../../hooks/useExpo';
import { ExhibitorForm } from './components/ExhibitorForm';
import { ExhibitorQueryView } from './components/ExhibitorQueryView';

export function EditStandScreen() {
  const { t } = useTranslation();
  const { exhibitorId } = useCurrentUser();
  const update = useUpdateOwnStand();
  const title = t('expo.form.editStand');
  return (
    <ExhibitorQueryView
      exhibitorId={exhibitorId}
      title={title}
      skeleton={<FormSkeleton />}
    >
      {exhibitor => (
        <ExhibitorForm title={title} exhibitor={exhibitor} mutation={update} />
      )}
    </ExhibitorQueryView>
  );
}
