import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Row,
  Screen,
} from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAllPolls, useSetPollStatus } from '../../hooks/usePolls';
import { useSession } from '../../hooks/useProgramme';
import { PollLayout } from './components/PollCard';
import { PollSkeleton } from './components/PollSkeleton';

const NEXT_STATUS = { draft: 'open', open: 'closed' };

export function OrganizerPollsScreen({ navigation }) {
  const { t } = useTranslation();
  const pollsQuery = useAllPolls();
  const newPollAction = {
    label: t('live.editor.newPoll'),
    onPress: () => navigation.navigate('PollEditor'),
  };

  return (
    <Screen
      header={
        <Header
          title={t('live.polls.title')}
          action={<IconButton icon="add" {...newPollAction} />}
        />
      }
    >
      <QueryView query={pollsQuery} skeleton={<PollSkeleton />} isPadded>
        {polls => (
          <CardList
            data={polls}
            onRefresh={pollsQuery.refetch}
            renderItem={({ item }) => (
              <ManagedPoll
                key={item.id}
                poll={item}
                onEdit={() =>
                  navigation.navigate('PollEditor', { pollId: item.id })
                }
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="stats-chart-outline"
                title={t('live.polls.emptyTitle')}
                body={t('live.editor.emptyBody')}
                action={newPollAction}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ManagedPoll({ poll, onEdit }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const { data: session } = useSession(poll.sessionId);
  const setStatus = useSetPollStatus(poll.id);
  const nextStatus = NEXT_STATUS[poll.status];
  const { question } = poll;
  const getActionText = name =>
    t(`live.editor.${poll.status}.${name}`, { question });

  async function advanceStatus() {
    const isConfirmed = await requestConfirmation({
      title: getActionText('title'),
      body: getActionText('body'),
      confirmLabel: getActionText('action'),
    });
    if (isConfirmed) {
      setStatus.mutate(nextStatus, {
        onSuccess: () => showToast(getActionText('done')),
      });
    }
  }

  return (
    <PollLayout
      poll={poll}
      caption={poll.sessionId ? session?.title : t('live.polls.wholeEvent')}
    >
      <Row>
        <Button
          variant="secondary"
          isCompact
          fills
          label={t('live.editor.edit')}
          aria-label={t('live.editor.editLabel', { question })}
          onPress={onEdit}
        />
        {Boolean(nextStatus) && (
          <Button
            isCompact
            fills
            label={getActionText('action')}
            aria-label={getActionText('actionLabel')}
            isBusy={setStatus.isPending}
            onPress={advanceStatus}
          />
        )}
      </Row>
    </PollLayout>
  );
}
