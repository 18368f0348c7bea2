import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, HeroCard, Row, StatTile } from '../../../components';
import { colors, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';

export function ReportTotals({ report }) {
  const { t } = useTranslation();
  const { leadCount, days } = report;
  const otherDayCount = days
    .filter(({ day }) => day === null)
    .reduce((sum, day) => sum + day.leadCount, 0);
  const dayTotals = days
    .filter(({ day }) => day !== null)
    .map(day =>
      joinDetails(t('leads.reports.day', day), String(day.leadCount)),
    );
  if (otherDayCount > 0) {
    dayTotals.push(joinDetails(t('leads.reports.otherDays'), otherDayCount));
  }
  const notePercent = Math.round(
    (100 * report.withNoteCount) / (leadCount || 1),
  );

  return (
    <>
      <HeroCard gap="xs">
        <AppText variant="control" color={colors.onAccent}>
          {t('leads.reports.total', { name: report.exhibitorName })}
        </AppText>
        <Row isSpread>
          <AppText variant="display" color={colors.onAccent}>
            {leadCount}
          </AppText>
          <Column style={styles.days}>
            {dayTotals.map(text => (
              <AppText
                key={text}
                variant="secondaryStrong"
                color={colors.onAccent}
              >
                {text}
              </AppText>
            ))}
          </Column>
        </Row>
      </HeroCard>
      <Row>
        <StatTile
          label={t('leads.reports.standViews')}
          value={report.standViewCount}
        />
        <StatTile
          label={t('leads.reports.selfShared')}
          value={report.selfSharedCount}
        />
        <StatTile
          label={t('leads.reports.withNotes')}
          value={`${notePercent}%`}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-end', gap: spacing.xs },
});
