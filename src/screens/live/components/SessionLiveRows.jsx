import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { useSessionPolls } from '../../../hooks/usePolls';
import { useQuestionCount } from '../../../hooks/useQuestions';
import { isPollOpen } from '../../../utils/polls';

function formatPollCount(t, polls) {
  const count = polls.filter(isPollOpen).length;
  return count
    ? t('live.polls.openCount', { count })
    : t('live.polls.closedCount', { count: polls.length });
}

/** Links to the Q&A and the polls of `session`. */
export function SessionLiveRows({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionId = session.id;
  const count = useQuestionCount(sessionId);
  const { data: polls } = useSessionPolls(sessionId);
  return (
    <ListGroup>
      <ListRow
        icon="chatbubble-ellipses-outline"
        label={t('live.questions.title')}
        value={
          count === undefined ? undefined : t('live.questions.count', { count })
        }
        onPress={() => navigation.navigate('Questions', { sessionId })}
      />
      <ListRow
        icon="stats-chart-outline"
        label={t('live.polls.title')}
        value={polls && formatPollCount(t, polls)}
        onPress={() => navigation.navigate('SessionPolls', { sessionId })}
      />
    </ListGroup>
  );
}
