import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { findClashes, formatTitles } from '../utils/dayPlan';
import { useDayPlan } from './useDayPlan';
import { useSchedule, useSetStar } from './useSchedule';

/** Returns a stable `toggleStar(session)`, which also says what a new star overlaps. */
export function useToggleStar() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const setStar = useSetStar();
  const schedule = useSchedule();
  const plan = useDayPlan();

  // Read through a ref, so that a star re-renders only its own memoized row.
  const latestState = useRef({ schedule, plan });
  useEffect(() => {
    latestState.current = { schedule, plan };
  });

  return useCallback(
    session => {
      const { reservedIds, starredIds } = latestState.current.schedule;
      if (reservedIds.has(session.id)) {
        showToast(t('agenda.starHeldBySeat'), 'warning');
        return;
      }
      const isStarred = !starredIds.has(session.id);
      setStar(session.id, isStarred);
      const clashes = findClashes(latestState.current.plan, session);
      if (isStarred && clashes.length > 0) {
        const titles = formatTitles(clashes);
        showToast(t('agenda.starredWithClash', { titles }), 'warning');
      }
    },
    [setStar, showToast, t],
  );
}
