import { CategoriesScreen } from './CategoriesScreen';
import { FirstRunRedirect } from './components/FirstRunRedirect';
import { EventDetailsScreen } from './EventDetailsScreen';
import { OverviewScreen } from './OverviewScreen';
import { ParticipantEditorScreen } from './ParticipantEditorScreen';
import { ParticipantScreen } from './ParticipantScreen';
import { ParticipantsScreen } from './ParticipantsScreen';
import { ProgrammeScreen } from './ProgrammeScreen';
import { RosterScreen } from './RosterScreen';
import { SessionEditorScreen } from './SessionEditorScreen';

export const organizerArea = {
  organizerScreens: {
    Organizer: OverviewScreen,
    OrganizerCategories: CategoriesScreen,
    OrganizerEvent: EventDetailsScreen,
    OrganizerParticipant: ParticipantScreen,
    OrganizerParticipantEditor: ParticipantEditorScreen,
    OrganizerParticipants: ParticipantsScreen,
    OrganizerProgramme: ProgrammeScreen,
    OrganizerRoster: RosterScreen,
    OrganizerSessionEditor: SessionEditorScreen,
  },
  BackgroundSync: FirstRunRedirect,
};
