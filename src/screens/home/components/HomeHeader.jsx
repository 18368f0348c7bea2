import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Avatar,
  Column,
  IconButton,
  Row,
  Touchable,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useEventTime } from '../../../hooks/useEvent';
import { useUnreadNotificationCount } from '../../../hooks/useNotifications';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { getFirstName } from '../../../utils/text';

function getDayPeriod(hour) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const eventTime = useEventTime();
  const unreadCount = useUnreadNotificationCount();
  const day = eventTime.getDay(now);
  const date = eventTime.format(now, 'dddd D MMMM');
  const period = getDayPeriod(Number(eventTime.format(now, 'H')));

  return (
    <Row style={styles.header}>
      <Touchable
        aria-label={t('home.profile')}
        onPress={() => navigation.navigate('EditProfile')}
      >
        <Avatar person={user} size={MIN_TOUCH_SIZE} />
      </Touchable>
      <Column fills>
        <AppText variant="caption" numberOfLines={1}>
          {day ? t('common.dayLabel', { day, date }) : date}
        </AppText>
        <AppText role="heading" variant="section" numberOfLines={2}>
          {t(`home.greeting.${period}`, { name: getFirstName(user.name) })}
        </AppText>
      </Column>
      <IconButton
        isOutlined
        icon="qr-code-outline"
        label={t('home.qrCard')}
        onPress={() => navigation.navigate('MyQrCard')}
      />
      <IconButton
        isOutlined
        icon="notifications-outline"
        label={t('home.inbox')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.gutter },
});
