export const notificationsArea = {};
