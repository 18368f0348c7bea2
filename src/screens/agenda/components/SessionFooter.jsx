import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useSchedule } from '../../../hooks/useSchedule';
import { useToggleStar } from '../../../hooks/useToggleStar';
import { isSpeakerOf } from '../../../utils/agenda';
import { WorkshopActions } from './WorkshopActions';

/** The main action of `session`: its questions for a speaker, otherwise a seat or a star. */
export function SessionFooter({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const toggleStar = useToggleStar();
  const { starredIds, reservedIds } = useSchedule();

  // A speaker who holds a seat must still be able to cancel it.
  if (isSpeakerOf(session, user.id) && !reservedIds.has(session.id)) {
    return (
      <Button
        icon="chatbubble-ellipses-outline"
        label={t('home.seeQuestions')}
        onPress={() =>
          navigation.navigate('Questions', { sessionId: session.id })
        }
      />
    );
  }
  if (session.type === 'workshop') {
    return <WorkshopActions session={session} />;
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
