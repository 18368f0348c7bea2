import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Screen,
} from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import {
  useMarkNotificationsRead,
  useNotifications,
} from '../../hooks/useNotifications';
import { getRequestLimit } from '../../services/apiLimits';
import { NotificationCard } from './components/NotificationCard';
import { NotificationSheet } from './components/NotificationSheet';

/** Marks the shown `notifications` as read. Returns the ids that were unread during this visit. */
function useReadOnView(notifications) {
  const { mutate: markRead } = useMarkNotificationsRead();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState(() => new Set());

  useEffect(() => {
    const unreadIds = (notifications ?? [])
      .filter(({ isRead }) => !isRead)
      .map(({ id }) => id)
      .slice(0, getRequestLimit('NotificationIds', 'ids'));
    if (unreadIds.length && isFocused && isOnline) {
      setNewIds(ids => new Set([...ids, ...unreadIds]));
      markRead(unreadIds);
    }
  }, [notifications, isFocused, isOnline, markRead]);

  return newIds;
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotifications();
  const newIds = useReadOnView(query.data);
  const [openedNotification, setOpenedNotification] = useState(null);

  function openNotification(notification) {
    const { kind, sessionId } = notification;
    if (sessionId) {
      navigation.navigate('SessionDetail', { sessionId });
    } else if (kind === 'meeting') {
      navigation.navigate('MyMeetings');
    } else {
      setOpenedNotification(notification);
    }
  }

  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('notifications.settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  const emptyState = (
    <EmptyState
      icon="notifications-outline"
      title={t('notifications.inbox.emptyTitle')}
      body={t('notifications.inbox.emptyBody')}
      action={{
        label: t('notifications.inbox.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Agenda' }),
      }}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('notifications.inbox.title')}
          action={settingsButton}
        />
      }
    >
      <QueryView query={query} isPadded>
        {notifications => (
          <CardList
            data={notifications}
            onRefresh={query.refetch}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
              <NotificationCard
                notification={item}
                isNew={!item.isRead || newIds.has(item.id)}
                onPress={() => openNotification(item)}
              />
            )}
          />
        )}
      </QueryView>
      {openedNotification && (
        <NotificationSheet
          notification={openedNotification}
          onClose={() => setOpenedNotification(null)}
        />
      )}
    </Screen>
  );
}
