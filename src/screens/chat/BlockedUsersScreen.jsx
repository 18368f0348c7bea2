import { useTranslation } from 'react-i18next';

import {
  AppText,
  CardList,
  EmptyState,
  Header,
  PersonCard,
  QueryView,
  Screen,
} from '../../components';
import { useBlockedPeople } from '../../hooks/useChat';
import { BlockButton } from './components/BlockButton';

const renderPerson = ({ item }) => (
  <PersonCard
    person={item}
    trailing={<BlockButton key={item.id} isCompact person={item} />}
  />
);

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedPeople();
  return (
    <Screen header={<Header title={t('chat.blockedPeople')} />}>
      <QueryView query={query} isPadded>
        {people => (
          <CardList
            data={people}
            renderItem={renderPerson}
            onRefresh={query.refetch}
            ListHeaderComponent={
              people.length > 0 ? (
                <AppText variant="secondary">
                  {t('chat.blockedPeopleHint')}
                </AppText>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="ban-outline"
                title={t('chat.noBlockedTitle')}
                body={t('chat.noBlockedBody')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
