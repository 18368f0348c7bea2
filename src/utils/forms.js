import { i18n } from '../i18n';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** Returns react-hook-form rules for a text field. Lengths count code points, as the server does. */
export function createTextRules({ isRequired = false, maxLength = Infinity }) {
  return {
    validate(value) {
      const { length } = [...value.trim()];
      if (isRequired && length === 0) {
        return i18n.t('common.required');
      }
      return length <= maxLength || i18n.t('common.tooLong', { maxLength });
    },
  };
}

export function createEmailRules() {
  return {
    validate: value =>
      EMAIL_PATTERN.test(value) || i18n.t('common.invalidEmail'),
  };
}

/**
 * Shows each field message of the `ApiError` `error` beside its field in `form`; an item's
 * ("meetingPoints.0") goes beside its list.
 */
export function showFieldErrors(form, error) {
  for (const [path, [message]] of Object.entries(error.fields ?? {})) {
    const [name] = path.split('.');
    // react-hook-form never clears an error without a field, which would block every submit.
    if (name in form.getValues()) {
      form.setError(name, { message });
    }
  }
}
