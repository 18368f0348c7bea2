import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { useCaptureTime } from '../../../hooks/useCaptureTime';
import { joinDetails } from '../../../utils/text';

/** The e-mail address of `lead`, and how it was captured. */
export function LeadFacts({ lead }) {
  const { t } = useTranslation();
  const formatCaptureTime = useCaptureTime();
  return (
    <ListGroup>
      <ListRow
        icon="mail-outline"
        label={t('leads.detail.email')}
        hint={lead.email ?? t('leads.detail.emailNotShared')}
      />
      <ListRow
        icon="scan-outline"
        label={t('leads.detail.captured', {
          time: formatCaptureTime(lead.capturedAt),
        })}
        hint={joinDetails(
          t(`leads.sources.${lead.source}`),
          lead.capturedByName,
        )}
      />
    </ListGroup>
  );
}
