import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  CardList,
  EmptyState,
  Header,
  HeroCard,
  PersonCard,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Tag,
} from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useEventTime } from '../../hooks/useEvent';
import { useReleaseSeat, useRoster } from '../../hooks/useOrganizer';
import { useSession } from '../../hooks/useProgramme';
import { colors, spacing, tones } from '../../theme';
import { joinDetails } from '../../utils/text';

export function RosterScreen({ route }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const { sessionId } = route.params;
  const session = useSession(sessionId).data;
  const query = useRoster(sessionId);
  const releaseSeat = useReleaseSeat(sessionId);

  async function confirmRelease({ id, name }) {
    const isConfirmed = await requestConfirmation({
      title: t('organizer.roster.releaseTitle', { name }),
      body: t('organizer.roster.releaseBody'),
      confirmLabel: t('organizer.roster.releaseConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      releaseSeat.mutate(id, {
        onSuccess: () => showToast(t('organizer.roster.released')),
      });
    }
  }

  function renderPerson({ item: person }) {
    if (person.position) {
      return <WaitingPersonCard person={person} />;
    }
    const releaseButton = (
      <Button
        variant="dangerText"
        isCompact
        label={t('organizer.roster.release')}
        aria-label={t('organizer.roster.releaseFor', { name: person.name })}
        isBusy={releaseSeat.isPending && releaseSeat.variables === person.id}
        onPress={() => confirmRelease(person)}
      />
    );
    return (
      <PersonCard person={person} avatarSize={40} trailing={releaseButton} />
    );
  }

  return (
    <Screen header={<Header title={t('organizer.roster.title')} />}>
      <QueryView query={query} isPadded>
        {roster => (
          <CardList
            data={[
              ...roster.reserved,
              ...roster.waiting.map((person, index) => ({
                ...person,
                position: index + 1,
              })),
            ]}
            renderItem={renderPerson}
            ListHeaderComponent={
              session && <RosterSummary session={session} roster={roster} />
            }
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                title={t('organizer.roster.emptyTitle')}
                body={t('organizer.roster.emptyBody')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function WaitingPersonCard({ person }) {
  const { t } = useTranslation();
  return (
    <PersonCard person={person} avatarSize={40}>
      <Row style={styles.position}>
        <Tag
          tone={tones.pending}
          label={t('organizer.roster.position', { position: person.position })}
        />
      </Row>
    </PersonCard>
  );
}

function RosterSummary({ session, roster }) {
  const { t } = useTranslation();
  const { formatInterval } = useEventTime();
  const { capacity } = session;
  const reservedCount = roster.reserved.length;
  return (
    <HeroCard>
      <AppText variant="secondary" color={colors.onAccent}>
        {joinDetails(formatInterval(session), session.room)}
      </AppText>
      <AppText variant="header" color={colors.onAccent} numberOfLines={3}>
        {session.title}
      </AppText>
      <ProgressBar
        fraction={reservedCount / capacity}
        color={colors.onAccent}
        trackColor={colors.onAccentTrack}
      />
      <AppText variant="secondaryStrong" color={colors.onAccent}>
        {joinDetails(
          t('organizer.programme.seats', { reservedCount, capacity }),
          t('organizer.roster.waiting', { count: roster.waiting.length }),
        )}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  position: { marginTop: spacing.xs },
});
