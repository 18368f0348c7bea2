import { EditStandScreen } from './EditStandScreen';
import { ExhibitorDetailScreen } from './ExhibitorDetailScreen';
import { ExhibitorEditorScreen } from './ExhibitorEditorScreen';
import { ExpoScreen } from './ExpoScreen';
import { HallMapScreen } from './HallMapScreen';
import { OrganizerExhibitorsScreen } from './OrganizerExhibitorsScreen';

export const expoArea = {
  tab: { name: 'Expo', icon: 'storefront', component: ExpoScreen },
  screens: { ExhibitorDetail: ExhibitorDetailScreen, HallMap: HallMapScreen },
  exhibitorScreens: { EditStand: EditStandScreen },
  organizerScreens: {
    OrganizerExhibitors: OrganizerExhibitorsScreen,
    ExhibitorEditor: ExhibitorEditorScreen,
  },
};
