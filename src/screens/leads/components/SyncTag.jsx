import { useTranslation } from 'react-i18next';

import { Tag } from '../../../components';
import { tones } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';

/** Says why `entry` is not on the server. Null when it is. */
export function SyncTag({ entry }) {
  const { t } = useTranslation();
  if (entry.rejectionCode) {
    return (
      <Tag
        label={getErrorMessage({ code: entry.rejectionCode })}
        tone={tones.danger}
      />
    );
  }
  return entry.isUnsynced ? (
    <Tag label={t('leads.waiting')} tone={tones.pending} />
  ) : null;
}
