import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, IconTile, Row, Tag } from '../../../components';
import { tones } from '../../../theme';
import { SentTime } from './SentTime';

const TILES_BY_KIND = {
  reminder: { icon: 'alarm-outline', tone: tones.green },
  announcement: { icon: 'megaphone-outline', tone: tones.blue },
  programme_change: { icon: 'swap-horizontal-outline', tone: tones.amber },
  seat: { icon: 'ticket-outline', tone: tones.teal },
  meeting: { icon: 'people-outline', tone: tones.violet },
};

export function NotificationCard({ notification, isNew, onPress }) {
  const { t } = useTranslation();
  const { kind, title, body, sentAt } = notification;
  const tile = TILES_BY_KIND[kind];
  return (
    <Card onPress={onPress}>
      <Row gap="md" style={styles.content}>
        <IconTile {...tile} />
        <Column fills gap="xs">
          <Row isSpread wraps>
            <AppText variant="overline" color={tile.tone.color}>
              {t(`notifications.kinds.${kind}`)}
            </AppText>
            <Row>
              {isNew && (
                <Tag
                  hasDot
                  label={t('notifications.inbox.new')}
                  style={styles.tag}
                />
              )}
              <SentTime sentAt={sentAt} />
            </Row>
          </Row>
          <AppText variant="cardTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            numberOfLines={kind === 'announcement' ? 3 : undefined}
          >
            {body}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  tag: { marginVertical: -4 },
});
