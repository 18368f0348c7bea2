import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  HeroCard,
  Icon,
  Row,
  SwitchRow,
} from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useCurrentUser, useUpdateProfile } from '../../../hooks/useAccount';
import { colors, spacing } from '../../../theme';

const BENEFIT_ICONS = {
  found: 'sparkles-outline',
  messages: 'chatbubbles-outline',
  meetings: 'calendar-outline',
};

/** What networking offers, with the switch that joins it. Null once the user has joined. */
export function JoinNetworkingCard() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();

  function joinNetworking() {
    updateProfile.mutate(
      { networkingOptIn: true },
      { onSuccess: () => showToast(t('networking.join.joined')) },
    );
  }

  if (user.networkingOptIn) {
    return null;
  }
  return (
    <HeroCard>
      <AppText role="heading" variant="heading" color={colors.onAccent}>
        {t('networking.join.title')}
      </AppText>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <Row key={benefit}>
          <Icon name={icon} size={17} color={colors.onAccent} />
          <AppText variant="bodySmall" color={colors.onAccent}>
            {t(`networking.join.benefits.${benefit}`)}
          </AppText>
        </Row>
      ))}
      <Card style={styles.switchCard}>
        <SwitchRow
          label={t('networking.join.switch')}
          hint={t('networking.join.hint')}
          value={updateProfile.isPending}
          disabled={updateProfile.isPending}
          onChange={joinNetworking}
        />
      </Card>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  switchCard: { marginTop: spacing.sm, paddingVertical: 0 },
});
