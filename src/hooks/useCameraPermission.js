import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';

/** Asks for the camera on mount and returns the status, which is "undetermined" until then. */
export function useCameraPermission() {
  const { permissions, crashReporter } = useAdapters();
  const [status, setStatus] = useState('undetermined');

  useEffect(() => {
    permissions.request('camera').then(
      result => setStatus(result === 'granted' ? 'granted' : 'denied'),
      error => {
        crashReporter.reportError(error);
        setStatus('denied');
      },
    );
    // The user may come back from the system settings with the permission granted.
    return focusManager.subscribe(async isFocused => {
      if (isFocused && (await permissions.check('camera')) === 'granted') {
        setStatus('granted');
      }
    });
  }, [permissions, crashReporter]);

  return status;
}
