import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useSchedule } from '../../../hooks/useSchedule';
import { useToggleStar } from '../../../hooks/useToggleStar';
import { isSpeakerOf } from '../../../utils/agenda';
import { WorkshopActions } from './WorkshopActions';

/** The main action of `session`: its questions for a speaker or while it is live, otherwise a seat or a star. */
export function SessionFooter({ session, isLive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const toggleStar = useToggleStar();
  const { starredIds, reservedIds } = useSchedule();
  const isSpeaking = isSpeakerOf(session, user.id);
  const isWorkshop = session.type === 'workshop';

  // A workshop keeps its seat actions, except for a speaker who has no seat to cancel.
  if (isWorkshop && (!isSpeaking || reservedIds.has(session.id))) {
    return <WorkshopActions session={session} />;
  }
  if (isSpeaking || isLive) {
    return (
      <Button
        icon="chatbubble-ellipses-outline"
        label={t(isSpeaking ? 'home.seeQuestions' : 'home.ask')}
        onPress={() =>
          navigation.navigate('Questions', { sessionId: session.id })
        }
      />
    );
  }
  const isStarred = starredIds.has(session.id);
  return (
    <Button
      variant={isStarred ? 'secondary' : 'primary'}
      icon={isStarred ? 'star' : 'star-outline'}
      label={t(isStarred ? 'agenda.session.remove' : 'agenda.session.add')}
      onPress={() => toggleStar(session)}
    />
  );
}
