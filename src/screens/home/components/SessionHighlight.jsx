import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  HeroCard,
  ProgressBar,
  Row,
  Tag,
  Touchable,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useEventTime } from '../../../hooks/useEvent';
import { colors, spacing, tones } from '../../../theme';
import { isSpeakerOf } from '../../../utils/agenda';
import { joinDetails } from '../../../utils/text';
import { getMinutesBetween, hasStarted } from '../../../utils/time';
import { formatSpeakers } from '../../agenda/components/SpeakerLine';

const MAX_COUNTDOWN_MINUTES = 60;

/** The hero card for the session that is on now, or that starts next. */
export function SessionHighlight({ session, now, onRate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventTime = useEventTime();
  const isLive = hasStarted(session, now);
  const minutesToEnd = getMinutesBetween(now, session.end);
  const minutesToStart = getMinutesBetween(now, session.start);
  const openSession = () =>
    navigation.navigate('SessionDetail', { sessionId: session.id });

  const startLabel =
    minutesToStart <= MAX_COUNTDOWN_MINUTES
      ? t('home.startsIn', { count: minutesToStart })
      : t('home.startsAt', { time: eventTime.formatTime(session.start) });

  return (
    <HeroCard gap="md">
      <Row isSpread>
        <Tag
          label={t(isLive ? 'home.happeningNow' : 'home.comingUp')}
          tone={tones.onAccent}
          hasDot={isLive}
        />
        <AppText variant="secondaryStrong" color={colors.onAccent}>
          {isLive ? t('home.minutesLeft', { count: minutesToEnd }) : startLabel}
        </AppText>
      </Row>
      <Touchable style={styles.summary} onPress={openSession}>
        <AppText variant="heading" color={colors.onAccent} numberOfLines={3}>
          {session.title}
        </AppText>
        <AppText variant="secondary" color={colors.onAccent}>
          {joinDetails(formatSpeakers(session.speakers, t), session.room)}
        </AppText>
      </Touchable>
      {isLive ? (
        <>
          <ProgressBar
            fraction={
              1 - minutesToEnd / getMinutesBetween(session.start, session.end)
            }
            color={colors.onAccent}
            trackColor={colors.onAccentTrack}
          />
          <LiveActions session={session} onRate={onRate} />
        </>
      ) : (
        <Row>
          <Button
            variant="light"
            isCompact
            label={t('home.details')}
            onPress={openSession}
          />
        </Row>
      )}
    </HeroCard>
  );
}

function LiveActions({ session, onRate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSpeaker = isSpeakerOf(session, useCurrentUser().id);
  return (
    <Row wraps>
      <Button
        variant="light"
        isCompact
        icon="chatbubble-ellipses-outline"
        label={t(isSpeaker ? 'home.seeQuestions' : 'home.ask')}
        onPress={() =>
          navigation.navigate('Questions', { sessionId: session.id })
        }
      />
      {!isSpeaker && (
        <Button
          variant="translucent"
          isCompact
          icon="star-outline"
          label={t('home.rate')}
          onPress={() => onRate(session)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
