import { useTranslation } from 'react-i18next';

import { Button, Notice, Tag } from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useEvent } from '../../../hooks/useEvent';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';

/** "You're at the venue", or the button that checks. The props come from `useVenuePresence`. */
export function VenueStatus({ presence, isChecking, checkPresence }) {
  const { t } = useTranslation();
  if (presence === 'unavailable') {
    return null;
  }
  return presence === 'atVenue' ? (
    <Tag hasDot label={t('expo.venue.atVenue')} />
  ) : (
    <Button
      variant="text"
      isCompact
      icon="navigate-outline"
      label={t('expo.venue.check')}
      isBusy={isChecking}
      onPress={checkPresence}
    />
  );
}

/** Explains a `presence` of "away", "denied" or "failed". */
export function VenueNotice({ presence }) {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const { venueName, venueAddress } = useEvent();
  switch (presence) {
    case 'away':
      return (
        <Notice
          icon="location-outline"
          tone={tones.neutral}
          message={t('expo.venue.away', {
            venue: joinDetails(venueName, venueAddress),
          })}
        />
      );
    case 'denied':
      return (
        <Notice
          message={t('expo.venue.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      );
    case 'failed':
      return <Notice message={t('expo.venue.failed')} />;
    default:
      return null;
  }
}
