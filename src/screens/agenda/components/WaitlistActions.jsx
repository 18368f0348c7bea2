import { useTranslation } from 'react-i18next';

import { AppText, Button, Row } from '../../../components';
import { useDayPlan } from '../../../hooks/useDayPlan';
import { useSchedule } from '../../../hooks/useSchedule';
import { useJoinWaitlist, useLeaveWaitlist } from '../../../hooks/useWorkshops';
import { findClashes, formatTitles } from '../../../utils/dayPlan';

export function WaitlistActions({ session }) {
  const { t } = useTranslation();
  const position = useSchedule().waitlistPositions.get(session.id);
  const joinWaitlist = useJoinWaitlist();
  const leaveWaitlist = useLeaveWaitlist();
  const overlappingSeats = findClashes(useDayPlan(), session).filter(
    item => item.kind === 'reserved',
  );

  if (!position) {
    return (
      <Button
        variant="secondary"
        isCompact
        label={t('agenda.seats.joinWaitlist')}
        isBusy={joinWaitlist.isPending}
        onPress={() => joinWaitlist.mutate(session.id)}
      />
    );
  }
  return (
    <>
      <Row isSpread wraps gap="xs">
        <AppText variant="control">
          {t('agenda.seats.waitlistPosition', { position })}
        </AppText>
        <Button
          variant="dangerText"
          isCompact
          label={t('agenda.seats.leaveWaitlist')}
          isBusy={leaveWaitlist.isPending}
          onPress={() => leaveWaitlist.mutate(session.id)}
        />
      </Row>
      {overlappingSeats.length > 0 && (
        <AppText variant="secondary">
          {t('agenda.seats.waitlistOverlap', {
            titles: formatTitles(overlappingSeats),
          })}
        </AppText>
      )}
    </>
  );
}
