import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Tag } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useUnsyncedLeadCount } from '../../../hooks/useLeadQueue';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useSessions } from '../../../hooks/useProgramme';
import { tones } from '../../../theme';

function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />
  );
}

export function SummitMenu({ userId }) {
  const { t } = useTranslation();
  const { data: sessions = [] } = useSessions();
  const isSpeaker = sessions.some(({ speakerIds }) =>
    speakerIds.includes(userId),
  );
  return (
    <ListGroup title={t('me.menu.summit')}>
      {isSpeaker && (
        <LinkRow
          routeName="MySessions"
          icon="mic-outline"
          label={t('me.menu.sessions')}
          hint={t('me.menu.sessionsHint')}
        />
      )}
      <LinkRow
        routeName="MySchedule"
        icon="star-outline"
        label={t('me.menu.schedule')}
      />
      <LinkRow
        routeName="MyWorkshops"
        icon="ticket-outline"
        label={t('me.menu.workshops')}
      />
      <LinkRow
        routeName="MyMeetings"
        icon="people-outline"
        label={t('me.menu.meetings')}
      />
      <LinkRow
        routeName="ShareGraphic"
        icon="image-outline"
        label={t('me.shareGraphic.title')}
        hint={t('me.menu.shareGraphicHint')}
      />
    </ListGroup>
  );
}

export function ExhibitorMenu() {
  const { t } = useTranslation();
  const count = useUnsyncedLeadCount();
  return (
    <ListGroup title={t('me.menu.exhibitorTools')}>
      <LinkRow
        routeName="LeadScanner"
        icon="scan-outline"
        label={t('me.menu.scanner')}
      />
      <LinkRow
        routeName="Leads"
        icon="id-card-outline"
        label={t('me.menu.leads')}
        trailing={
          count > 0 && (
            <Tag
              tone={tones.pending}
              label={t('me.menu.unsynced', { count })}
            />
          )
        }
      />
      <LinkRow
        routeName="Reports"
        icon="bar-chart-outline"
        label={t('me.menu.reports')}
      />
      <LinkRow
        routeName="EditStand"
        icon="storefront-outline"
        label={t('me.menu.stand')}
      />
    </ListGroup>
  );
}

export function OrganizerMenu() {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('me.menu.organizerTools')}>
      <LinkRow
        routeName="Organizer"
        icon="briefcase-outline"
        label={t('me.menu.organizer')}
        hint={t('me.menu.organizerHint')}
      />
    </ListGroup>
  );
}

export function SettingsMenu() {
  const { t } = useTranslation();
  const { passkeys } = useAdapters();
  const permission = useNotificationPermission();
  const needsAttention =
    permission && !(permission.isGranted && permission.hasExactAlarms);
  return (
    <ListGroup title={t('me.menu.settings')}>
      <LinkRow
        routeName="NotificationSettings"
        icon="notifications-outline"
        label={t('notifications.settings.title')}
        tone={needsAttention ? tones.pending : undefined}
        hint={needsAttention && t('me.menu.notificationsLimited')}
      />
      {passkeys.isSupported() && (
        <LinkRow
          routeName="Passkeys"
          icon="finger-print-outline"
          label={t('me.menu.passkeys')}
        />
      )}
      <LinkRow
        routeName="BlockedUsers"
        icon="ban-outline"
        label={t('me.menu.blockedUsers')}
      />
      <LinkRow
        routeName="EventInfo"
        icon="information-circle-outline"
        label={t('me.eventInfo.title')}
      />
    </ListGroup>
  );
}
