import { useTranslation } from 'react-i18next';

import { AppText, Column, ProgressBar } from '../../../components';
import { tones } from '../../../theme';

const FEW_SEATS_COUNT = 5;

/** The seats left in a workshop. `seatsLeft` is undefined until the counts have loaded. */
export function SeatMeter({ capacity, seatsLeft, isReserved }) {
  const { t } = useTranslation();
  if (seatsLeft === undefined) {
    return (
      <Column fills>
        <AppText variant="control">
          {t('agenda.seats.capacity', { count: capacity })}
        </AppText>
      </Column>
    );
  }
  const { color } =
    seatsLeft <= FEW_SEATS_COUNT && !isReserved ? tones.pending : tones.green;
  const availability = seatsLeft
    ? t('agenda.seats.left', { count: seatsLeft })
    : t('agenda.seats.none');
  const count = capacity - seatsLeft;
  return (
    <Column fills gap="xs">
      <AppText variant="control" color={color}>
        {isReserved ? t('agenda.seats.reserved') : availability}
      </AppText>
      <ProgressBar fraction={count / capacity} color={color} />
      <AppText variant="caption">
        {isReserved
          ? availability
          : t('agenda.seats.taken', { count, capacity })}
      </AppText>
    </Column>
  );
}
