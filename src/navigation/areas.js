import { agendaArea } from '../screens/agenda';
import { authArea } from '../screens/auth';
import { chatArea } from '../screens/chat';
import { expoArea } from '../screens/expo';
import { homeArea } from '../screens/home';
import { importsArea } from '../screens/imports';
import { leadsArea } from '../screens/leads';
import { liveArea } from '../screens/live';
import { meArea } from '../screens/me';
import { networkingArea } from '../screens/networking';
import { notificationsArea } from '../screens/notifications';
import { organizerArea } from '../screens/organizer';
import { passkeysArea } from '../screens/passkeys';

/**
 * Each area declares any of:
 * - `screens`, `exhibitorScreens`, `organizerScreens`: route name to component, by who may open it
 * - `tab`: `{name, icon, component, useBadgeCount?}`; tabs appear in this order
 * - `BackgroundSync`: a component that is mounted for as long as the user is signed in
 */
export const areas = {
  home: homeArea,
  agenda: agendaArea,
  networking: networkingArea,
  chat: chatArea,
  expo: expoArea,
  me: meArea,
  auth: authArea,
  passkeys: passkeysArea,
  live: liveArea,
  leads: leadsArea,
  notifications: notificationsArea,
  organizer: organizerArea,
  imports: importsArea,
};
