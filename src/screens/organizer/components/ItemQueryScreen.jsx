import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, ScrollScreen } from '../../../components';

/** The screen for a `query` whose item is not available: loading, failed, or null. */
export function ItemQueryScreen({ header, query, skeleton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={header} offlineMessage={t('common.offline')}>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('organizer.missing.title')}
            body={t('organizer.missing.body')}
            action={{
              label: t('organizer.missing.action'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
