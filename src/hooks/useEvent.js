import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchCategories, fetchEvent } from '../services/eventApi';
import { PERSISTED } from '../services/queryClient';
import { createEventTime } from '../utils/time';

const NO_CATEGORIES = [];

export const eventQuery = {
  queryKey: ['event'],
  queryFn: fetchEvent,
  ...PERSISTED,
};

export const categoriesQuery = {
  queryKey: ['categories'],
  queryFn: fetchCategories,
  ...PERSISTED,
};

/** Returns the event. It is present on every screen after onboarding. */
export function useEvent() {
  return useQuery({ ...eventQuery, refetchOnMount: false }).data;
}

/** Returns the formatters of `createEventTime` for the event's time zone. */
export function useEventTime() {
  const event = useEvent();
  return useMemo(() => createEventTime(event), [event]);
}

export function useCategories() {
  const query = useQuery({ ...categoriesQuery, refetchOnMount: false });
  return query.data ?? NO_CATEGORIES;
}
