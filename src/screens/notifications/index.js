import { AnnouncementsScreen } from './AnnouncementsScreen';
import { InboxScreen } from './InboxScreen';
import { NewAnnouncementScreen } from './NewAnnouncementScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationSync } from './NotificationSync';

export const notificationsArea = {
  screens: {
    Inbox: InboxScreen,
    NotificationSettings: NotificationSettingsScreen,
  },
  organizerScreens: {
    Announcements: AnnouncementsScreen,
    NewAnnouncement: NewAnnouncementScreen,
  },
  BackgroundSync: NotificationSync,
};
