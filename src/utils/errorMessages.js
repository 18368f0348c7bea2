import { i18n } from '../i18n';

/** Returns the user's wording for `error`: `errors.<code>`, filled from its `details`. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown'], error.details);
}
