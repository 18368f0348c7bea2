import { useTranslation } from 'react-i18next';

import { SearchField } from '../../../components';
import { getRequestLimit } from '../../../services/apiLimits';

export function ParticipantSearchField(props) {
  const { t } = useTranslation();
  return (
    <SearchField
      placeholder={t('organizer.participants.search')}
      maxLength={getRequestLimit('ParticipantUpdate', 'name')}
      {...props}
    />
  );
}
