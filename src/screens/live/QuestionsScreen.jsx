import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  Column,
  EmptyState,
  QueryView,
  Screen,
} from '../../components';
import { useCurrentUser } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useSessionPolls } from '../../hooks/usePolls';
import { useSession } from '../../hooks/useProgramme';
import { useQuestions, useSetUpvote } from '../../hooks/useQuestions';
import { combineQueries } from '../../utils/combineQueries';
import { isPollOpen } from '../../utils/polls';
import { acceptsFeedback, canModerateSession } from '../../utils/questions';
import { PollCard } from './components/PollCard';
import { QuestionCard } from './components/QuestionCard';
import { QuestionComposer } from './components/QuestionComposer';
import { SessionScreenHeader } from './components/SessionScreenHeader';

export function QuestionsScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const user = useCurrentUser();
  const { data: session } = useSession(sessionId);
  const questionsQuery = useQuestions(sessionId);
  const pollsQuery = useSessionPolls(sessionId);
  const setUpvote = useSetUpvote(sessionId);
  const canModerate = Boolean(session) && canModerateSession(user, session);
  const canAsk = !session || acceptsFeedback(session);

  return (
    <Screen
      header={
        <SessionScreenHeader
          title={t('live.questions.title')}
          sessionId={sessionId}
        />
      }
      footer={canAsk && <QuestionComposer sessionId={sessionId} />}
    >
      <QueryView query={questionsQuery} isPadded>
        {questions => (
          <CardList
            data={questions}
            onRefresh={combineQueries(questionsQuery, pollsQuery).refetch}
            renderItem={({ item }) => (
              <QuestionCard
                question={item}
                now={now}
                canModerate={canModerate}
                onUpvote={setUpvote.mutate}
              />
            )}
            ListHeaderComponent={
              pollsQuery.data?.length ? (
                <CurrentPolls
                  polls={pollsQuery.data}
                  onSeeAll={() =>
                    navigation.navigate('SessionPolls', { sessionId })
                  }
                />
              ) : undefined
            }
            ListEmptyComponent={
              <EmptyState
                icon="chatbubble-ellipses-outline"
                title={t('live.questions.emptyTitle')}
                body={
                  canModerate
                    ? t('live.questions.emptyModeratorBody')
                    : t('live.questions.emptyBody')
                }
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** The open `polls` or, without any, the latest closed one. */
function CurrentPolls({ polls, onSeeAll }) {
  const { t } = useTranslation();
  const currentPolls = polls.filter(
    (poll, index) => index === 0 || isPollOpen(poll),
  );
  return (
    <Column gap="md">
      {currentPolls.map(poll => (
        <PollCard key={poll.id} poll={poll} />
      ))}
      {polls.length > currentPolls.length && (
        <Button
          variant="text"
          isCompact
          label={t('live.polls.seeAll', { count: polls.length })}
          onPress={onSeeAll}
        />
      )}
    </Column>
  );
}
