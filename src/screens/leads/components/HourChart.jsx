import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Card, Chip, ChipGroup, Row } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { colors, spacing } from '../../../theme';
import { formatDate } from '../../../utils/time';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;

/** Leads per hour. It opens on the last of `days` that has any. */
export function HourChart({ days }) {
  const { t } = useTranslation();
  const accent = useAccent();
  const [selectedDate, setSelectedDate] = useState(null);
  const shownDay =
    days.find(({ date }) => date === selectedDate) ??
    days.filter(({ leadCount }) => leadCount > 0).at(-1);
  const peakCount = Math.max(1, ...shownDay.hours.map(hour => hour.leadCount));

  return (
    <Card gap="xs" style={styles.card}>
      <Row isSpread wraps>
        <AppText role="heading" variant="cardTitle">
          {t('leads.reports.byHour')}
        </AppText>
        <ChipGroup role="radiogroup">
          {days.map(({ date, day }) => (
            <Chip
              key={date}
              role="radio"
              label={
                day
                  ? t('leads.reports.day', { day })
                  : formatDate(date, 'D MMM')
              }
              isSelected={date === shownDay.date}
              onPress={() => setSelectedDate(date)}
            />
          ))}
        </ChipGroup>
      </Row>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {shownDay.hours.map(({ hour, leadCount }) => (
          <View
            key={hour}
            accessible
            role="img"
            aria-label={t('leads.reports.hourLabel', {
              hour,
              count: leadCount,
            })}
            style={styles.column}
          >
            <AppText variant="label" color={colors.body} isCentered>
              {leadCount || ' '}
            </AppText>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (MAX_BAR_HEIGHT * leadCount) / peakCount,
                  ),
                  backgroundColor: accent.color,
                },
                leadCount < peakCount && styles.offPeakBar,
              ]}
            />
            <AppText variant="caption" isCentered>
              {hour}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  columns: {
    flexGrow: 1,
    minHeight: MAX_BAR_HEIGHT + 40,
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
  column: { flexGrow: 1, minWidth: 22, gap: spacing.xs },
  bar: { borderRadius: 6 },
  offPeakBar: { opacity: 0.25 },
});
