import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';

/** While `isEnabled`, Android's back button calls `handler` instead of leaving the screen. */
export function useBackButton(isEnabled, handler) {
  const { backButton } = useAdapters();
  const handlePress = useEffectEvent(handler);

  useEffect(
    () => (isEnabled ? backButton.subscribe(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
