import { useRef, useState } from 'react';

import { useServerData } from './devApi';

const UNKNOWN_BADGE_CODE = 'XXXXXXXXXX';

export function BadgeSection({ scanCode }) {
  const users = useServerData('/dev/users');
  const selectRef = useRef(null);
  const [isScannerMissing, setIsScannerMissing] = useState(false);

  function scanBadge(prefix) {
    setIsScannerMissing(!scanCode(prefix + selectRef.current.value));
  }

  return (
    <section>
      <h2>Show the camera a badge</h2>
      <div className="row">
        {users && (
          <select ref={selectRef} aria-label="Badge owner">
            {users.map(({ id, name, badgeCode }) => (
              <option key={id} value={badgeCode}>
                {name} · {badgeCode}
              </option>
            ))}
            <option value={UNKNOWN_BADGE_CODE}>An unknown badge</option>
          </select>
        )}
        <button disabled={!users} onClick={() => scanBadge('app:')}>
          App QR
        </button>
        <button disabled={!users} onClick={() => scanBadge('')}>
          Printed
        </button>
      </div>
      {isScannerMissing && (
        <p role="alert">Sign in as an exhibitor and open the scanner first.</p>
      )}
    </section>
  );
}
