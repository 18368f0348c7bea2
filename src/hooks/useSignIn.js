import { useMutation } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { requestCode, verifyCode } from '../services/accountApi';
import { INLINE_ERRORS } from '../services/queryClient';

export function useRequestCode() {
  return useMutation({ mutationFn: requestCode, ...INLINE_ERRORS });
}

export function useVerifyCode() {
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: verifyCode,
    onSuccess: signIn,
    ...INLINE_ERRORS,
  });
}
