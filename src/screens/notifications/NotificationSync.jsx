import { useFeedback } from '../../contexts/FeedbackContext';
import {
  useNotificationPrompt,
  usePushRegistration,
} from '../../hooks/useNotificationPermission';
import {
  useAddNotification,
  useNotificationSettings,
} from '../../hooks/useNotifications';
import { useReminderSync, useReminderTaps } from '../../hooks/useReminders';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { joinDetails } from '../../utils/text';

export function NotificationSync() {
  const { showToast } = useFeedback();
  const { data: settings } = useNotificationSettings();
  const addNotification = useAddNotification();
  const isShownByPhone = useReminderSync();
  useNotificationPrompt();
  usePushRegistration();
  useReminderTaps();

  useSocketEvent('notification:new', notification => {
    const { id, kind, title, body } = notification;
    addNotification(notification);
    const isMuted = kind === 'meeting' && settings?.meetingUpdates === false;
    if (!isMuted && !isShownByPhone(id)) {
      showToast(joinDetails(title, kind === 'reminder' && body), 'info');
    }
  });

  return null;
}
