import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, FormTextField } from '../../../components';
import { useRequestCode } from '../../../hooks/useSignIn';
import { getErrorMessage } from '../../../utils/errorMessages';
import { createEmailRules } from '../../../utils/forms';

export function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const requestCode = useRequestCode();

  const submitEmail = form.handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email.trim()),
      onError: error =>
        form.setError('email', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="heading" isCentered>
          {t('auth.emailTitle')}
        </AppText>
        <AppText variant="secondary" isCentered>
          {t('auth.emailBody')}
        </AppText>
      </Column>
      <FormTextField
        control={form.control}
        name="email"
        rules={createEmailRules()}
        label={t('auth.emailLabel')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('auth.sendCode')}
        isBusy={requestCode.isPending}
        onPress={submitEmail}
      />
    </>
  );
}
