import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  Chip,
  ChipScroller,
  EmptyState,
  Header,
  IconButton,
  PersonCard,
  QueryView,
  Row,
  Screen,
} from '../../components';
import { useParticipantSearch } from '../../hooks/useParticipants';
import { ROLES } from '../../utils/roles';
import { BadgeSheet } from './components/BadgeSheet';
import { ParticipantSearchField } from './components/ParticipantSearchField';
import { ParticipantTags } from './components/ParticipantTags';

/** The registration desk. */
export function ParticipantsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState(null);
  const [isPrinting, setIsPrinting] = useState(false);
  const query = useParticipantSearch(searchText, role);

  // A search without results prefills the name or e-mail.
  const addWalkIn = () =>
    navigation.navigate('OrganizerParticipantEditor', {
      searchText: query.data?.length === 0 ? searchText.trim() : '',
    });

  const renderParticipant = ({ item: participant }) => (
    <PersonCard
      person={participant}
      subtitle={participant.email ?? participant.company}
      onPress={() =>
        navigation.navigate('OrganizerParticipant', { userId: participant.id })
      }
    >
      <ParticipantTags participant={participant} />
    </PersonCard>
  );

  return (
    <Screen
      header={
        <Header
          title={t('organizer.participants.title')}
          action={
            <IconButton
              icon="cloud-upload-outline"
              label={t('organizer.import.participants')}
              onPress={() =>
                navigation.navigate('Import', { kind: 'participants' })
              }
            />
          }
        />
      }
      offlineMessage={t('common.offline')}
      toolbar={
        <>
          <ParticipantSearchField
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipScroller>
            {[null, ...ROLES].map(value => (
              <Chip
                key={value}
                role="radio"
                label={t(value ? `common.roles.${value}` : 'common.all')}
                isSelected={value === role}
                onPress={() => setRole(value)}
              />
            ))}
          </ChipScroller>
        </>
      }
      footer={
        <Row>
          <Button
            fills
            variant="secondary"
            icon="print-outline"
            label={t('organizer.badges.printAll')}
            onPress={() => setIsPrinting(true)}
          />
          <Button
            fills
            icon="person-add-outline"
            label={t('organizer.participants.add')}
            onPress={addWalkIn}
          />
        </Row>
      }
    >
      <QueryView query={query} isPadded>
        {participants => (
          <CardList
            // Each new search starts at the top.
            key={participants[0]?.id}
            data={participants}
            renderItem={renderParticipant}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={t('organizer.participants.emptyTitle')}
                body={t('organizer.participants.emptyBody')}
              />
            }
            ListFooterComponent={
              query.hasNextPage && <NextPageStatus query={query} />
            }
            onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {isPrinting && <BadgeSheet onClose={() => setIsPrinting(false)} />}
    </Screen>
  );
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      label={t('organizer.participants.showMore')}
      isBusy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
