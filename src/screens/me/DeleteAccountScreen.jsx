import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  Header,
  ListGroup,
  ListRow,
  Notice,
  ScrollScreen,
} from '../../components';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useCurrentUser } from '../../hooks/useAccount';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useUnsyncedLeadCount } from '../../hooks/useLeadQueue';
import { tones } from '../../theme';

const REMOVED_DATA_ICONS = {
  profile: 'person-outline',
  plans: 'calendar-outline',
};
const RETAINED_DATA_ICONS = {
  contributions: 'chatbubbles-outline',
  leads: 'storefront-outline',
};

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { email } = useCurrentUser();
  const unsyncedCount = useUnsyncedLeadCount();
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('me.deleteAccount.confirmTitle'),
      body: t('me.deleteAccount.confirmBody'),
      confirmLabel: t('me.deleteAccount.confirmAction'),
      cancelLabel: t('me.deleteAccount.confirmCancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate();
    }
  }

  return (
    <ScrollScreen
      header={<Header title={t('me.deleteAccount.title')} />}
      footer={
        <Button
          variant="danger"
          label={t('me.deleteAccount.action')}
          isBusy={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('me.deleteAccount.heading')}
        </AppText>
        <AppText variant="bodySmall">
          {t('me.deleteAccount.intro', { email })}
        </AppText>
      </Column>
      {unsyncedCount > 0 && (
        <Notice
          icon="cloud-offline-outline"
          message={t('me.deleteAccount.unsynced', { count: unsyncedCount })}
        />
      )}
      <DataGroup
        title={t('me.deleteAccount.removedTitle')}
        icons={REMOVED_DATA_ICONS}
        tone={tones.danger}
      />
      <DataGroup
        title={t('me.deleteAccount.keptTitle')}
        icons={RETAINED_DATA_ICONS}
        tone={tones.neutral}
      />
    </ScrollScreen>
  );
}

function DataGroup({ title, icons, tone }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={title}>
      {Object.entries(icons).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          label={t(`me.deleteAccount.${name}`)}
          hint={t(`me.deleteAccount.${name}Hint`)}
        />
      ))}
    </ListGroup>
  );
}
