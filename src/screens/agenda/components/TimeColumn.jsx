import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Column } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { MAX_FONT_SCALE } from '../../../theme';

const WIDTH = 44;

/** The start and end of `interval`, stacked. Without `interval` it only keeps its width. */
export function TimeColumn({ interval, showsDay, style }) {
  const eventTime = useEventTime();
  const { fontScale } = useWindowDimensions();
  const width = WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return (
    <Column style={[{ width }, style]}>
      {interval && (
        <>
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
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
