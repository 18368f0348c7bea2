import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DaySwitcher,
  IconButton,
  QueryView,
  Screen,
  SearchField,
  TabHeader,
} from '../../components';
import { useDayPlan } from '../../hooks/useDayPlan';
import { useEventTime } from '../../hooks/useEvent';
import { useSessions } from '../../hooks/useProgramme';
import { useRefreshSeats } from '../../hooks/useWorkshops';
import { getNow } from '../../services/clock';
import { filterSessions, getInitialDay, NO_FILTERS } from '../../utils/agenda';
import { AgendaFilters } from './components/AgendaFilters';
import { AgendaList } from './components/AgendaList';
import { AgendaSkeleton } from './components/AgendaSkeleton';
import { EmptyAgenda } from './components/EmptyAgenda';

/** Selects today when the open tab is pressed again. Returns the number of such presses. */
function useTabReselection(navigation) {
  const [pressCount, setPressCount] = useState(0);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          navigation.setParams({ day: undefined });
          setPressCount(count => count + 1);
        }
      }),
    [navigation],
  );

  return pressCount;
}

/** The selected day is the route's `day` parameter, so that other screens can set it. */
export function AgendaScreen({ navigation, route }) {
  const { t } = useTranslation();
  const eventTime = useEventTime();
  const sessionsQuery = useSessions();
  const refreshSeats = useRefreshSeats();
  const planIds = new Set(useDayPlan().map(item => item.id));
  const tabPressCount = useTabReselection(navigation);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const day = route.params?.day ?? getInitialDay(eventTime, getNow());
  const isSearching = searchText.trim() !== '';

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  function clearFilters() {
    setFilters(NO_FILTERS);
    setSearchText('');
  }

  return (
    <Screen
      header={
        <TabHeader title={t('agenda.title')}>
          <IconButton
            isOutlined
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={t(isSearchOpen ? 'agenda.closeSearch' : 'agenda.openSearch')}
            onPress={toggleSearch}
          />
        </TabHeader>
      }
      toolbar={
        <>
          {isSearchOpen ? (
            <SearchField
              autoFocus
              placeholder={t('agenda.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          ) : (
            <DaySwitcher
              day={day}
              onChange={nextDay => navigation.setParams({ day: nextDay })}
            />
          )}
          <AgendaFilters
            sessions={sessionsQuery.data ?? []}
            filters={filters}
            onChange={setFilters}
          />
        </>
      }
    >
      <QueryView query={sessionsQuery} skeleton={<AgendaSkeleton />} isPadded>
        {sessions => (
          <AgendaList
            // A new key remounts the list at its current slot.
            key={JSON.stringify([day, filters, isSearching, tabPressCount])}
            sessions={filterSessions(sessions, {
              day,
              filters,
              searchText,
              planIds,
            })}
            isSearching={isSearching}
            onRefresh={() =>
              Promise.all([sessionsQuery.refetch(), refreshSeats()])
            }
            ListEmptyComponent={
              <EmptyAgenda
                day={day}
                isMineOnly={filters.isMineOnly}
                isFiltered={Boolean(
                  isSearching || filters.room || filters.track,
                )}
                onClear={clearFilters}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
