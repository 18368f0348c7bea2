import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { useAuth } from '../contexts/AuthContext';
import { useFeedback } from '../contexts/FeedbackContext';
import * as passkeysApi from '../services/passkeysApi';
import { INLINE_ERRORS } from '../services/queryClient';

const passkeysQuery = {
  queryKey: ['passkeys'],
  queryFn: passkeysApi.fetchPasskeys,
};
const OFFER_ANSWERED_KEY = ['passkeyOfferAnswered'];

export function usePasskeys() {
  return useQuery(passkeysQuery);
}

/** Returns whether the offer has been answered on this phone, and `answerOffer`. */
function useOfferAnswer() {
  const { storage } = useAdapters();
  const { login } = useAuth();
  const queryClient = useQueryClient();
  const storageKey = `passkeyOfferAnswered:${login.userId}`;
  const { data: isAnswered } = useQuery({
    queryKey: OFFER_ANSWERED_KEY,
    queryFn: async () => Boolean(await storage.getItem(storageKey)),
    networkMode: 'always',
  });
  const { mutate: answerOffer } = useMutation({
    mutationFn: () => storage.setItem(storageKey, 'true'),
    onSuccess: () => queryClient.setQueryData(OFFER_ANSWERED_KEY, true),
  });
  return { isAnswered, answerOffer };
}

/** The offer is due until the user has a passkey or has dismissed it. */
export function usePasskeyOffer() {
  const { passkeys } = useAdapters();
  const { isAnswered, answerOffer } = useOfferAnswer();
  const isEligible = passkeys.isSupported() && isAnswered === false;
  const { data } = useQuery({ ...passkeysQuery, enabled: isEligible });
  return {
    isDue: isEligible && data?.length === 0,
    dismissOffer: answerOffer,
  };
}

/** The mutation's data is the new passkey, or null if the user cancelled. */
export function useAddPasskey() {
  const { t } = useTranslation();
  const { passkeys } = useAdapters();
  const { showToast } = useFeedback();
  const { answerOffer } = useOfferAnswer();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const { options } = await passkeysApi.beginRegistration();
      const credential = await passkeys.create(options);
      return credential && passkeysApi.finishRegistration(credential);
    },
    async onSuccess(passkey) {
      if (passkey) {
        answerOffer();
        showToast(t('passkeys.added'));
        await queryClient.invalidateQueries(passkeysQuery);
      }
    },
  });
}

export function useRemovePasskey() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: passkeysApi.deletePasskey,
    onSuccess: () => queryClient.invalidateQueries(passkeysQuery),
  });
}

export function usePasskeySignIn() {
  const { passkeys } = useAdapters();
  const { signIn } = useAuth();
  return useMutation({
    async mutationFn() {
      const { options } = await passkeysApi.beginAuthentication();
      const credential = await passkeys.get(options);
      if (credential) {
        await signIn(await passkeysApi.finishAuthentication(credential));
      }
    },
    ...INLINE_ERRORS,
  });
}
