import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';

import { revokeToken } from '../services/accountApi';
import { setCredentials } from '../services/apiClient';
import { persistClockOffset } from '../services/clock';
import { useAdapters } from './AdaptersContext';

const AuthContext = createContext(null);

/** Holds the signed-in user's token. Renders `fallback` until the keychain has been read. */
export function AuthProvider({ fallback, children }) {
  const { tokenStore, storage, files, pushGateway, crashReporter } =
    useAdapters();
  // undefined while restoring, null when signed out.
  const [login, setLogin] = useState();

  const actions = useMemo(() => {
    const cleanups = new Set();
    let activeLogin = null;

    function activateLogin(nextLogin) {
      activeLogin = nextLogin;
      // A late 401 for an earlier token must not sign out the next user.
      const onRevoked = () => activeLogin === nextLogin && clearLogin();
      setCredentials(nextLogin && { ...nextLogin, onRevoked });
      setLogin(nextLogin);
    }

    async function clearLogin() {
      const tasks = [
        tokenStore.clear,
        () => files.clear(),
        () => pushGateway.clear(),
        ...cleanups,
      ].map(async task => task());
      activateLogin(null);
      await Promise.all(tasks).catch(crashReporter.reportError);
    }

    return {
      activateLogin,
      clearLogin,
      registerCleanup(cleanup) {
        cleanups.add(cleanup);
        return () => cleanups.delete(cleanup);
      },
      async signIn({ accessToken, user }) {
        await tokenStore.save({ token: accessToken, userId: user.id });
        activateLogin({ token: accessToken, userId: user.id, account: user });
      },
      signOut() {
        // Not awaited: without a usable connection, the token is deleted without being revoked.
        revokeToken().catch(() => {});
        return clearLogin();
      },
    };
  }, [tokenStore, files, pushGateway, crashReporter]);

  useEffect(() => {
    persistClockOffset(storage)
      .then(tokenStore.load)
      .then(actions.activateLogin, error => {
        crashReporter.reportError(error);
        actions.activateLogin(null);
      });
  }, [actions, storage, tokenStore, crashReporter]);

  const value = useMemo(() => ({ ...actions, login }), [actions, login]);
  return (
    <AuthContext value={value}>
      {login === undefined ? fallback : children}
    </AuthContext>
  );
}

/**
 * Returns `login` (`{token, userId}` or null), `signIn(response)`, `signOut()`,
 * and `clearLogin()` for a token that the server has already revoked.
 */
export function useAuth() {
  return useContext(AuthContext);
}

/** Calls `cleanup` when the user signs out or their token is revoked. */
export function useSignOutCleanup(cleanup) {
  const { registerCleanup } = useAuth();
  const runCleanup = useEffectEvent(cleanup);
  useEffect(() => registerCleanup(() => runCleanup()), [registerCleanup]);
}
