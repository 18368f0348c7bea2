import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  Touchable,
} from '../../../components';
import { useRatingInvitation } from '../../../hooks/useRatingInvitation';
import { colors, spacing, tones } from '../../../theme';

export function RatingInvitation({ plan, now, onRate }) {
  const { t } = useTranslation();
  const { session, closeInvitation } = useRatingInvitation(plan, now);
  if (!session) {
    return null;
  }

  function rateSession() {
    closeInvitation();
    onRate(session);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('home.ratingInvitation.rate', { title: session.title })}
        style={styles.invitation}
        onPress={rateSession}
      >
        <Row gap="md">
          <IconTile icon="star" tone={tones.amber} />
          <Column fills>
            <AppText variant="overline">
              {t('home.ratingInvitation.label')}
            </AppText>
            <AppText variant="cardTitle" numberOfLines={2}>
              {session.title}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      <IconButton
        icon="close"
        label={t('home.ratingInvitation.dismiss')}
        color={colors.secondary}
        onPress={closeInvitation}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  invitation: { flex: 1 },
});
