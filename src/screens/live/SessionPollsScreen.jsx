import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, ScrollScreen } from '../../components';
import { useSessionPolls } from '../../hooks/usePolls';
import { PollCard } from './components/PollCard';
import { PollSkeleton } from './components/PollSkeleton';
import { SessionScreenHeader } from './components/SessionScreenHeader';

export function SessionPollsScreen({ route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const pollsQuery = useSessionPolls(sessionId);
  return (
    <ScrollScreen
      header={
        <SessionScreenHeader
          title={t('live.polls.title')}
          sessionId={sessionId}
        />
      }
      onRefresh={pollsQuery.refetch}
    >
      <QueryView query={pollsQuery} skeleton={<PollSkeleton />}>
        {polls =>
          polls.length ? (
            polls.map(poll => <PollCard key={poll.id} poll={poll} />)
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title={t('live.polls.emptyTitle')}
              body={t('live.polls.emptyBody')}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
