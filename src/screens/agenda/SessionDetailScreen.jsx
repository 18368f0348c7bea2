import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  DetailSkeleton,
  EmptyState,
  Header,
  PersonCard,
  QueryView,
  ScrollScreen,
  SectionHeader,
} from '../../components';
import { useCurrentUser } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useProgramme';
import { useSchedule } from '../../hooks/useSchedule';
import { useToggleStar } from '../../hooks/useToggleStar';
import { isSpeakerOf } from '../../utils/agenda';
import { acceptsFeedback } from '../../utils/questions';
import { hasEnded, isInProgress } from '../../utils/time';
import { RatingCard } from '../live/components/RatingCard';
import { SessionLiveRows } from '../live/components/SessionLiveRows';
import { SessionFooter } from './components/SessionFooter';
import { SessionHero } from './components/SessionHero';
import { SessionNotices } from './components/SessionNotices';
import { SessionToolbar } from './components/SessionToolbar';
import { StarButton } from './components/StarButton';

export function SessionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const sessionQuery = useSession(route.params.sessionId);
  if (sessionQuery.data) {
    return <SessionDetail session={sessionQuery.data} />;
  }
  return (
    <ScrollScreen header={<Header title={t('agenda.session.title')} />}>
      <QueryView query={sessionQuery} skeleton={<DetailSkeleton />}>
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
  const isSpeaking = isSpeakerOf(session, useCurrentUser().id);
  const isLive = isInProgress(session, now);
  const isActive = acceptsFeedback(session);

  return (
    <ScrollScreen
      hasDarkHeader
      header={
        <SessionToolbar sessionId={session.id}>
          {!isSpeaking && (
            <StarButton
              session={session}
              isStarred={isStarred}
              isOnAccent
              onToggle={toggleStar}
            />
          )}
        </SessionToolbar>
      }
      footer={
        isActive &&
        !hasEnded(session, now) && (
          <SessionFooter session={session} isLive={isLive} />
        )
      }
    >
      <SessionHero session={session} isLive={isLive} />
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
