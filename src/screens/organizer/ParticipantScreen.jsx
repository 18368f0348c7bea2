import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailSkeleton,
  Header,
  ListGroup,
  ListRow,
  PersonCard,
  ScrollScreen,
} from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useCurrentUser } from '../../hooks/useAccount';
import {
  useLiftSuspension,
  useParticipant,
  useReissueBadge,
  useSuspendParticipant,
} from '../../hooks/useParticipants';
import { formatBadgeCode } from '../../utils/text';
import { BadgeSheet } from './components/BadgeSheet';
import { ConfirmedRow } from './components/ConfirmedRow';
import { ItemQueryScreen } from './components/ItemQueryScreen';
import { ParticipantTags } from './components/ParticipantTags';

export function ParticipantScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { userId } = route.params;
  const isOwnRegistration = useCurrentUser().id === userId;
  const query = useParticipant(userId);
  const reissueBadge = useReissueBadge();
  const suspend = useSuspendParticipant();
  const liftSuspension = useLiftSuspension();
  const [isPrinting, setIsPrinting] = useState(false);
  const participant = query.data;
  const header = <Header title={t('organizer.participant.title')} />;

  if (!participant) {
    return (
      <ItemQueryScreen
        header={header}
        query={query}
        skeleton={<DetailSkeleton heroHeight={100} />}
      />
    );
  }

  const openEditor = () =>
    navigation.navigate('OrganizerParticipantEditor', { userId });

  function renderAction(name, mutation, rowProps) {
    const textKey = `organizer.participant.${name}`;
    const onSuccess = () => showToast(t(`${textKey}.done`));
    return (
      <ConfirmedRow
        textKey={textKey}
        onConfirm={() => mutation.mutate(userId, { onSuccess })}
        {...rowProps}
      />
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          icon="print-outline"
          label={t('organizer.badges.printOne')}
          onPress={() => setIsPrinting(true)}
        />
      }
      onRefresh={query.refetch}
    >
      <PersonCard person={participant} avatarSize={64}>
        <ParticipantTags participant={participant} />
      </PersonCard>
      <ListGroup title={t('organizer.participant.registration')}>
        <ListRow
          icon="mail-outline"
          label={t('organizer.participant.fields.email')}
          hint={participant.email ?? t('organizer.participant.noEmail')}
          onPress={openEditor}
        />
        <ListRow
          icon="create-outline"
          label={t('organizer.participant.edit')}
          onPress={openEditor}
        />
      </ListGroup>
      <ListGroup title={t('organizer.participant.badge')}>
        <ListRow
          icon="qr-code-outline"
          label={formatBadgeCode(participant.badgeCode)}
          hint={t('organizer.participant.badgeCode')}
        />
        {renderAction('reissue', reissueBadge, { icon: 'refresh-outline' })}
      </ListGroup>
      {!isOwnRegistration && (
        <ListGroup>
          {participant.suspendedAt
            ? renderAction('liftSuspension', liftSuspension, {
                icon: 'lock-open-outline',
              })
            : renderAction('suspend', suspend, {
                icon: 'ban-outline',
                isDestructive: true,
              })}
        </ListGroup>
      )}
      {isPrinting && (
        <BadgeSheet
          participant={participant}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </ScrollScreen>
  );
}
