import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, Row, Tag } from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useCaptureTime } from '../../../hooks/useCaptureTime';
import { getFirstName, joinDetails } from '../../../utils/text';
import { RATINGS } from '../ratings';
import { LeadAvatar } from './LeadAvatar';
import { SyncTag } from './SyncTag';

export function LeadCard({ entry, onPress }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const formatCaptureTime = useCaptureTime();
  const subtitle = entry.isLocal
    ? entry.note
    : joinDetails(entry.title, entry.company);

  function getCapturerName() {
    if (entry.isLocal || entry.capturedById === user.id) {
      return t('leads.you');
    }
    return entry.capturedByName
      ? getFirstName(entry.capturedByName)
      : t('leads.sources.self_share');
  }

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <LeadAvatar entry={entry} size={46} />
        <Column fills gap="xs">
          <Row isSpread wraps={entry.isUnsynced} gap="xs">
            <AppText variant="cardTitle" numberOfLines={2}>
              {entry.name}
            </AppText>
            <SyncTag entry={entry} />
            {entry.rating && !entry.isUnsynced && (
              <Tag
                label={t(`leads.ratings.${entry.rating}`)}
                tone={RATINGS[entry.rating].tone}
              />
            )}
          </Row>
          {Boolean(subtitle) && (
            <AppText variant="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
          <AppText variant="caption" numberOfLines={1}>
            {joinDetails(
              getCapturerName(),
              formatCaptureTime(entry.capturedAt),
              entry.tags.join(', '),
            )}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
