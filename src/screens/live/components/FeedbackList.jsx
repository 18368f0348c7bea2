import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  CardList,
  Icon,
  QueryView,
  Row,
  Tag,
  TextListSkeleton,
} from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { useNow } from '../../../hooks/useNow';
import { useSessions } from '../../../hooks/useProgramme';
import { colors } from '../../../theme';
import { combineQueries } from '../../../utils/combineQueries';
import { joinDetails } from '../../../utils/text';
import { isInProgress } from '../../../utils/time';
import { SessionStatusTags } from '../../agenda/components/SessionStatusTags';

function joinFeedback(sessions, feedbackList) {
  const feedbackById = new Map(
    feedbackList.map(feedback => [feedback.sessionId, feedback]),
  );
  return sessions
    .filter(session => feedbackById.has(session.id))
    .map(session => ({ ...session, ...feedbackById.get(session.id) }));
}

/** The sessions of `feedbackQuery` with their counts. `selectItems` filters and orders them. */
export function FeedbackList({
  feedbackQuery,
  selectItems = items => items,
  emptyState,
  onOpen,
}) {
  const now = useNow();
  const query = combineQueries(useSessions(), feedbackQuery);
  return (
    <QueryView query={query} skeleton={<TextListSkeleton />} isPadded>
      {([sessions, feedbackList]) => (
        <CardList
          data={selectItems(joinFeedback(sessions, feedbackList))}
          onRefresh={feedbackQuery.refetch}
          renderItem={({ item }) => (
            <FeedbackCard
              item={item}
              now={now}
              onPress={() => onOpen(item.id)}
            />
          )}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryView>
  );
}

function FeedbackCard({ item, now, onPress }) {
  const { t } = useTranslation();
  const eventTime = useEventTime();
  const { ratingCount, averageStars, openQuestionCount } = item;
  return (
    <Card onPress={onPress}>
      <Row isSpread wraps>
        <AppText variant="secondary">
          {joinDetails(eventTime.formatInterval(item), item.room)}
        </AppText>
        <SessionStatusTags session={item} isLive={isInProgress(item, now)} />
      </Row>
      <Row isSpread>
        <AppText variant="cardTitle" numberOfLines={3}>
          {item.title}
        </AppText>
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Row isSpread wraps>
        <Row gap="xs">
          <Icon
            name={ratingCount ? 'star' : 'star-outline'}
            size={16}
            color={ratingCount ? colors.star : colors.secondary}
          />
          {ratingCount > 0 && (
            <AppText variant="control">{`${averageStars.toFixed(1)} ·`}</AppText>
          )}
          <AppText variant="secondary">
            {t('live.feedback.ratingCount', { count: ratingCount })}
          </AppText>
        </Row>
        {openQuestionCount > 0 && (
          <Tag
            label={t('live.questions.openCount', { count: openQuestionCount })}
          />
        )}
      </Row>
    </Card>
  );
}
