import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { ApiError, isRejection } from '../services/apiError';
import * as importsApi from '../services/importsApi';
import { INLINE_ERRORS } from '../services/queryClient';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const POLL_INTERVAL_MS = 600;

const getJobKey = jobId => ['imports', jobId];

export function isJobPending(job) {
  return job?.status === 'reading' || job?.status === 'importing';
}

/** Lets the organizer pick a file and uploads it. `data` is `{jobId, fileName}`, or null on cancel. */
export function useUploadImport(kind) {
  const { filePicker } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    ...INLINE_ERRORS,
    async mutationFn() {
      const file = await filePicker.pickFile();
      if (!file) {
        return null;
      }
      if (file.size > MAX_FILE_BYTES) {
        throw new ApiError({ code: 'file_too_large' });
      }
      const job = await importsApi.uploadImport({ kind, file });
      queryClient.setQueryData(getJobKey(job.id), job);
      return { jobId: job.id, fileName: file.name };
    },
  });
}

/** Follows the job while the server works on it, and discards it on unmount. */
export function useImportJob(jobId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getJobKey(jobId),
    queryFn: () => importsApi.fetchImport(jobId),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      isJobPending(state.data) &&
      !(state.error && isRejection(state.error)) &&
      POLL_INTERVAL_MS,
  });

  const isDone = query.data?.status === 'done';
  useEffect(() => {
    if (isDone) {
      // People and sessions appear on most screens.
      queryClient.invalidateQueries({
        predicate: ({ queryKey, meta }) =>
          queryKey[0] !== 'imports' && !meta?.hasOwnCatchUp,
      });
    }
  }, [isDone, queryClient]);

  useEffect(() => {
    return () => {
      // If the request fails, the server deletes the job when it expires.
      importsApi.discardImport(jobId).catch(() => {});
    };
  }, [jobId]);
  return query;
}

/** Returns the preview's rows for `action`, a page at a time. */
export function useImportRows(job, action) {
  return useInfiniteQuery({
    queryKey: ['imports', 'rows', job.id, job.updatedAt, action],
    queryFn: ({ pageParam }) =>
      importsApi.fetchImportRows(job.id, action, pageParam),
    enabled: job.status === 'ready' && Boolean(action),
    gcTime: 0,
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length && pages.flat().length < job.counts[action]
        ? pages.length
        : null,
    select: data => data.pages.flat(),
  });
}

function useJobMutation(jobId, sendRequest) {
  const queryClient = useQueryClient();
  const queryKey = getJobKey(jobId);
  return useMutation({
    mutationFn: variables => sendRequest(jobId, variables),
    onSuccess: job => queryClient.setQueryData(queryKey, job),
    // The job may have expired, or the request may have arrived although its answer was lost.
    onError() {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useMatchImportColumn(jobId) {
  return useJobMutation(jobId, importsApi.matchImportColumn);
}

export function useConfirmImport(jobId) {
  return useJobMutation(jobId, importsApi.confirmImport);
}
