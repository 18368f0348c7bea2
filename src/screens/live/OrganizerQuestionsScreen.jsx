import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  CardList,
  Divider,
  EmptyState,
  Header,
  PersonRow,
  QueryView,
  Screen,
  SegmentedControl,
} from '../../components';
import { useEventTime } from '../../hooks/useEvent';
import { useSession } from '../../hooks/useProgramme';
import { useQuestionsForReview } from '../../hooks/useQuestions';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/text';
import { ModerationActions } from './components/ModerationActions';

const ICONS_BY_FILTER = {
  hidden: 'eye-off-outline',
  anonymous: 'glasses-outline',
};

export function OrganizerQuestionsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('hidden');
  const questionsQuery = useQuestionsForReview(filter === 'hidden');
  const options = Object.keys(ICONS_BY_FILTER).map(value => ({
    value,
    label: t(`live.review.${value}.label`),
  }));

  return (
    <Screen
      header={<Header title={t('live.review.title')} />}
      toolbar={
        <SegmentedControl
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryView query={questionsQuery} isPadded>
        {questions => (
          <CardList
            key={filter}
            data={questions}
            onRefresh={questionsQuery.refetch}
            renderItem={({ item }) => <ReviewCard question={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={ICONS_BY_FILTER[filter]}
                title={t(`live.review.${filter}.emptyTitle`)}
                body={t(`live.review.${filter}.emptyBody`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ReviewCard({ question }) {
  const { t } = useTranslation();
  const eventTime = useEventTime();
  const { data: session } = useSession(question.sessionId);
  return (
    <Card>
      <PersonRow
        person={{ name: question.authorName ?? t('live.review.deletedAuthor') }}
        subtitle={joinDetails(
          question.anonymous && t('live.review.askedAnonymously'),
          eventTime.format(question.createdAt, 'ddd HH:mm'),
        )}
        avatarSize={40}
      />
      <AppText color={colors.text}>{question.text}</AppText>
      <AppText variant="secondary" numberOfLines={1}>
        {session?.title}
      </AppText>
      <Divider />
      <ModerationActions key={question.id} question={question} />
    </Card>
  );
}
