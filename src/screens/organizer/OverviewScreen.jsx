import { useTranslation } from 'react-i18next';

import {
  Header,
  ListGroup,
  ListRow,
  Notice,
  Row,
  ScrollScreen,
  StatTile,
  Tag,
} from '../../components';
import { useOverview } from '../../hooks/useOrganizer';
import { isConnectionError } from '../../services/apiError';
import { tones } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { SetupCard } from './components/SetupCard';

const STAT_NAMES = ['registeredCount', 'signedInCount', 'meetingCount'];

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: counts, error, refetch } = useOverview();

  const formatCount = (name, format = 'count') =>
    counts && t(`organizer.overview.${format}`, { count: counts[name] });
  const renderRow = (routeName, icon, rowProps) => (
    <ListRow
      icon={icon}
      label={t(`organizer.overview.rows.${routeName}`)}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );

  return (
    <ScrollScreen
      header={<Header title={t('organizer.overview.title')} />}
      onRefresh={refetch}
    >
      {counts && <SetupCard counts={counts} />}
      <Row>
        {STAT_NAMES.map(name => (
          <StatTile
            key={name}
            label={t(`organizer.overview.${name}`)}
            value={formatCount(name) ?? '–'}
          />
        ))}
      </Row>
      {error && !isConnectionError(error) && (
        <Notice
          tone={tones.danger}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      <ListGroup title={t('organizer.overview.duringEvent')}>
        {renderRow('Moderation', 'shield-checkmark-outline', {
          tag: counts?.openReportCount > 0 && (
            <Tag
              tone={tones.danger}
              label={formatCount('openReportCount', 'toReview')}
            />
          ),
        })}
        {renderRow('Announcements', 'megaphone-outline')}
        {renderRow('OrganizerPolls', 'stats-chart-outline', {
          value: formatCount('openPollCount', 'openPolls'),
        })}
        {renderRow('OrganizerParticipants', 'id-card-outline')}
      </ListGroup>
      <ListGroup title={t('organizer.overview.setUp')}>
        {renderRow('OrganizerProgramme', 'calendar-outline', {
          value: formatCount('sessionCount', 'sessions'),
        })}
        {renderRow('OrganizerExhibitors', 'storefront-outline', {
          value: formatCount('exhibitorCount'),
        })}
        {renderRow('OrganizerCategories', 'pricetags-outline', {
          value: formatCount('categoryCount'),
          hint: counts?.categoryCount === 0 && t('organizer.categories.needed'),
        })}
        {renderRow('OrganizerEvent', 'settings-outline')}
      </ListGroup>
      <ListGroup title={t('organizer.overview.feedback')}>
        {renderRow('OrganizerQuestions', 'help-circle-outline')}
        {renderRow('OrganizerRatings', 'star-outline')}
      </ListGroup>
      <ListGroup title={t('organizer.overview.fromFile')}>
        {['participants', 'programme'].map(kind => (
          <ListRow
            key={kind}
            icon="cloud-upload-outline"
            label={t(`organizer.import.${kind}`)}
            onPress={() => navigation.navigate('Import', { kind })}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
