import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  EmptyState,
  Header,
  PersonCard,
  QueryView,
  ScrollScreen,
  SectionHeader,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useProgramme';
import { useSchedule } from '../../hooks/useSchedule';
import { useToggleStar } from '../../hooks/useToggleStar';
import { acceptsFeedback } from '../../utils/questions';
import { hasEnded, isInProgress } from '../../utils/time';
import { RatingCard } from '../live/components/RatingCard';
import { SessionLiveRows } from '../live/components/SessionLiveRows';
import { SessionHero } from './components/SessionHero';
import { SessionNotices } from './components/SessionNotices';
import { WorkshopActions } from './components/WorkshopActions';

export function SessionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const sessionQuery = useSession(route.params.sessionId);
  if (sessionQuery.data) {
    return <SessionDetail session={sessionQuery.data} />;
  }
  return (
    <ScrollScreen header={<Header title={t('agenda.session.title')} />}>
      <QueryView query={sessionQuery}>
        {() => (
          <EmptyState
            icon="calendar-outline"
            title={t('agenda.session.missingTitle')}
            action={{
              label: t('agenda.openAgenda'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Agenda' }),
            }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function SessionDetail({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const toggleStar = useToggleStar();
  const isStarred = useSchedule().starredIds.has(session.id);
  const isActive = acceptsFeedback(session);

  const footer =
    session.type === 'workshop' ? (
      <WorkshopActions session={session} />
    ) : (
      <Button
        variant={isStarred ? 'secondary' : 'primary'}
        icon={isStarred ? 'star' : 'star-outline'}
        label={t(isStarred ? 'agenda.session.remove' : 'agenda.session.add')}
        onPress={() => toggleStar(session)}
      />
    );

  return (
    <ScrollScreen
      hasDarkHeader
      header={
        <SessionHero
          session={session}
          isLive={isInProgress(session, now)}
          isStarred={isStarred}
          onToggleStar={toggleStar}
        />
      }
      footer={isActive && !hasEnded(session, now) && footer}
    >
      <SessionNotices session={session} />
      {session.speakers.map(speaker => (
        <PersonCard
          key={speaker.id}
          person={speaker}
          onPress={() =>
            navigation.push('SpeakerProfile', { userId: speaker.id })
          }
        />
      ))}
      {Boolean(session.description) && (
        <Column gap="xs">
          <SectionHeader title={t('agenda.session.about')} />
          <AppText selectable>{session.description}</AppText>
        </Column>
      )}
      {isActive && (
        <>
          <SessionLiveRows session={session} />
          <RatingCard session={session} />
        </>
      )}
    </ScrollScreen>
  );
}
