import { useTranslation } from 'react-i18next';

import {
  DetailSkeleton,
  QueryView,
  ScrollScreen,
  TabHeader,
} from '../../components';

/** Shows the state of `query` while the account and the event are not yet cached. */
export function StartupScreen({ query }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<TabHeader title={t('common.appName')} />}
      offlineMessage={t('common.offline')}
    >
      <QueryView query={query} skeleton={<DetailSkeleton heroHeight={210} />}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}
