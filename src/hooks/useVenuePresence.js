import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { isAtVenue } from '../utils/expo';
import { useEvent } from './useEvent';

const STALE_TIME_MS = 300000;

/**
 * Returns `{presence, isChecking, checkPresence}`. `presence` is "unavailable" (the venue has no
 * coordinates), "unknown", "denied", "failed", "away" or "atVenue".
 *
 * Only `checkPresence` asks for the permission. The position is neither stored nor sent.
 */
export function useVenuePresence() {
  const { location, permissions } = useAdapters();
  const { latitude, longitude } = useEvent();
  const hasCoordinates = latitude !== null && longitude !== null;

  const query = useQuery({
    queryKey: ['venuePresence', latitude, longitude],
    async queryFn() {
      if ((await permissions.check('location')) !== 'granted') {
        return 'unknown';
      }
      const position = await location.getPosition();
      return isAtVenue(position, { latitude, longitude }) ? 'atVenue' : 'away';
    },
    enabled: hasCoordinates,
    networkMode: 'always',
    staleTime: STALE_TIME_MS,
    // The user may return from the phone's settings with a different permission.
    refetchOnWindowFocus: 'always',
  });
  const permissionRequest = useMutation({
    mutationFn: () => permissions.request('location'),
    onSuccess: () => query.refetch(),
  });

  function getPresence() {
    if (!hasCoordinates) {
      return 'unavailable';
    }
    if (query.isError) {
      return 'failed';
    }
    const presence = query.data ?? 'unknown';
    const isDenied = permissionRequest.data === 'denied';
    return presence === 'unknown' && isDenied ? 'denied' : presence;
  }

  return {
    presence: getPresence(),
    isChecking: permissionRequest.isPending,
    checkPresence: () => permissionRequest.mutate(),
  };
}
