import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import * as accountApi from '../services/accountApi';
import { PERSISTED } from '../services/queryClient';

const PHOTO_UPLOAD_KEY = ['photoUpload'];

export const accountQuery = {
  queryKey: ['account'],
  queryFn: accountApi.fetchAccount,
  ...PERSISTED,
};

/** Returns the signed-in user. The root navigator has loaded it before any screen renders. */
export function useCurrentUser() {
  return useQuery({ ...accountQuery, refetchOnMount: false }).data;
}

function useAccountMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(account) {
      queryClient.setQueryData(accountQuery.queryKey, account);
      // Matches, the directory and permissions all derive from the profile.
      queryClient.invalidateQueries({
        predicate: query => !query.meta?.hasOwnCatchUp,
      });
    },
  });
}

export function useUpdateProfile() {
  return useAccountMutation(accountApi.updateProfile);
}

export function useCompleteOnboarding() {
  return useAccountMutation(accountApi.completeOnboarding);
}

export function useUploadPhoto() {
  return useMutation({
    mutationKey: PHOTO_UPLOAD_KEY,
    mutationFn: accountApi.uploadPhoto,
  });
}

/** A form that is submitted during an upload would be saved without the new photo. */
export function useIsUploadingPhoto() {
  return useIsMutating({ mutationKey: PHOTO_UPLOAD_KEY }) > 0;
}
