import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Divider,
  IconLabel,
  Row,
  Tag,
} from '../../../components';
import { getToneForName, spacing, tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getMinutesBetween } from '../../../utils/time';
import { SessionStatusTags } from './SessionStatusTags';
import { SpeakerLine } from './SpeakerLine';
import { StarButton } from './StarButton';

export function SessionCard({
  session,
  isLive,
  isSpeaking,
  isStarred,
  onToggleStar,
  ...seatProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCancelled = session.status === 'cancelled';
  return (
    <View>
      <Card
        onPress={() =>
          navigation.push('SessionDetail', { sessionId: session.id })
        }
      >
        <Row wraps gap="xs" style={styles.tags}>
          {Boolean(session.track) && (
            <Tag label={session.track} tone={getToneForName(session.track)} />
          )}
          <SessionStatusTags session={session} isLive={isLive} />
          {isSpeaking && !isCancelled && (
            <Tag
              label={t('agenda.plan.kinds.speaking')}
              tone={tones.violet}
              icon="mic"
            />
          )}
        </Row>
        <AppText
          variant="cardTitle"
          numberOfLines={4}
          style={isCancelled && styles.cancelledTitle}
        >
          {session.title}
        </AppText>
        <SpeakerLine speakers={session.speakers} />
        <Divider />
        <Row isSpread wraps gap="xs">
          <IconLabel icon="location-outline" label={session.room} />
          <FormatLabel session={session} {...seatProps} />
        </Row>
      </Card>
      {!isSpeaking && (
        <StarButton
          session={session}
          isStarred={isStarred}
          style={styles.star}
          onToggle={onToggleStar}
        />
      )}
    </View>
  );
}

/** The type and duration, or for a workshop the user's seat or the seats left. */
function FormatLabel({ session, isReserved, waitlistPosition, seatsLeft }) {
  const { t } = useTranslation();
  const type = t(`agenda.types.${session.type}`);

  if (isReserved) {
    return <Tag label={t('agenda.seats.reserved')} tone={tones.green} />;
  }
  if (waitlistPosition) {
    const label = t('agenda.seats.waitlistTag', { position: waitlistPosition });
    return <Tag label={label} tone={tones.pending} />;
  }
  if (seatsLeft !== undefined) {
    const seats = seatsLeft
      ? t('agenda.seats.left', { count: seatsLeft })
      : t('agenda.seats.full');
    return (
      <AppText variant="secondaryStrong" color={tones.pending.color}>
        {joinDetails(type, seats)}
      </AppText>
    );
  }
  const count = getMinutesBetween(session.start, session.end);
  return (
    <AppText variant="secondary">
      {joinDetails(type, t('agenda.duration', { count }))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tags: { minHeight: 23, paddingRight: 30 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  star: { position: 'absolute', top: 3, right: spacing.xs },
});
