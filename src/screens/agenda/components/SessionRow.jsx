import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row } from '../../../components';
import { colors, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { SessionCard } from './SessionCard';
import { SessionStatusTags } from './SessionStatusTags';
import { TimeColumn } from './TimeColumn';

/** A session beside the time rail. `useSessionRowProps` supplies the user's state. */
export const SessionRow = memo(function SessionRowContent({
  showsTime = true,
  showsDay,
  ...cardProps
}) {
  const { session } = cardProps;
  return (
    <Row style={styles.row}>
      <TimeColumn
        interval={showsTime ? session : null}
        showsDay={showsDay}
        style={styles.rail}
      />
      <Column fills>
        {session.type === 'break' ? (
          <BreakStrip session={session} />
        ) : (
          <SessionCard {...cardProps} />
        )}
      </Column>
    </Row>
  );
});

function BreakStrip({ session }) {
  return (
    <Row style={styles.strip}>
      <Icon name="cafe-outline" size={17} color={colors.secondaryOnTint} />
      <AppText variant="secondaryStrong" color={colors.secondaryOnTint}>
        {joinDetails(session.title, session.room)}
      </AppText>
      <SessionStatusTags session={session} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  rail: { paddingTop: spacing.sm },
  strip: {
    minHeight: 46,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
});
