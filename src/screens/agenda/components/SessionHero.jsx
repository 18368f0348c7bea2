import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  BackButton,
  HeroCard,
  IconButton,
  IconLabel,
  Row,
  Tag,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useEventTime } from '../../../hooks/useEvent';
import { colors, spacing, tones } from '../../../theme';
import { SessionStatusTags } from './SessionStatusTags';
import { StarButton } from './StarButton';

// A longer title is set smaller, so that the fixed header leaves room for the content.
const MAX_LARGE_TITLE_LENGTH = 48;
// Past this share of the window, as with large text on a small phone, the summary scrolls.
const MAX_SUMMARY_HEIGHT_RATIO = 0.3;

export function SessionHero({ session, isLive, isStarred, onToggleStar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const eventTime = useEventTime();
  const { role } = useCurrentUser();
  return (
    <HeroCard style={[styles.hero, { paddingTop: insets.top }]}>
      <Row isSpread style={styles.actions}>
        <BackButton color={colors.onAccent} />
        <Row gap="xs">
          {role === 'organizer' && (
            <IconButton
              icon="create-outline"
              label={t('agenda.session.edit')}
              color={colors.onAccent}
              onPress={() =>
                navigation.navigate('OrganizerSessionEditor', {
                  sessionId: session.id,
                })
              }
            />
          )}
          <StarButton
            session={session}
            isStarred={isStarred}
            isOnAccent
            onToggle={onToggleStar}
          />
        </Row>
      </Row>
      <ScrollView
        bounces={false}
        persistentScrollbar
        style={{ maxHeight: height * MAX_SUMMARY_HEIGHT_RATIO }}
        contentContainerStyle={styles.summary}
      >
        <Row wraps gap="xs">
          <Tag
            label={t(`agenda.types.${session.type}`)}
            tone={tones.onAccent}
          />
          {Boolean(session.track) && (
            <Tag label={session.track} tone={tones.onAccent} />
          )}
          <SessionStatusTags session={session} isLive={isLive} />
        </Row>
        <AppText
          role="heading"
          variant={
            session.title.length > MAX_LARGE_TITLE_LENGTH ? 'header' : 'title'
          }
          color={colors.onAccent}
          maxFontSizeMultiplier={1.2}
        >
          {session.title}
        </AppText>
        <Row wraps gap="md">
          <IconLabel
            icon="time-outline"
            label={eventTime.formatInterval(session)}
            variant="secondaryStrong"
            color={colors.onAccent}
          />
          <IconLabel
            icon="location-outline"
            label={session.room}
            variant="secondaryStrong"
            color={colors.onAccent}
          />
        </Row>
      </ScrollView>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  summary: { gap: spacing.sm },
  actions: { marginHorizontal: -spacing.gutter, marginTop: spacing.xs },
});
