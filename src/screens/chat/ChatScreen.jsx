import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  Column,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  SearchField,
  SectionHeader,
  TabHeader,
} from '../../components';
import { useConversations } from '../../hooks/useChat';
import { isGeneral } from '../../utils/conversations';
import { matchesSearch } from '../../utils/text';
import { ConversationCard } from './components/ConversationCard';

const renderConversation = ({ item }) => (
  <ConversationCard conversation={item} />
);

export function ChatScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useConversations();
  const [searchText, setSearchText] = useState('');
  const openNetworking = section =>
    navigation.navigate('Networking', { section });

  return (
    <Screen
      offlineMessage={t('common.offline')}
      header={
        <TabHeader title={t('chat.title')}>
          <IconButton
            isOutlined
            icon="create-outline"
            label={t('chat.newMessage')}
            onPress={() => openNetworking('directory')}
          />
        </TabHeader>
      }
      toolbar={
        <SearchField
          placeholder={t('chat.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryView query={query} isPadded>
        {conversations => (
          <ConversationList
            conversations={conversations}
            searchText={searchText.trim()}
            onOpenNetworking={openNetworking}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ConversationList({
  conversations,
  searchText,
  onOpenNetworking,
  onRefresh,
}) {
  const { t } = useTranslation();
  if (searchText) {
    const matches = conversations.filter(({ otherPerson }) =>
      matchesSearch(
        searchText,
        otherPerson
          ? [otherPerson.name, otherPerson.company]
          : [t('chat.general')],
      ),
    );
    return (
      <CardList
        data={matches}
        renderItem={renderConversation}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('chat.noResultsTitle')}
            body={t('chat.noResultsBody')}
            action={{
              label: t('chat.openDirectory'),
              onPress: () => onOpenNetworking('directory'),
            }}
          />
        }
      />
    );
  }
  return (
    <CardList
      data={conversations.filter(conversation => !isGeneral(conversation))}
      renderItem={renderConversation}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column gap="md">
          <ConversationCard conversation={conversations.find(isGeneral)} />
          <SectionHeader title={t('chat.directMessages')} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.noDirectTitle')}
          body={t('chat.noDirectBody')}
          action={{
            label: t('chat.findPeople'),
            onPress: () => onOpenNetworking('suggested'),
          }}
        />
      }
    />
  );
}
