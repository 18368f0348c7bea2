import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, QueryView } from '../../../components';
import { useExhibitors } from '../../../hooks/useExpo';
import { filterExhibitors } from '../../../utils/expo';
import { ExhibitorCard } from './ExhibitorCard';

export const NO_FILTERS = { searchText: '', categoryId: null };

/**
 * The exhibitors that pass `filters`. `header` and `emptyState` show only without a filter.
 * `getCardProps(exhibitor)` overrides props of each `ExhibitorCard`.
 */
export function ExhibitorList({
  filters,
  onClearFilters,
  header,
  emptyState,
  getCardProps,
}) {
  const { t } = useTranslation();
  const query = useExhibitors();
  const isFiltered = Object.values(filters).some(Boolean);
  const noResults = (
    <EmptyState
      icon="search-outline"
      title={t('expo.noResults')}
      body={t('expo.noResultsBody')}
      action={{ label: t('expo.showAll'), onPress: onClearFilters }}
    />
  );

  return (
    <QueryView query={query} isPadded>
      {exhibitors => (
        <CardList
          // A new category starts at the top of its list.
          key={filters.categoryId}
          data={filterExhibitors(exhibitors, filters)}
          renderItem={({ item }) => (
            <ExhibitorCard exhibitor={item} {...getCardProps?.(item)} />
          )}
          onRefresh={query.refetch}
          ListHeaderComponent={isFiltered ? undefined : header}
          ListEmptyComponent={isFiltered ? noResults : emptyState}
        />
      )}
    </QueryView>
  );
}
