import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  CardList,
  EmptyState,
  Header,
  QueryView,
  Row,
  Screen,
  Tag,
  TextListSkeleton,
} from '../../components';
import { useAnnouncements } from '../../hooks/useAnnouncements';
import { tones } from '../../theme';
import { SentTime } from './components/SentTime';

export function AnnouncementsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAnnouncements();
  return (
    <Screen
      header={<Header title={t('notifications.announcements.title')} />}
      footer={
        <Button
          icon="megaphone-outline"
          label={t('notifications.announcements.new')}
          onPress={() => navigation.navigate('NewAnnouncement')}
        />
      }
    >
      <QueryView query={query} skeleton={<TextListSkeleton />} isPadded>
        {announcements => (
          <CardList
            data={announcements}
            onRefresh={query.refetch}
            renderItem={({ item }) => <AnnouncementCard announcement={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="megaphone-outline"
                title={t('notifications.announcements.emptyTitle')}
                body={t('notifications.announcements.emptyBody')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function AnnouncementCard({ announcement }) {
  const { t } = useTranslation();
  const { title, body, role, recipientCount, sendEmail, sentAt } = announcement;
  return (
    <Card>
      <Row isSpread>
        <Tag label={t(`notifications.audiences.${role ?? 'all'}`)} />
        <SentTime sentAt={sentAt} />
      </Row>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText variant="bodySmall" selectable>
        {body}
      </AppText>
      <Row wraps>
        <Tag
          icon="people-outline"
          tone={tones.neutral}
          label={t('notifications.announcements.recipients', {
            count: recipientCount,
          })}
        />
        {sendEmail && (
          <Tag
            icon="mail-outline"
            tone={tones.neutral}
            label={t('notifications.announcements.emailed')}
          />
        )}
      </Row>
    </Card>
  );
}
