import { useTranslation } from 'react-i18next';

import { ScrollScreen, TabHeader } from '../../components';

export function HomeScreen() {
  const { t } = useTranslation();
  return <ScrollScreen header={<TabHeader title={t('common.tabs.Home')} />} />;
}
