import { useExhibitors } from '../../hooks/useExpo';
import { EditStandScreen } from './EditStandScreen';
import { ExhibitorDetailScreen } from './ExhibitorDetailScreen';
import { ExhibitorEditorScreen } from './ExhibitorEditorScreen';
import { ExpoScreen } from './ExpoScreen';
import { HallMapScreen } from './HallMapScreen';
import { OrganizerExhibitorsScreen } from './OrganizerExhibitorsScreen';

/** Keeps the guide cached, so that it opens offline even if it was never opened online. */
function ExhibitorSync() {
  useExhibitors();
  return null;
}

export const expoArea = {
  tab: { name: 'Expo', icon: 'storefront', component: ExpoScreen },
  screens: { ExhibitorDetail: ExhibitorDetailScreen, HallMap: HallMapScreen },
  exhibitorScreens: { EditStand: EditStandScreen },
  organizerScreens: {
    OrganizerExhibitors: OrganizerExhibitorsScreen,
    ExhibitorEditor: ExhibitorEditorScreen,
  },
  BackgroundSync: ExhibitorSync,
};
