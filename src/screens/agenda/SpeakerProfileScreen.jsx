import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Avatar,
  Card,
  DetailSkeleton,
  EmptyState,
  Header,
  QueryView,
  ScrollScreen,
  SectionHeader,
} from '../../components';
import { useCurrentUser } from '../../hooks/useAccount';
import { useSessions } from '../../hooks/useProgramme';
import { useSessionRowProps } from '../../hooks/useSessionRowProps';
import { spacing } from '../../theme';
import { isSpeakerOf } from '../../utils/agenda';
import { joinDetails } from '../../utils/text';
import { ContactButtons } from '../networking/components/ContactButtons';
import { SessionRow } from './components/SessionRow';

/** Built from the cached programme, so that it opens offline. */
export function SpeakerProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const currentUser = useCurrentUser();
  const sessionsQuery = useSessions();
  const getRowProps = useSessionRowProps();
  const sessions = (sessionsQuery.data ?? []).filter(session =>
    isSpeakerOf(session, userId),
  );
  const speaker = sessions[0]?.speakers.find(({ id }) => id === userId);

  return (
    <ScrollScreen
      header={<Header title={t('agenda.speaker.title')} />}
      footer={
        speaker &&
        userId !== currentUser.id && <ContactButtons person={speaker} />
      }
    >
      <QueryView
        query={sessionsQuery}
        skeleton={<DetailSkeleton heroHeight={220} />}
      >
        {() =>
          speaker ? (
            <>
              <SpeakerCard speaker={speaker} />
              <SectionHeader title={t('agenda.speaker.sessions')} />
              {sessions.map(session => (
                <SessionRow
                  key={session.id}
                  showsDay
                  {...getRowProps(session)}
                />
              ))}
            </>
          ) : (
            <EmptyState
              icon="person-outline"
              title={t('agenda.speaker.missingTitle')}
              action={{
                label: t('agenda.openAgenda'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Agenda' }),
              }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}

function SpeakerCard({ speaker }) {
  return (
    <Card gap="xs" style={styles.card}>
      <Avatar person={speaker} size={88} style={styles.avatar} />
      <AppText role="heading" variant="heading" isCentered>
        {speaker.name}
      </AppText>
      <AppText variant="secondary" isCentered>
        {joinDetails(speaker.title, speaker.company)}
      </AppText>
      {Boolean(speaker.bio) && (
        <AppText variant="bodySmall" isCentered style={styles.bio}>
          {speaker.bio}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.lg },
  avatar: { marginBottom: spacing.sm },
  bio: { marginTop: spacing.sm },
});
