import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  QueryView,
  ScrollScreen,
} from '../../../components';
import { useExhibitor } from '../../../hooks/useExpo';

/** Renders the screen `children(exhibitor)`, or a screen named `title` that says why it cannot. */
export function ExhibitorQueryView({ exhibitorId, title, skeleton, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useExhibitor(exhibitorId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <ScrollScreen header={<Header title={title} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="storefront-outline"
            title={t('expo.detail.gone')}
            action={{
              label: t('common.goBack'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
