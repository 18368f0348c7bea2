import { LiveSync } from './LiveSync';
import { MySessionsScreen } from './MySessionsScreen';
import { OrganizerPollsScreen } from './OrganizerPollsScreen';
import { OrganizerQuestionsScreen } from './OrganizerQuestionsScreen';
import { OrganizerRatingsScreen } from './OrganizerRatingsScreen';
import { PollEditorScreen } from './PollEditorScreen';
import { PollScreen } from './PollScreen';
import { QuestionsScreen } from './QuestionsScreen';
import { SessionFeedbackScreen } from './SessionFeedbackScreen';
import { SessionPollsScreen } from './SessionPollsScreen';

export const liveArea = {
  screens: {
    Questions: QuestionsScreen,
    Poll: PollScreen,
    SessionPolls: SessionPollsScreen,
    MySessions: MySessionsScreen,
    SessionFeedback: SessionFeedbackScreen,
  },
  organizerScreens: {
    OrganizerPolls: OrganizerPollsScreen,
    PollEditor: PollEditorScreen,
    OrganizerRatings: OrganizerRatingsScreen,
    OrganizerSessionFeedback: SessionFeedbackScreen,
    OrganizerQuestions: OrganizerQuestionsScreen,
  },
  BackgroundSync: LiveSync,
};
