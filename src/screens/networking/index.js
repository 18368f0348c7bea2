import {
  useIncomingRequestCount,
  useMeetingSync,
} from '../../hooks/useMeetings';
import { MeetingRequestScreen } from './MeetingRequestScreen';
import { MyMeetingsScreen } from './MyMeetingsScreen';
import { NetworkingScreen } from './NetworkingScreen';
import { ProfileScreen } from './ProfileScreen';

function MeetingSync() {
  useMeetingSync();
  return null;
}

export const networkingArea = {
  tab: {
    name: 'Networking',
    icon: 'people',
    component: NetworkingScreen,
    useBadgeCount: useIncomingRequestCount,
  },
  screens: {
    Profile: ProfileScreen,
    MeetingRequest: MeetingRequestScreen,
    MyMeetings: MyMeetingsScreen,
  },
  BackgroundSync: MeetingSync,
};
