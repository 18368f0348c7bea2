import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Column, FormTextField } from '../../../components';
import { parseTypedBadge } from '../../../utils/badgeCodes';
import { formatBadgeCode } from '../../../utils/text';

/** Calls `onSubmit({code, source})`, and resets once that resolves to true. */
export function BadgeCodeForm({
  initialCode = '',
  autoFocus,
  submitLabel,
  onSubmit,
}) {
  const { t } = useTranslation();
  const form = useForm({ values: { code: formatBadgeCode(initialCode) } });
  const rules = {
    validate: text =>
      parseTypedBadge(text) !== null || t('leads.scanner.codeInvalid'),
  };

  const submitCode = form.handleSubmit(async ({ code }) => {
    Keyboard.dismiss();
    if (await onSubmit(parseTypedBadge(code))) {
      form.reset();
    }
  });

  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="code"
        rules={rules}
        label={t('leads.scanner.codeLabel')}
        hint={t('leads.scanner.codeHint')}
        placeholder={t('leads.scanner.codePlaceholder')}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
      />
      <Button
        label={submitLabel}
        isBusy={form.formState.isSubmitting}
        onPress={submitCode}
      />
    </Column>
  );
}
