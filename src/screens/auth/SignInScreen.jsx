import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Column,
  LogoTile,
  ScrollScreen,
} from '../../components';
import { useBackButton } from '../../hooks/useBackButton';
import { eventQuery } from '../../hooks/useEvent';
import { colors, radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { createEventTime } from '../../utils/time';
import { PasskeySignIn } from '../passkeys/components/PasskeySignIn';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { MintBackdrop } from './components/MintBackdrop';

export function SignInScreen() {
  const { t } = useTranslation();
  const { data: event } = useQuery(eventQuery);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailStep = () => setIsCodeSent(false);
  useBackButton(isCodeSent, showEmailStep);

  function showCodeStep(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <ScrollScreen
      background={<MintBackdrop />}
      offlineMessage={t('common.offline')}
      contentStyle={styles.content}
    >
      <Column gap="xs" style={styles.brand}>
        <LogoTile />
        <AppText
          role="heading"
          variant="title"
          isCentered
          style={styles.appName}
        >
          {t('common.appName')}
        </AppText>
        <AppText variant="bodySmall" color={colors.secondaryOnTint} isCentered>
          {event
            ? joinDetails(
                createEventTime(event).formatDateRange(),
                event.venueName,
              )
            : t('auth.tagline')}
        </AppText>
      </Column>
      <Card gap="gutter" style={styles.card}>
        {isCodeSent ? (
          <CodeStep email={email} />
        ) : (
          <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
        )}
        <PasskeySignIn />
      </Card>
      {isCodeSent && (
        <Button
          variant="text"
          isCompact
          label={t('auth.differentEmail')}
          onPress={showEmailStep}
        />
      )}
      {!isCodeSent && event && (
        <AppText
          variant="secondary"
          color={colors.secondaryOnTint}
          isCentered
          selectable
        >
          {t('auth.support', { email: event.supportEmail })}
        </AppText>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, paddingHorizontal: spacing.lg },
  brand: { alignItems: 'center', marginTop: 32, marginBottom: spacing.md },
  appName: { marginTop: spacing.md, fontSize: 30, lineHeight: 38 },
  card: {
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radii.sheet,
  },
});
