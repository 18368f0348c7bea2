import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, ScrollScreen } from '../../../components';

/** The screen for a `query` whose item is not available: loading, failed, or null. */
export function ItemQueryScreen({ header, query }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={header}>
      <QueryView query={query}>
        {() => <EmptyState icon="help-outline" title={t('errors.not_found')} />}
      </QueryView>
    </ScrollScreen>
  );
}
