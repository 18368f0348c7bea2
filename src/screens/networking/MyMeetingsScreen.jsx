import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyState,
  Header,
  QueryView,
  Screen,
  SectionHeader,
} from '../../components';
import { useDayPlan } from '../../hooks/useDayPlan';
import { useMeetings } from '../../hooks/useMeetings';
import { useNow } from '../../hooks/useNow';
import { groupMeetings } from '../../utils/meetings';
import { MeetingCard } from './components/MeetingCard';

const getRowType = row => (row.meeting ? 'meeting' : 'heading');

/** Flattens the groups into a heading row followed by a row per meeting. */
function buildRows(allMeetings, now) {
  return groupMeetings(allMeetings, now).flatMap(({ group, meetings }) => [
    { id: group, group, count: meetings.length },
    ...meetings.map(meeting => ({ id: meeting.id, group, meeting })),
  ]);
}

export function MyMeetingsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMeetings();
  const plan = useDayPlan();
  const now = useNow();

  function renderRow({ item: { id, group, count, meeting } }) {
    return meeting ? (
      // Keyed, so that a recycled row does not inherit another meeting's busy state.
      <MeetingCard key={id} meeting={meeting} group={group} plan={plan} />
    ) : (
      <SectionHeader
        title={t(`networking.meetings.groups.${group}`)}
        detail={String(count)}
      />
    );
  }

  function openNetworking() {
    navigation.popTo('Tabs', { screen: 'Networking' });
  }

  return (
    <Screen header={<Header title={t('networking.meetings.title')} />}>
      <QueryView query={query} isPadded>
        {meetings => (
          <CardList
            data={buildRows(meetings, now)}
            renderItem={renderRow}
            getItemType={getRowType}
            onRefresh={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="calendar-outline"
                title={t('networking.meetings.empty')}
                body={t('networking.meetings.emptyBody')}
                action={{
                  label: t('networking.meetings.findPeople'),
                  onPress: openNetworking,
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
