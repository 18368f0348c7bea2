import { useMutation } from '@tanstack/react-query';

import { tokenStore } from '../../adapters/storage';
import { devClient, useServerData } from './devApi';

const MAIL_POLL_INTERVAL_MS = 1500;

export function LoginSection({ restartApp }) {
  const logins = useServerData('/dev/logins');
  const messages = useServerData('/dev/mail', {
    refetchInterval: MAIL_POLL_INTERVAL_MS,
  });
  const codeMessage = messages?.findLast(({ subject }) =>
    /^\d{6} /.test(subject),
  );
  const signIn = useMutation({
    async mutationFn(email) {
      const { data } = await devClient.post('/dev/sign-in', { email });
      await tokenStore.save({ token: data.accessToken, userId: data.user.id });
    },
    onSuccess: restartApp,
  });

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="grid">
        {logins?.map(({ label, email }) => (
          <button key={email} onClick={() => signIn.mutate(email)}>
            {label}
            <small>{email}</small>
          </button>
        ))}
        <button onClick={() => tokenStore.clear().then(restartApp)}>
          Nobody
          <small>Open the sign-in screen</small>
        </button>
      </div>
      {signIn.error && (
        <p role="alert">
          That account cannot sign in. <code>npm run dev:reset</code> restores
          the demo.
        </p>
      )}
      <p className="code">
        Last code{codeMessage && ` for ${codeMessage.recipient}`}
        <output>{codeMessage?.subject.slice(0, 6) ?? 'none yet'}</output>
      </p>
    </section>
  );
}
