import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, SectionHeader } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { hasEnded } from '../../../utils/time';
import { PlanItemCard } from '../../agenda/components/PlanItemCard';

const ITEM_COUNT = 3;

/** The next items of today's `plan`, or of the coming day's outside the event's hours. */
export function UpNext({ plan, highlight, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventTime = useEventTime();
  const isAhead = ['before', 'between'].includes(highlight.phase);
  const liveSessionId = highlight.phase === 'now' && highlight.session.id;
  const items = plan
    .filter(item => !hasEnded(item, now) && item.id !== liveSessionId)
    .filter(
      item => isAhead || eventTime.getDay(item.start) === eventTime.getDay(now),
    )
    .slice(0, ITEM_COUNT);

  return (
    <>
      <SectionHeader
        title={t('home.upNext')}
        action={{
          label: t('agenda.mySchedule'),
          onPress: () => navigation.navigate('MySchedule'),
        }}
      />
      {items.map(item => (
        <PlanItemCard
          key={item.id}
          item={item}
          plan={plan}
          now={now}
          showsDay={isAhead}
        />
      ))}
      {items.length === 0 && (
        <EmptyState
          icon="star-outline"
          title={t(
            plan.length > 0
              ? 'home.nothingLeftTitle'
              : 'agenda.empty.scheduleTitle',
          )}
          action={{
            label: t('home.browse'),
            onPress: () => navigation.navigate('Agenda'),
          }}
        />
      )}
    </>
  );
}
