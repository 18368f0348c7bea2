import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardList,
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Screen,
} from '../../components';
import { useUnsyncedLeadCount } from '../../hooks/useLeadQueue';
import { useLeadEntries } from '../../hooks/useLeads';
import { spacing } from '../../theme';
import { filterLeadEntries } from '../../utils/leadEntries';
import { LeadCard } from './components/LeadCard';
import { LeadFilters } from './components/LeadFilters';
import { LeadSheet } from './components/LeadSheet';
import { SCAN_BUTTON_CLEARANCE, ScanButton } from './components/ScanButton';

const NO_FILTERS = { searchText: '', tags: [], capturedById: null };

export function LeadsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, entries } = useLeadEntries();
  const unsyncedCount = useUnsyncedLeadCount();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openTarget, setOpenTarget] = useState(null);
  const deferredFilters = useDeferredValue(filters);
  const visibleEntries = useMemo(
    () => filterLeadEntries(entries, deferredFilters),
    [entries, deferredFilters],
  );
  const hasEntries = entries.length > 0;
  const isKnownEmpty = !hasEntries && query.data !== undefined;
  const openScanner = () => navigation.navigate('LeadScanner');
  const closeSheet = () => setOpenTarget(null);

  const renderEntry = useCallback(
    ({ item }) => (
      <LeadCard
        entry={item}
        onPress={() =>
          item.isLocal
            ? setOpenTarget(item.target)
            : navigation.navigate('LeadDetail', { leadId: item.id })
        }
      />
    ),
    [navigation],
  );

  function renderEmptyState() {
    return hasEntries ? (
      <EmptyState
        icon="search-outline"
        title={t('leads.list.noMatchTitle')}
        body={t('leads.list.noMatchBody')}
        action={{
          label: t('leads.list.clearFilters'),
          onPress: () => setFilters(NO_FILTERS),
        }}
      />
    ) : (
      <EmptyState
        icon="scan-outline"
        title={t('leads.list.emptyTitle')}
        body={t('leads.list.emptyBody')}
        action={{ label: t('leads.scanner.title'), onPress: openScanner }}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('leads.list.title')}
          action={
            <IconButton
              icon="bar-chart-outline"
              label={t('leads.reports.title')}
              onPress={() => navigation.navigate('Reports')}
            />
          }
        />
      }
      offlineMessage={
        unsyncedCount > 0
          ? t('leads.list.offline', { count: unsyncedCount })
          : undefined
      }
      toolbar={
        hasEntries && (
          <LeadFilters
            entries={entries}
            value={filters}
            onChange={setFilters}
          />
        )
      }
    >
      {/* Queued entries show even while the server's list is loading or has failed. */}
      <CardList
        data={visibleEntries}
        renderItem={renderEntry}
        extraBottomPadding={SCAN_BUTTON_CLEARANCE}
        ListFooterComponent={
          <QueryView query={query}>
            {() => visibleEntries.length === 0 && renderEmptyState()}
          </QueryView>
        }
        ListFooterComponentStyle={visibleEntries.length > 0 && styles.footer}
        onRefresh={query.refetch}
      />
      {!isKnownEmpty && <ScanButton onPress={openScanner} />}
      {openTarget && (
        <LeadSheet
          initialTarget={openTarget}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
