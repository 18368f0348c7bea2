import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { accountQuery } from '../hooks/useAccount';
import { createPersistence, createQueryClient } from '../services/queryClient';
import { useAdapters } from './AdaptersContext';
import { useAuth, useSignOutCleanup } from './AuthContext';
import { useFeedback } from './FeedbackContext';

/** Gives each account its own query client and stored cache. */
export function QueryProvider({ fallback, children }) {
  const { login } = useAuth();
  return login ? (
    <AccountQueryProvider key={login.userId} login={login}>
      <RestoreGate fallback={fallback}>{children}</RestoreGate>
    </AccountQueryProvider>
  ) : (
    <AnonymousQueryProvider>{children}</AnonymousQueryProvider>
  );
}

function AnonymousQueryProvider({ children }) {
  const { showError } = useFeedback();
  const [client] = useState(() => createQueryClient(showError));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function AccountQueryProvider({ login, children }) {
  const { storage } = useAdapters();
  const { showError } = useFeedback();
  const [persistence] = useState(() =>
    createPersistence(storage, login.userId),
  );
  const [client] = useState(() => {
    const queryClient = createQueryClient(showError);
    // `account` is present directly after sign-in, which saves a request.
    queryClient.setQueryData(accountQuery.queryKey, login.account);
    return queryClient;
  });
  useSignOutCleanup(persistence.erase);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistence.options}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

function RestoreGate({ fallback, children }) {
  return useIsRestoring() ? fallback : children;
}
