import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useDayPlan } from '../../../hooks/useDayPlan';
import { useNow } from '../../../hooks/useNow';
import { useReservedCounts } from '../../../hooks/useProgramme';
import { useSchedule } from '../../../hooks/useSchedule';
import {
  useCancelReservation,
  useReserveSeat,
} from '../../../hooks/useWorkshops';
import { getSeatsLeft } from '../../../utils/agenda';
import { findClashes, formatTitles } from '../../../utils/dayPlan';
import { hasStarted } from '../../../utils/time';
import { SeatMeter } from './SeatMeter';
import { WaitlistActions } from './WaitlistActions';

/** The seat count with Reserve, Cancel or Full, and the waitlist beneath. */
export function WorkshopActions({ session }) {
  const { t } = useTranslation();
  const isClosed = hasStarted(session, useNow());
  const isReserved = useSchedule().reservedIds.has(session.id);
  const { data: reservedCounts } = useReservedCounts({
    refetchOnMount: 'always',
  });
  const seatsLeft = getSeatsLeft(session, reservedCounts);
  const isFull = seatsLeft === 0 && !isReserved;
  const reserve = useReserveAction(session);
  const cancel = useCancelAction(session);

  function getButtonProps() {
    if (isClosed) {
      return { label: t('agenda.seats.closed'), disabled: true };
    }
    if (isFull) {
      return { label: t('agenda.seats.full'), disabled: true };
    }
    return isReserved ? cancel : reserve;
  }

  return (
    <>
      <Row gap="md">
        <SeatMeter
          capacity={session.capacity}
          seatsLeft={seatsLeft}
          isReserved={isReserved}
        />
        <Button style={styles.button} {...getButtonProps()} />
      </Row>
      {isFull && !isClosed && <WaitlistActions session={session} />}
    </>
  );
}

function useReserveAction(session) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const reserveSeat = useReserveSeat();
  const clashes = findClashes(useDayPlan(), session);

  function showResult() {
    if (clashes.length > 0) {
      const titles = formatTitles(clashes);
      showToast(t('agenda.seats.reservedWithClash', { titles }), 'warning');
    } else {
      showToast(t('agenda.seats.confirmed'));
    }
  }

  return {
    label: t('agenda.seats.reserve'),
    isBusy: reserveSeat.isPending,
    onPress: () => reserveSeat.mutate(session.id, { onSuccess: showResult }),
  };
}

function useCancelAction(session) {
  const { t } = useTranslation();
  const { showToast, requestConfirmation } = useFeedback();
  const cancelReservation = useCancelReservation();

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('agenda.seats.cancelTitle'),
      body: t('agenda.seats.cancelBody'),
      confirmLabel: t('agenda.seats.cancel'),
      cancelLabel: t('agenda.seats.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelReservation.mutate(session.id, {
        onSuccess: () => showToast(t('agenda.seats.cancelled')),
      });
    }
  }

  return {
    variant: 'secondary',
    label: t('agenda.seats.cancel'),
    isBusy: cancelReservation.isPending,
    onPress: confirmCancellation,
  };
}

const styles = StyleSheet.create({
  button: { flex: 1.3 },
});
