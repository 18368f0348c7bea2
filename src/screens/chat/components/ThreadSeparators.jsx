import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Divider, Row, Tag } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { useEventTime } from '../../../hooks/useEvent';
import { useNow } from '../../../hooks/useNow';
import { tones } from '../../../theme';
import { getMinutesBetween } from '../../../utils/time';

const MINUTES_PER_DAY = 24 * 60;

export function DaySeparator({ instant }) {
  const { t } = useTranslation();
  const { format, getDate } = useEventTime();
  const now = useNow();
  // Calendar dates parse as UTC, so their distance is a whole number of days.
  const ageInDays =
    getMinutesBetween(getDate(instant), getDate(now)) / MINUTES_PER_DAY;
  const label =
    [t('chat.today'), t('chat.yesterday')][ageInDays] ??
    format(instant, 'dddd D MMMM');
  return <Tag label={label} tone={tones.neutral} style={styles.day} />;
}

export function UnreadSeparator() {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Row gap="md">
      <Divider style={styles.line} />
      <AppText variant="secondaryStrong" color={accent.color}>
        {t('chat.newMessages')}
      </AppText>
      <Divider style={styles.line} />
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'center' },
  line: { flex: 1 },
});
