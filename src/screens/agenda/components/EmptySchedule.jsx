import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

export function EmptySchedule({ day, onBrowse }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="star-outline"
      title={t('agenda.empty.scheduleTitle')}
      body={t('agenda.empty.scheduleBody')}
      action={{
        label: t('agenda.empty.browseDay', { day }),
        onPress: onBrowse,
      }}
    />
  );
}
