import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Divider, Notice, Row } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { usePasskeySignIn } from '../../../hooks/usePasskeys';
import { tones } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';

/** The alternative to a code on Sign-in. Renders nothing where passkeys are unsupported. */
export function PasskeySignIn() {
  const { t } = useTranslation();
  const { passkeys } = useAdapters();
  const signIn = usePasskeySignIn();

  if (!passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      <Row gap="md">
        <Divider style={styles.rule} />
        <AppText variant="secondary">{t('passkeys.or')}</AppText>
        <Divider style={styles.rule} />
      </Row>
      <Button
        variant="secondary"
        icon="finger-print"
        label={t('passkeys.use')}
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.error && (
        <View role="alert">
          <Notice tone={tones.danger} message={getErrorMessage(signIn.error)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1 },
});
