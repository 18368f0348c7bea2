import { AppText, Header } from '../../../components';
import { useSession } from '../../../hooks/useProgramme';

/** A header with the session's title below `title`. */
export function SessionScreenHeader({ title, sessionId }) {
  const { data: session } = useSession(sessionId);
  return (
    <Header>
      <AppText role="heading" variant="header" numberOfLines={1} isCentered>
        {title}
      </AppText>
      {session && (
        <AppText variant="caption" numberOfLines={1} isCentered>
          {session.title}
        </AppText>
      )}
    </Header>
  );
}
