import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  AppText,
  Avatar,
  Column,
  HeroCard,
  Logo,
  Row,
  Tag,
} from '../../../components';
import { useEvent } from '../../../hooks/useEvent';
import { colors, radii, spacing, tones } from '../../../theme';
import { createAppQrText } from '../../../utils/badgeCodes';
import { formatBadgeCode, joinDetails } from '../../../utils/text';

const QR_SIZE = 176;

/** The user's digital badge. It needs no connection. */
export function QrCard({ user }) {
  const { t } = useTranslation();
  const event = useEvent();
  const subtitle = joinDetails(user.title, user.company);
  return (
    <HeroCard gap="md">
      <Row>
        <Logo size={24} />
        <AppText
          variant="control"
          color={colors.onAccent}
          style={styles.eventName}
        >
          {event.name}
        </AppText>
        <Tag label={t(`common.roles.${user.role}`)} tone={tones.onAccent} />
      </Row>
      <Column gap="xs" style={styles.person}>
        <Avatar person={user} size={68} />
        <AppText variant="heading" color={colors.onAccent} isCentered>
          {user.name}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="secondary"
            color={colors.onAccent}
            isCentered
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      <View style={styles.panel}>
        <View
          accessible
          role="img"
          aria-label={t('leads.card.qrLabel')}
          style={styles.quietZone}
        >
          <QRCode
            value={createAppQrText(user.badgeCode)}
            size={QR_SIZE}
            color={colors.text}
          />
        </View>
        <AppText selectable variant="cardTitle" isCentered style={styles.code}>
          {formatBadgeCode(user.badgeCode)}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  eventName: { flex: 1 },
  person: { alignItems: 'center' },
  panel: {
    alignSelf: 'center',
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  quietZone: { padding: spacing.xl, paddingBottom: spacing.card },
  code: { letterSpacing: 2 },
});
