import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as leadsApi from '../services/leadsApi';
import { PERSISTED } from '../services/queryClient';

export const contactHoldersQuery = {
  queryKey: ['contactHolders'],
  queryFn: leadsApi.fetchContactHolders,
  ...PERSISTED,
};

/** Returns the query for the exhibitors that hold the user as a lead. */
export function useContactHolders() {
  return useQuery(contactHoldersQuery);
}

function useContactMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(contactHoldersQuery),
  });
}

export function useShareContact() {
  return useContactMutation(leadsApi.shareContact);
}

export function useWithdrawContact() {
  return useContactMutation(leadsApi.withdrawContact);
}
