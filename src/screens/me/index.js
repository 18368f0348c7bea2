import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EventInfoScreen } from './EventInfoScreen';
import { MeScreen } from './MeScreen';
import { ShareGraphicScreen } from './ShareGraphicScreen';

export const meArea = {
  tab: { name: 'Me', icon: 'person-circle', component: MeScreen },
  screens: {
    ShareGraphic: ShareGraphicScreen,
    EventInfo: EventInfoScreen,
    DeleteAccount: DeleteAccountScreen,
  },
};
