import { AgendaScreen } from './AgendaScreen';
import { MyScheduleScreen } from './MyScheduleScreen';
import { MyWorkshopsScreen } from './MyWorkshopsScreen';
import { ScheduleSync } from './ScheduleSync';
import { SessionDetailScreen } from './SessionDetailScreen';
import { SpeakerProfileScreen } from './SpeakerProfileScreen';

export const agendaArea = {
  tab: { name: 'Agenda', icon: 'calendar', component: AgendaScreen },
  screens: {
    MySchedule: MyScheduleScreen,
    MyWorkshops: MyWorkshopsScreen,
    SessionDetail: SessionDetailScreen,
    SpeakerProfile: SpeakerProfileScreen,
  },
  BackgroundSync: ScheduleSync,
};
