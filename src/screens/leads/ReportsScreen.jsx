import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  Notice,
  QueryView,
  ScrollScreen,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { useUnsyncedLeadCount } from '../../hooks/useLeadQueue';
import { useLeadReport } from '../../hooks/useLeadReport';
import { colors, radii } from '../../theme';
import { BreakdownChart } from './components/BreakdownChart';
import { ExportButtons } from './components/ExportButtons';
import { HourChart } from './components/HourChart';
import { ReportTotals } from './components/ReportTotals';
import { RATINGS } from './ratings';

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const reportQuery = useLeadReport();
  const unsyncedCount = useUnsyncedLeadCount();

  return (
    <ScrollScreen
      header={<Header title={t('leads.reports.title')} />}
      footer={reportQuery.data?.leadCount > 0 && <ExportButtons />}
      onRefresh={reportQuery.refetch}
    >
      {unsyncedCount > 0 && (
        <Notice
          icon="time-outline"
          message={t('leads.reports.unsynced', { count: unsyncedCount })}
        />
      )}
      <QueryView query={reportQuery} skeleton={<ReportSkeleton />}>
        {report => (
          <>
            <ReportTotals report={report} />
            {report.leadCount > 0 ? (
              <ReportCharts report={report} />
            ) : (
              <EmptyState
                icon="bar-chart-outline"
                title={t('leads.list.emptyTitle')}
                body={t('leads.reports.emptyBody')}
                action={{
                  label: t('leads.scanner.title'),
                  onPress: () => navigation.navigate('LeadScanner'),
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function ReportCharts({ report }) {
  const { t } = useTranslation();
  const ratingGroups = [...Object.keys(RATINGS), 'unrated'].map(rating => ({
    name: t(`leads.ratings.${rating}`),
    leadCount: report.ratings[rating],
    color: RATINGS[rating]?.chartColor ?? colors.inactive,
  }));
  const unassignedGroup = {
    name: t('leads.sources.self_share'),
    leadCount: report.unassignedCount,
    color: colors.inactive,
  };
  return (
    <>
      <HourChart days={report.days} />
      <BreakdownChart
        title={t('leads.reports.byRating')}
        groups={ratingGroups}
      />
      <BreakdownChart
        hasLongNames
        title={t('leads.reports.byStaff')}
        groups={[...report.staff, unassignedGroup].filter(
          group => group.leadCount > 0,
        )}
      />
      {report.categories.length > 0 && (
        <BreakdownChart
          hasLongNames
          title={t('leads.reports.byCategory')}
          detail={t('leads.reports.byCategoryHint')}
          groups={report.categories}
        />
      )}
    </>
  );
}

function ReportSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={116} radius={radii.hero} />
      <SkeletonBlock height={66} radius={radii.tile} />
      <SkeletonBlock height={190} radius={radii.card} />
      <SkeletonBlock height={170} radius={radii.card} />
    </Skeleton>
  );
}
