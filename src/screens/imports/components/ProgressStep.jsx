import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  ListGroup,
  ListRow,
  ListSkeleton,
  ScrollScreen,
} from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { useIsOnline } from '../../../hooks/useConnectivity';

export function ProgressStep({ header, job, fileName }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const isOnline = useIsOnline();
  const activity = job?.status === 'importing' ? 'importing' : 'reading';
  return (
    <ScrollScreen header={header} offlineMessage={t('common.offline')}>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          label={fileName}
          hint={t(`imports.${isOnline ? activity : 'waitingForConnection'}`)}
          trailing={<ActivityIndicator color={accent.color} aria-hidden />}
        />
      </ListGroup>
      <ListSkeleton rowCount={4} />
    </ScrollScreen>
  );
}
