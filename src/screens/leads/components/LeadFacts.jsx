import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { useCaptureTime } from '../../../hooks/useCaptureTime';
import { useComposeMail } from '../../../hooks/useComposeMail';
import { joinDetails } from '../../../utils/text';

/** The e-mail address of `lead`, and how it was captured. */
export function LeadFacts({ lead }) {
  const { t } = useTranslation();
  const formatCaptureTime = useCaptureTime();
  const composeMail = useComposeMail();
  return (
    <ListGroup>
      <ListRow
        icon="mail-outline"
        label={t('leads.detail.email')}
        hint={lead.email ?? t('leads.detail.emailNotShared')}
        onPress={lead.email ? () => composeMail(lead.email) : undefined}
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
