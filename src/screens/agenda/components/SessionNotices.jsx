import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useDayPlan } from '../../../hooks/useDayPlan';
import { useEventTime } from '../../../hooks/useEvent';
import { tones } from '../../../theme';
import { findClashes, formatTitles } from '../../../utils/dayPlan';

/** Says that a session was cancelled or changed, and what it overlaps on the user's plan. */
export function SessionNotices({ session }) {
  const { t } = useTranslation();
  const eventTime = useEventTime();
  const clashes = findClashes(useDayPlan(), session);

  if (session.status === 'cancelled') {
    return (
      <Notice
        icon="close-circle-outline"
        tone={tones.danger}
        message={t('agenda.session.cancelledNotice')}
      />
    );
  }
  return (
    <>
      {Boolean(session.previousStart) && (
        <Notice
          icon="time-outline"
          message={t('agenda.session.movedNotice', {
            time: eventTime.format(session.previousStart, 'ddd HH:mm'),
          })}
        />
      )}
      {Boolean(session.previousRoom) && (
        <Notice
          icon="location-outline"
          message={t('agenda.session.roomNotice', {
            room: session.previousRoom,
          })}
        />
      )}
      {clashes.length > 0 && (
        <Notice
          icon="git-compare-outline"
          message={t('agenda.session.clashNotice', {
            titles: formatTitles(clashes),
          })}
        />
      )}
    </>
  );
}
