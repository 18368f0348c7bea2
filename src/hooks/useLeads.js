import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { deleteLead, fetchLeads } from '../services/leadsApi';
import { PERSISTED } from '../services/queryClient';
import { buildLeadEntries, upsertLead } from '../utils/leadEntries';
import { useCurrentUser } from './useAccount';
import { useQueuedOperations, useQueueWriter } from './useLeadQueue';

export const LEADS_KEY = 'leads';
export const LEAD_REPORT_KEY = 'leadReport';

function createLeadsQuery(exhibitorId) {
  return {
    queryKey: [LEADS_KEY, exhibitorId],
    queryFn: fetchLeads,
    // A deep comparison of thousands of leads would run on every scan.
    structuralSharing: false,
    ...PERSISTED,
  };
}

export function useLeads(options) {
  const { exhibitorId } = useCurrentUser();
  return useQuery({ ...createLeadsQuery(exhibitorId), ...options });
}

/** Returns the leads `query`, and `entries`, which include queued operations even before it has data. */
export function useLeadEntries(options) {
  const query = useLeads(options);
  const operations = useQueuedOperations();
  const entries = useMemo(
    () => buildLeadEntries(query.data ?? [], operations),
    [query.data, operations],
  );
  return { query, entries };
}

/** Returns `{storeLead(lead), removeLead({id})}`, which patch the cached list. */
export function useLeadCache() {
  const queryClient = useQueryClient();
  const { exhibitorId } = useCurrentUser();

  const patchLeads = useCallback(
    transform => {
      const { queryKey } = createLeadsQuery(exhibitorId);
      const applyPatch = () =>
        queryClient.setQueryData(queryKey, leads => leads && transform(leads));
      applyPatch();
      // A response that is in flight may predate the change, and would overwrite it.
      const query = queryClient.getQueryCache().find({ queryKey });
      if (query?.state.fetchStatus === 'fetching') {
        query.promise.then(applyPatch, () => {});
      }
      queryClient.invalidateQueries({ queryKey: [LEAD_REPORT_KEY] });
    },
    [queryClient, exhibitorId],
  );

  return useMemo(
    () => ({
      storeLead: lead => patchLeads(leads => upsertLead(leads, lead)),
      removeLead: ({ id }) =>
        patchLeads(leads => leads.filter(lead => lead.id !== id)),
    }),
    [patchLeads],
  );
}

export function useDeleteLead() {
  const writeQueue = useQueueWriter();
  const { removeLead } = useLeadCache();
  return useMutation({
    mutationFn: deleteLead,
    async onSuccess(_result, leadId) {
      await writeQueue(queue => queue.discardTarget(leadId));
      removeLead({ id: leadId });
    },
  });
}
