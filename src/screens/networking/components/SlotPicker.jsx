import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  DaySwitcher,
  Notice,
  Row,
  SectionHeader,
} from '../../../components';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useDayPlan } from '../../../hooks/useDayPlan';
import { useEvent, useEventTime } from '../../../hooks/useEvent';
import { findClashes } from '../../../utils/dayPlan';
import { findNearestSlot } from '../../../utils/meetings';
import { isInProgress } from '../../../utils/time';
import { ClashNotice } from './ClashNotice';
import { ClashDot, SlotGrid } from './SlotGrid';

const SLOT_MINUTES = 30;

/** A day and one of its free `slots`, chosen on a grid or with the phone's time picker. */
export function SlotPicker({ slots, selectedSlot, onSelect }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { showToast } = useFeedback();
  const { timeZone, opensAt, closesAt } = useEvent();
  const { formatTime, getInstant } = useEventTime();
  const plan = useDayPlan();
  const [day, setDay] = useState(slots[0]?.day ?? 1);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const daySlots = slots.filter(slot => slot.day === day);
  const hasClash = slot => findClashes(plan, slot).length > 0;

  function jumpToTime(date) {
    setIsPickerOpen(false);
    const time = formatTime(date);
    if (time < opensAt || time >= closesAt) {
      const hours = { opensAt, closesAt };
      showToast(t('networking.request.outsideHours', hours), 'warning');
      return;
    }
    const instant = getInstant(day, time);
    const slot = findNearestSlot(daySlots, instant);
    if (!isInProgress(slot, instant)) {
      const times = { time, nearest: formatTime(slot.start) };
      showToast(t('networking.request.nearestSlot', times), 'info');
    }
    onSelect(slot);
  }

  return (
    <>
      <DaySwitcher day={day} onChange={setDay} />
      {daySlots.length === 0 ? (
        <Notice message={t('networking.request.noSlots')} />
      ) : (
        <>
          <SectionHeader
            title={t('networking.request.bothFree')}
            detail={t('networking.request.duration', { count: SLOT_MINUTES })}
          />
          <SlotGrid
            slots={daySlots}
            selectedSlot={selectedSlot}
            hasClash={hasClash}
            onSelect={onSelect}
          />
          <Row isSpread wraps gap="xs">
            <Row>{daySlots.some(hasClash) && <ClashLegend />}</Row>
            <Button
              variant="text"
              isCompact
              icon="time-outline"
              label={t('networking.request.jumpToTime')}
              onPress={() => setIsPickerOpen(true)}
            />
          </Row>
          {selectedSlot && (
            <ClashNotice clashes={findClashes(plan, selectedSlot)} />
          )}
          {isPickerOpen && (
            <DateTimePicker
              mode="time"
              value={new Date((selectedSlot ?? daySlots[0]).start)}
              timeZone={timeZone}
              minuteInterval={SLOT_MINUTES}
              onChange={jumpToTime}
              onDismiss={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    </>
  );
}

function ClashLegend() {
  const { t } = useTranslation();
  return (
    <>
      <ClashDot />
      <AppText variant="secondary">{t('networking.request.overlaps')}</AppText>
    </>
  );
}
