import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, IconTile, Row } from '../../../components';
import { useUnreadMessageCount } from '../../../hooks/useChat';
import { useMeetingCount } from '../../../hooks/useMeetings';
import { spacing } from '../../../theme';

export function CountTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <CountTile
        icon="chatbubbles-outline"
        count={useUnreadMessageCount()}
        label={t('home.unread')}
        onPress={() => navigation.navigate('Chat')}
      />
      <CountTile
        icon="people-outline"
        count={useMeetingCount()}
        label={t('home.meetings')}
        onPress={() => navigation.navigate('MyMeetings')}
      />
    </Row>
  );
}

function CountTile({ icon, count, label, onPress }) {
  return (
    <Card
      aria-label={`${count} ${label}`}
      style={styles.tile}
      onPress={onPress}
    >
      <Row gap="md">
        <IconTile icon={icon} />
        <Column fills>
          <AppText variant="heading">{count}</AppText>
          <AppText variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingRight: spacing.xs },
});
