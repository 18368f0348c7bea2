import { useTranslation } from 'react-i18next';

import {
  CardList,
  Column,
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
} from '../../components';
import { useReportedMessages } from '../../hooks/useModeration';
import { ReportedMessageCard } from './components/ReportedMessageCard';

// The key keeps a recycled card from showing another message's busy buttons.
const renderMessage = ({ item }) => (
  <ReportedMessageCard key={item.id} message={item} />
);

export function ModerationScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useReportedMessages();
  const count = query.data?.length;
  return (
    <Screen header={<Header title={t('chat.moderation.title')} />}>
      <CardList
        data={query.data}
        renderItem={renderMessage}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <Column gap="md">
            <ListGroup>
              <ListRow
                icon="help-circle-outline"
                label={t('chat.moderation.questions')}
                hint={t('chat.moderation.questionsHint')}
                onPress={() => navigation.navigate('OrganizerQuestions')}
              />
            </ListGroup>
            <SectionHeader
              title={t('chat.moderation.queue')}
              detail={count && t('chat.moderation.waitingCount', { count })}
            />
          </Column>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="shield-checkmark-outline"
                title={t('chat.moderation.emptyTitle')}
                body={t('chat.moderation.emptyBody')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
