import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import * as badgesApi from '../services/badgesApi';
import { INLINE_ERRORS } from '../services/queryClient';

const POLL_INTERVAL_MS = 700;

/**
 * Requests the badge of `userId`, or all badges, and polls until the PDF is built.
 * Returns `{readyExport, error, restart}`.
 */
export function useBadgeExport(userId) {
  const request = useMutation({
    mutationFn: () => badgesApi.requestBadgeExport(userId),
    ...INLINE_ERRORS,
  });
  const exportId = request.data?.id;
  const { data, error } = useQuery({
    queryKey: ['badgeExport', exportId],
    queryFn: () => badgesApi.fetchBadgeExport(exportId),
    enabled: Boolean(exportId),
    networkMode: 'always',
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });

  const restart = request.mutate;
  useEffect(() => restart(), [restart]);

  const buildError = data?.status === 'failed' && {
    code: 'badge_export_failed',
  };
  return {
    readyExport: data?.status === 'ready' ? data : null,
    error: request.error || error || buildError,
    restart,
  };
}

/** Downloads a ready export and opens the share sheet, which offers printing. */
export function useShareBadges() {
  const { files, share } = useAdapters();
  return useMutation({
    async mutationFn({ exportId, title }) {
      const { base64 } = await badgesApi.fetchBadgeFile(exportId);
      const uri = await files.writeBase64('badges.pdf', base64);
      return share.shareFile({ uri, mimeType: 'application/pdf', title });
    },
  });
}
