import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DaySwitcher,
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Screen,
  SearchField,
  TextListSkeleton,
} from '../../components';
import { useEventTime } from '../../hooks/useEvent';
import { useReservedCounts, useSessions } from '../../hooks/useProgramme';
import { getNow } from '../../services/clock';
import { findSessionClashes } from '../../utils/sessionForm';
import { matchesSearch } from '../../utils/text';
import { ProgrammeCard } from './components/ProgrammeCard';

export function ProgrammeScreen({ navigation }) {
  const { t } = useTranslation();
  const eventTime = useEventTime();
  const query = useSessions();
  const { data: reservedCounts } = useReservedCounts();
  const [day, setDay] = useState(() => eventTime.getDay(getNow()) ?? 1);
  const [searchText, setSearchText] = useState('');

  const openEditor = params =>
    navigation.navigate('OrganizerSessionEditor', params);
  const openImport = () => navigation.navigate('Import', { kind: 'programme' });
  const matches = (query.data ?? []).filter(session =>
    matchesSearch(searchText, [
      session.title,
      session.room,
      ...session.speakers.map(speaker => speaker.name),
    ]),
  );
  const otherDay = matches.find(session => session.day !== day)?.day;

  const emptyState = searchText ? (
    <EmptyState
      icon="search-outline"
      title={t('organizer.programme.noResultsTitle', { day })}
      body={t('organizer.programme.noResultsBody')}
      action={
        otherDay && {
          variant: 'secondary',
          label: t('organizer.programme.showOtherDay', { day: otherDay }),
          onPress: () => setDay(otherDay),
        }
      }
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('organizer.programme.emptyTitle')}
      body={t('organizer.setup.programme.body')}
      action={{
        variant: 'secondary',
        label: t('organizer.setup.importFile'),
        onPress: openImport,
      }}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('organizer.overview.rows.OrganizerProgramme')}
          action={
            <IconButton
              icon="cloud-upload-outline"
              label={t('organizer.import.programme')}
              onPress={openImport}
            />
          }
        />
      }
      toolbar={
        <>
          <DaySwitcher day={day} onChange={setDay} />
          <SearchField
            placeholder={t('organizer.programme.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      footer={
        <Button
          icon="add"
          label={t('organizer.programme.add')}
          onPress={() => openEditor({ day })}
        />
      }
    >
      <QueryView query={query} skeleton={<TextListSkeleton />} isPadded>
        {sessions => (
          <CardList
            key={day}
            data={matches.filter(session => session.day === day)}
            renderItem={({ item: session }) => (
              <ProgrammeCard
                session={session}
                reservedCount={reservedCounts?.[session.id]}
                clashes={findSessionClashes(sessions, session)}
                onPress={() => openEditor({ sessionId: session.id })}
              />
            )}
            ListEmptyComponent={emptyState}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
