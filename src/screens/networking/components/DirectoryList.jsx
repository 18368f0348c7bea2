import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  CardList,
  Column,
  EmptyState,
  PersonCard,
  QueryView,
  Tag,
} from '../../../components';
import { useDirectoryResults } from '../../../hooks/useDirectoryResults';
import { useDirectory } from '../../../hooks/useNetworking';
import { tones } from '../../../theme';
import { JoinNetworkingCard } from './JoinNetworkingCard';

const ROLE_TONES = {
  speaker: tones.violet,
  exhibitor: tones.blue,
  organizer: tones.amber,
};

export function DirectoryList(props) {
  const query = useDirectory();
  return (
    <QueryView query={query} isPadded>
      {people => (
        <DirectoryResults
          people={people}
          onRefresh={query.refetch}
          {...props}
        />
      )}
    </QueryView>
  );
}

function DirectoryResults({ people, filters, onClearFilters, onRefresh }) {
  const { t } = useTranslation();
  const results = useDirectoryResults(people, filters);
  const isFiltered = Object.values(filters).some(Boolean);
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <CardList
      ref={listRef}
      data={results}
      renderItem={renderPerson}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column gap="md">
          {!isFiltered && <JoinNetworkingCard />}
          {results.length > 0 && (
            <AppText variant="overline">
              {t('networking.directory.count', { count: results.length })}
            </AppText>
          )}
        </Column>
      }
      ListEmptyComponent={
        isFiltered ? (
          <EmptyState
            icon="search-outline"
            title={t('networking.directory.noResults')}
            body={t('networking.directory.noResultsBody')}
            action={{
              label: t('networking.directory.clear'),
              onPress: onClearFilters,
            }}
          />
        ) : (
          <EmptyState
            icon="people-outline"
            title={t('networking.directory.empty')}
            body={t('networking.directory.emptyBody')}
          />
        )
      }
    />
  );
}

function renderPerson({ item }) {
  return <DirectoryCard person={item} />;
}

function DirectoryCard({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = ROLE_TONES[person.role];
  return (
    <PersonCard
      person={person}
      trailing={
        tone && <Tag label={t(`common.roles.${person.role}`)} tone={tone} />
      }
      onPress={() => navigation.navigate('Profile', { userId: person.id })}
    />
  );
}
