import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  RefusableQueryView,
  ScrollScreen,
} from '../../../components';

/** The screen for a `query` whose item is not available: loading, failed, refused, or null. */
export function ItemQueryScreen({ header, query, skeleton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={header}>
      <RefusableQueryView
        refusalTitle={t('organizer.missing.refusalTitle')}
        query={query}
        skeleton={skeleton}
      >
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('organizer.missing.title')}
            body={t('organizer.missing.body')}
            action={{
              label: t('common.goBack'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </RefusableQueryView>
    </ScrollScreen>
  );
}
