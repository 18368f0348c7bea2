import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  CardList,
  Column,
  DetailSkeleton,
  QueryView,
  Screen,
  SectionHeader,
} from '../../components';
import { useRatingSummary } from '../../hooks/useRatings';
import { RatingSummary } from './components/RatingSummary';
import { SessionLiveRows } from './components/SessionLiveRows';
import { SessionScreenHeader } from './components/SessionScreenHeader';
import { Stars } from './components/Stars';

/** A session's ratings, comments, questions and polls, for its speakers and for organizers. */
export function SessionFeedbackScreen({ route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const summaryQuery = useRatingSummary(sessionId);
  return (
    <Screen
      header={
        <SessionScreenHeader
          title={t('live.feedback.title')}
          sessionId={sessionId}
        />
      }
    >
      <QueryView query={summaryQuery} skeleton={<DetailSkeleton />} isPadded>
        {summary => (
          <CardList
            data={summary.comments}
            keyExtractor={(_item, index) => String(index)}
            onRefresh={summaryQuery.refetch}
            ListHeaderComponent={
              <Column gap="md">
                <RatingSummary summary={summary} />
                <SessionLiveRows session={{ id: sessionId }} />
                {summary.comments.length > 0 && (
                  <SectionHeader
                    title={t('live.feedback.comments')}
                    detail={t('live.feedback.commentsDetail')}
                  />
                )}
              </Column>
            }
            renderItem={({ item }) => (
              <Card>
                <Stars value={item.stars} size={15} />
                <AppText>{item.comment}</AppText>
              </Card>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
