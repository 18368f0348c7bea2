import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, FieldError } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useNow } from '../../../hooks/useNow';
import { useRequestCode, useVerifyCode } from '../../../hooks/useSignIn';
import { getNow } from '../../../services/clock';
import { getErrorMessage } from '../../../utils/errorMessages';
import { CODE_LENGTH, CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({ email }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const isRefused = verifyCode.error?.status === 401;

  function changeCode(nextCode) {
    setCode(nextCode);
    if (nextCode.length < CODE_LENGTH) {
      verifyCode.reset();
    } else if (nextCode !== code) {
      verifyCode.mutate({ email, code: nextCode });
    }
  }

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="heading" isCentered>
          {t('auth.codeTitle')}
        </AppText>
        <AppText variant="secondary" isCentered>
          {t('auth.codeBody')}
        </AppText>
        <AppText variant="control" isCentered>
          {email}
        </AppText>
      </Column>
      <CodeInput value={code} hasError={isRefused} onChange={changeCode} />
      <FieldError
        message={verifyCode.error && getErrorMessage(verifyCode.error)}
        isCentered
      />
      <Column gap="xs">
        <Button
          label={t('auth.signIn')}
          disabled={code.length < CODE_LENGTH}
          isBusy={verifyCode.isPending}
          onPress={() => verifyCode.mutate({ email, code })}
        />
        <ResendButton
          email={email}
          skipsDelay={isRefused}
          onSent={() => changeCode('')}
        />
      </Column>
    </>
  );
}

function ResendButton({ email, skipsDelay, onSent }) {
  const { t } = useTranslation();
  const { showToast, showError } = useFeedback();
  const requestCode = useRequestCode();
  // Measured on the clock: timers stop while the user is in their mail app.
  const [sentAt, setSentAt] = useState(getNow);
  const elapsedSeconds = Math.max(
    0,
    Math.floor((useNow(1000) - sentAt) / 1000),
  );
  const secondsLeft = RESEND_DELAY_SECONDS - elapsedSeconds;

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAt(getNow());
        showToast(t('auth.resent'));
        onSent();
      },
      onError: showError,
    });
  }

  const isWaiting = secondsLeft > 0 && !skipsDelay;
  const seconds = String(secondsLeft).padStart(2, '0');
  return (
    <Button
      variant="text"
      isCompact
      label={isWaiting ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      disabled={isWaiting}
      isBusy={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
