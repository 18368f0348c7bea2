import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Row,
  ScrollScreen,
  StatTile,
} from '../../../components';
import { tones } from '../../../theme';

const TILE_ROWS = [
  ['add', 'update'],
  ['skip', 'unchanged'],
];

export function ResultStep({ header, job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <EmptyState
        icon="checkmark-circle"
        tone={tones.green}
        title={t('imports.complete')}
        body={t(`imports.${job.kind}.completeBody`)}
      />
      {TILE_ROWS.map(actions => (
        <Row key={actions[0]}>
          {actions.map(action => (
            <StatTile
              key={action}
              label={t(`imports.results.${action}`)}
              value={job.counts[action].toLocaleString('en')}
            />
          ))}
        </Row>
      ))}
    </ScrollScreen>
  );
}
