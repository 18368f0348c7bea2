import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipScroller,
  EmptyState,
  Screen,
  SearchField,
  TabHeader,
} from '../../components';
import { useCategoryLookup } from '../../hooks/useCategoryLookup';
import { useExhibitors } from '../../hooks/useExpo';
import { ExhibitorList, NO_FILTERS } from './components/ExhibitorList';
import { HallMapCard } from './components/HallMapCard';

export function ExpoScreen() {
  const { t } = useTranslation();
  const { data: exhibitors = [] } = useExhibitors();
  const [filters, setFilters] = useState(NO_FILTERS);
  const categories = useCategoryLookup()(
    exhibitors.flatMap(exhibitor => exhibitor.categoryIds),
  );
  const chips = [{ id: null, name: t('common.all') }, ...categories];

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Expo')} />}
      toolbar={
        <>
          <SearchField
            placeholder={t('expo.search')}
            value={filters.searchText}
            onChangeText={searchText => setFilters({ ...filters, searchText })}
          />
          {categories.length > 0 && (
            <ChipScroller>
              {chips.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === filters.categoryId}
                  onPress={() => setFilters({ ...filters, categoryId: id })}
                />
              ))}
            </ChipScroller>
          )}
        </>
      }
    >
      <ExhibitorList
        filters={filters}
        onClearFilters={() => setFilters(NO_FILTERS)}
        header={<HallMapCard />}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            title={t('expo.empty')}
            body={t('expo.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
