import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Tag } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useUnsyncedLeadCount } from '../../../hooks/useLeadQueue';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useSessions } from '../../../hooks/useProgramme';
import { tones } from '../../../theme';
import { isSpeakerOf } from '../../../utils/agenda';

const ICONS_BY_ROUTE = {
  MySessions: 'mic-outline',
  MySchedule: 'star-outline',
  MyWorkshops: 'ticket-outline',
  MyMeetings: 'people-outline',
  ShareGraphic: 'image-outline',
  LeadScanner: 'scan-outline',
  Leads: 'id-card-outline',
  Reports: 'bar-chart-outline',
  EditStand: 'storefront-outline',
  Organizer: 'briefcase-outline',
  NotificationSettings: 'notifications-outline',
  Passkeys: 'finger-print-outline',
  BlockedUsers: 'ban-outline',
  EventInfo: 'information-circle-outline',
};

function LinkRow({ routeName, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ICONS_BY_ROUTE[routeName]}
      label={t(`me.menu.routes.${routeName}`)}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}

export function SummitMenu({ userId }) {
  const { t } = useTranslation();
  const { data: sessions = [] } = useSessions();
  const isSpeaker = sessions.some(session => isSpeakerOf(session, userId));
  return (
    <ListGroup title={t('me.menu.summit')}>
      {isSpeaker && (
        <LinkRow routeName="MySessions" hint={t('me.menu.sessionsHint')} />
      )}
      <LinkRow routeName="MySchedule" />
      <LinkRow routeName="MyWorkshops" />
      <LinkRow routeName="MyMeetings" />
      <LinkRow routeName="ShareGraphic" hint={t('me.menu.shareGraphicHint')} />
    </ListGroup>
  );
}

export function ExhibitorMenu() {
  const { t } = useTranslation();
  const count = useUnsyncedLeadCount();
  return (
    <ListGroup title={t('me.menu.exhibitorTools')}>
      <LinkRow routeName="LeadScanner" />
      <LinkRow
        routeName="Leads"
        trailing={
          count > 0 && (
            <Tag
              tone={tones.pending}
              label={t('me.menu.unsynced', { count })}
            />
          )
        }
      />
      <LinkRow routeName="Reports" />
      <LinkRow routeName="EditStand" />
    </ListGroup>
  );
}

export function OrganizerMenu() {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('me.menu.organizerTools')}>
      <LinkRow routeName="Organizer" hint={t('me.menu.organizerHint')} />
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
        tone={needsAttention ? tones.pending : undefined}
        hint={needsAttention && t('me.menu.notificationsLimited')}
      />
      {passkeys.isSupported() && <LinkRow routeName="Passkeys" />}
      <LinkRow routeName="BlockedUsers" />
      <LinkRow routeName="EventInfo" />
    </ListGroup>
  );
}
