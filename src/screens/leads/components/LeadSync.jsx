import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '../../../hooks/useAccount';
import { contactHoldersQuery } from '../../../hooks/useContactHolders';
import { LEADS_KEY } from '../../../hooks/useLeads';
import { useLeadSync } from '../../../hooks/useLeadSync';
import { useSocketEvent } from '../../../hooks/useSocketEvent';

export function LeadSync() {
  const queryClient = useQueryClient();
  const { exhibitorId } = useCurrentUser();

  useSocketEvent('contactHolders:changed', () =>
    queryClient.invalidateQueries(contactHoldersQuery),
  );
  // Someone who has left a stand keeps no copy of its leads.
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: [LEADS_KEY],
      predicate: query => query.queryKey[1] !== exhibitorId,
    });
  }, [queryClient, exhibitorId]);

  return exhibitorId ? <StaffLeadSync /> : null;
}

function StaffLeadSync() {
  useLeadSync();
  return null;
}
