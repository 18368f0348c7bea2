import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Notification'][]>} */
export function fetchNotifications() {
  return callApi('GET /me/notifications');
}

export function markNotificationsRead(ids) {
  return callApi('POST /me/notifications/read', { body: { ids } });
}

/** @returns {Promise<Schemas['NotificationSettings']>} */
export function fetchNotificationSettings() {
  return callApi('GET /me/notification-settings');
}

/** @param {Schemas['NotificationSettingsUpdate']} changes */
export function updateNotificationSettings(changes) {
  return callApi('PATCH /me/notification-settings', { body: changes });
}

export function registerPushToken(pushToken) {
  return callApi('PUT /me/push-token', { body: { pushToken } });
}

/** @returns {Promise<Schemas['Announcement'][]>} */
export function fetchAnnouncements() {
  return callApi('GET /organizer/announcements');
}

/** @returns {Promise<Schemas['AnnouncementAudience'][]>} */
export function fetchAnnouncementAudiences() {
  return callApi('GET /organizer/announcements/audiences');
}

/**
 * @param {Schemas['AnnouncementDraft']} draft
 * @returns {Promise<Schemas['Announcement']>}
 */
export function sendAnnouncement(draft) {
  return callApi('POST /organizer/announcements', { body: draft });
}
