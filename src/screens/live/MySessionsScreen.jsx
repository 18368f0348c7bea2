import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '../../components';
import { useSpeakerFeedback } from '../../hooks/useRatings';
import { FeedbackList } from './components/FeedbackList';

export function MySessionsScreen({ navigation }) {
  const { t } = useTranslation();
  const feedbackQuery = useSpeakerFeedback();
  return (
    <Screen header={<Header title={t('live.feedback.mySessions')} />}>
      <FeedbackList
        feedbackQuery={feedbackQuery}
        onOpen={sessionId =>
          navigation.navigate('SessionFeedback', { sessionId })
        }
        emptyState={
          <EmptyState
            icon="mic-outline"
            title={t('live.feedback.noSessionsTitle')}
            body={t('live.feedback.noSessionsBody')}
            action={{
              label: t('live.feedback.browseAgenda'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Agenda' }),
            }}
          />
        }
      />
    </Screen>
  );
}
