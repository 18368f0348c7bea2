import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  ListGroup,
  ListRow,
  Row,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useEventTime } from '../../../hooks/useEvent';
import { useNow } from '../../../hooks/useNow';
import { useMyRating } from '../../../hooks/useRatings';
import { isSpeakerOf } from '../../../utils/agenda';
import { canModerateSession } from '../../../utils/questions';
import { hasStarted, toMilliseconds } from '../../../utils/time';
import { RatingDialog } from './RatingDialog';
import { StarInput, Stars } from './Stars';

/** The user's rating of `session` and, for its speakers and organizers, a link to all ratings. */
export function RatingCard({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [initialStars, setInitialStars] = useState(null);
  return (
    <>
      {!isSpeakerOf(session, user.id) && (
        <OwnRating session={session} onRate={setInitialStars} />
      )}
      {canModerateSession(user, session) && (
        <ListGroup>
          <ListRow
            icon="star-outline"
            label={t('live.feedback.ratings')}
            onPress={() =>
              navigation.navigate('SessionFeedback', { sessionId: session.id })
            }
          />
        </ListGroup>
      )}
      {initialStars !== null && (
        <RatingDialog
          session={session}
          initialStars={initialStars}
          onClose={() => setInitialStars(null)}
        />
      )}
    </>
  );
}

function OwnRating({ session, onRate }) {
  const { t } = useTranslation();
  const now = useNow();
  const eventTime = useEventTime();
  const rating = useMyRating(session.id);

  if (rating) {
    const isEditable = now < toMilliseconds(rating.editableUntil);
    return (
      <Card onPress={isEditable ? () => onRate(rating.stars) : undefined}>
        <Heading
          title={t('live.ratings.yours')}
          hint={
            isEditable ? t('live.ratings.tapToChange') : t('live.ratings.final')
          }
        >
          <Stars value={rating.stars} />
        </Heading>
      </Card>
    );
  }
  if (!hasStarted(session, now)) {
    const time = eventTime.formatTime(session.start);
    const hint =
      eventTime.getDate(session.start) === eventTime.getDate(now)
        ? t('live.ratings.opensAt', { time })
        : t('live.ratings.opensOn', {
            time,
            day: eventTime.format(session.start, 'ddd D MMM'),
          });
    return (
      <Card accessible>
        <Heading title={t('live.ratings.title')} hint={hint}>
          <Stars />
        </Heading>
      </Card>
    );
  }
  return (
    <Card>
      <Heading
        title={t('live.ratings.title')}
        hint={t('live.ratings.unnamedHint')}
      />
      <StarInput size={32} onChange={onRate} />
    </Card>
  );
}

function Heading({ title, hint, children }) {
  return (
    <Row>
      <Column fills>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary">{hint}</AppText>
      </Column>
      {children}
    </Row>
  );
}
