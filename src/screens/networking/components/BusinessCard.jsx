import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, HeroCard, Tag } from '../../../components';
import { colors, radii, spacing, tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';

export function BusinessCard({ person }) {
  const { t } = useTranslation();
  const details = joinDetails(person.title, person.company);
  return (
    <HeroCard gap="xs" style={styles.card}>
      <View style={styles.ring}>
        <Avatar person={person} size={88} />
      </View>
      <AppText
        role="heading"
        variant="heading"
        color={colors.onAccent}
        isCentered
      >
        {person.name}
      </AppText>
      {Boolean(details) && (
        <AppText variant="bodySmall" color={colors.onAccent} isCentered>
          {details}
        </AppText>
      )}
      <Tag
        label={t(`common.roles.${person.role}`)}
        tone={tones.onAccent}
        style={styles.role}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  ring: {
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccentTrack,
  },
  role: { marginTop: spacing.xs },
});
