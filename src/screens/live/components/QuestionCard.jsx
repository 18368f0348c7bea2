import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Divider, Row, Tag } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { colors, fonts } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { MINUTE_MS, toMilliseconds } from '../../../utils/time';
import { ModerationActions } from './ModerationActions';
import { UpvoteButton } from './UpvoteButton';

const MAX_RELATIVE_MINUTES = 59;

function formatAuthor(t, { isMine, anonymous, authorName }) {
  if (isMine) {
    return anonymous
      ? t('live.questions.youAnonymous')
      : t('live.questions.you');
  }
  if (!authorName) {
    return t('live.questions.anonymous');
  }
  return anonymous
    ? t('live.questions.revealedAuthor', { name: authorName })
    : authorName;
}

function formatAge(t, eventTime, createdAt, now) {
  const count = Math.floor((now - toMilliseconds(createdAt)) / MINUTE_MS);
  if (count > MAX_RELATIVE_MINUTES) {
    return eventTime.format(createdAt, 'ddd HH:mm');
  }
  return count < 1
    ? t('live.questions.justNow')
    : t('live.questions.minutesAgo', { count });
}

export const QuestionCard = memo(function QuestionCardContent({
  question,
  now,
  canModerate,
  onUpvote,
}) {
  const { t } = useTranslation();
  const eventTime = useEventTime();
  return (
    <Card>
      <Row gap="md" style={styles.content}>
        <UpvoteButton
          question={question}
          onPress={() =>
            onUpvote({ id: question.id, hasUpvoted: !question.hasUpvoted })
          }
        />
        <Column fills gap="xs">
          <AppText color={colors.text} style={styles.text}>
            {question.text}
          </AppText>
          <Row isSpread wraps>
            <AppText variant="secondary">
              {joinDetails(
                formatAuthor(t, question),
                formatAge(t, eventTime, question.createdAt, now),
              )}
            </AppText>
            {question.status === 'answered' && (
              <Tag label={t('live.questions.answered')} />
            )}
          </Row>
        </Column>
      </Row>
      {canModerate && (
        <>
          <Divider />
          <ModerationActions key={question.id} question={question} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  text: { fontFamily: fonts.semiBold, lineHeight: 20 },
});
