import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  ScrollScreen,
  SectionHeader,
} from '../../components';
import { useOpenPolls, usePoll } from '../../hooks/usePolls';
import { PollBanner } from './components/ActivePollBanner';
import { PollCard } from './components/PollCard';
import { PollSkeleton } from './components/PollSkeleton';
import { SessionScreenHeader } from './components/SessionScreenHeader';

export function PollScreen({ navigation, route }) {
  const { pollId } = route.params;
  const { t } = useTranslation();
  const pollQuery = usePoll(pollId);
  const { data: openPolls = [] } = useOpenPolls();
  const otherPolls = openPolls.filter(poll => poll.id !== pollId);
  const sessionId = pollQuery.data?.sessionId;

  return (
    <ScrollScreen
      header={
        <SessionScreenHeader
          title={t('live.polls.singleTitle')}
          sessionId={sessionId}
        />
      }
      onRefresh={pollQuery.refetch}
    >
      <QueryView query={pollQuery} skeleton={<PollSkeleton />}>
        {poll =>
          poll ? (
            <PollCard key={poll.id} poll={poll} />
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title={t('live.polls.removedTitle')}
              body={t('live.polls.removedBody')}
              action={{
                label: t('common.done'),
                onPress: () => navigation.goBack(),
              }}
            />
          )
        }
      </QueryView>
      {Boolean(sessionId) && (
        <ListGroup>
          <ListRow
            icon="chatbubble-ellipses-outline"
            label={t('live.questions.placeholder')}
            onPress={() => navigation.navigate('Questions', { sessionId })}
          />
        </ListGroup>
      )}
      {otherPolls.length > 0 && (
        <SectionHeader title={t('live.polls.otherPolls')} />
      )}
      {otherPolls.map(poll => (
        <PollBanner
          key={poll.id}
          poll={poll}
          onPress={() => navigation.setParams({ pollId: poll.id })}
        />
      ))}
    </ScrollScreen>
  );
}
