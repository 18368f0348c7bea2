import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  GradientFill,
  HeroCard,
  IconLabel,
  Row,
  Tag,
} from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { useEventTime } from '../../../hooks/useEvent';
import { colors, spacing, tones } from '../../../theme';
import { SessionStatusTags } from './SessionStatusTags';

// A longer title is set smaller.
const MAX_LARGE_TITLE_LENGTH = 48;

/** The first child of a `ScrollScreen`. It continues the `SessionToolbar` from edge to edge. */
export function SessionHero({ session, isLive }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const eventTime = useEventTime();
  return (
    <View style={styles.frame}>
      <View style={styles.overscrollFill}>
        <GradientFill colors={accent.heroGradient} />
      </View>
      <HeroCard isAttached style={styles.card}>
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
        >
          {session.title}
        </AppText>
        <Row wraps style={styles.facts}>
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
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: -spacing.md, marginHorizontal: -spacing.gutter },
  // Covers the gap below the toolbar when iOS lets the content bounce.
  overscrollFill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    height: 600,
  },
  card: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  facts: { columnGap: spacing.md, rowGap: spacing.xs },
});
