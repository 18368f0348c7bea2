import { useUnreadMessageCount } from '../../hooks/useChat';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ChatScreen } from './ChatScreen';
import { ChatSync } from './ChatSync';
import { ConversationScreen } from './ConversationScreen';
import { ModerationScreen } from './ModerationScreen';

export const chatArea = {
  tab: {
    name: 'Chat',
    icon: 'chatbubbles',
    component: ChatScreen,
    useBadgeCount: useUnreadMessageCount,
  },
  screens: {
    Conversation: ConversationScreen,
    BlockedUsers: BlockedUsersScreen,
  },
  organizerScreens: { Moderation: ModerationScreen },
  BackgroundSync: ChatSync,
};
