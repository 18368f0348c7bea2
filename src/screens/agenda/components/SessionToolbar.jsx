import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, GradientFill, IconButton, Row } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import { colors, spacing } from '../../../theme';

/** The fixed header above a `SessionHero`. `children` are further icon buttons. */
export function SessionToolbar({ sessionId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const accent = useAccent();
  const { role } = useCurrentUser();
  return (
    <Row
      isSpread
      style={[styles.toolbar, { paddingTop: insets.top + spacing.xs }]}
    >
      <GradientFill colors={accent.heroGradient} />
      <BackButton color={colors.onAccent} />
      <Row gap="xs">
        {role === 'organizer' && (
          <IconButton
            icon="create-outline"
            label={t('agenda.session.edit')}
            color={colors.onAccent}
            onPress={() =>
              navigation.navigate('OrganizerSessionEditor', { sessionId })
            }
          />
        )}
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The overlap hides a seam at fractional pixel positions.
  toolbar: { marginBottom: -1, padding: spacing.xs },
});
