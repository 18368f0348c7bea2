import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  ListGroup,
  ListRow,
  ListSkeleton,
  ScrollScreen,
} from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';

export function ProgressStep({ header, job, fileName }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const isImporting = job?.status === 'importing';
  return (
    <ScrollScreen header={header} offlineMessage={t('common.offline')}>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          label={fileName}
          hint={isImporting ? t('imports.importing') : t('imports.reading')}
          trailing={<ActivityIndicator color={accent.color} aria-hidden />}
        />
      </ListGroup>
      <ListSkeleton rowCount={4} />
    </ScrollScreen>
  );
}
