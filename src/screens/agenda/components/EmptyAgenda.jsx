import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { EmptySchedule } from './EmptySchedule';

export function EmptyAgenda({ day, isMineOnly, isFiltered, onClear }) {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('agenda.empty.filteredTitle')}
        body={t('agenda.empty.filteredBody')}
        action={{ label: t('agenda.empty.clearFilters'), onPress: onClear }}
      />
    );
  }
  if (isMineOnly) {
    return <EmptySchedule day={day} onBrowse={onClear} />;
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('agenda.empty.programmeTitle')}
      body={t('agenda.empty.programmeBody')}
    />
  );
}
