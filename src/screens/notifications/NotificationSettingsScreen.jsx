import { useTranslation } from 'react-i18next';

import {
  Header,
  ListGroup,
  ListSkeleton,
  Notice,
  QueryView,
  ScrollScreen,
  SwitchRow,
} from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import {
  useAllowNotifications,
  useNotificationPermission,
} from '../../hooks/useNotificationPermission';
import {
  useNotificationSettings,
  useUpdateNotificationSetting,
} from '../../hooks/useNotifications';
import { tones } from '../../theme';

const ICONS_BY_SETTING = {
  reminders: 'alarm-outline',
  messages: 'chatbubbles-outline',
  meetingUpdates: 'people-outline',
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  const updateSetting = useUpdateNotificationSetting();
  return (
    <ScrollScreen header={<Header title={t('notifications.settings.title')} />}>
      <PermissionNotice areRemindersOn={query.data?.reminders} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {settings => (
          <ListGroup title={t('notifications.settings.groupTitle')}>
            {Object.entries(ICONS_BY_SETTING).map(([name, icon]) => (
              <SwitchRow
                key={name}
                icon={icon}
                label={t(`notifications.settings.${name}`)}
                hint={t(`notifications.settings.${name}Hint`)}
                value={settings[name]}
                onChange={isOn => updateSetting.mutate({ name, isOn })}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      <Notice
        tone={tones.neutral}
        message={t('notifications.settings.alwaysDelivered')}
      />
    </ScrollScreen>
  );
}

function PermissionNotice({ areRemindersOn }) {
  const { t } = useTranslation();
  const { pushGateway } = useAdapters();
  const { showError } = useFeedback();
  const permission = useNotificationPermission();
  const allowNotifications = useAllowNotifications();

  if (permission?.isGranted === false) {
    return (
      <Notice
        icon="notifications-off-outline"
        message={t('notifications.settings.denied')}
        action={{
          label: t('common.openSettings'),
          onPress: () => allowNotifications().catch(showError),
        }}
      />
    );
  }
  if (permission?.hasExactAlarms === false && areRemindersOn) {
    return (
      <Notice
        icon="time-outline"
        message={t('notifications.settings.inexactAlarms')}
        action={{
          label: t('common.openSettings'),
          onPress: () => pushGateway.openAlarmSettings().catch(showError),
        }}
      />
    );
  }
  return null;
}
