import { StyleSheet } from 'react-native';

import { AppText, Column } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';

/** The start and end of `interval`, stacked. Without `interval` it only keeps its width. */
export function TimeColumn({ interval, showsDay, style }) {
  const eventTime = useEventTime();

  if (!interval) {
    return (
      <Column aria-hidden style={[styles.column, styles.spacer]}>
        <AppText variant="control" style={styles.time}>
          00:00
        </AppText>
      </Column>
    );
  }
  return (
    <Column style={[styles.column, style]}>
      {showsDay && (
        <AppText variant="overline">
          {eventTime.format(interval.start, 'ddd')}
        </AppText>
      )}
      <AppText variant="control" style={styles.time}>
        {eventTime.formatTime(interval.start)}
      </AppText>
      <AppText variant="caption" style={styles.time}>
        {eventTime.formatTime(interval.end)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 44 },
  spacer: { opacity: 0 },
  // Tabular digits give every time the same width, at any text size.
  time: { fontVariant: ['tabular-nums'] },
});
