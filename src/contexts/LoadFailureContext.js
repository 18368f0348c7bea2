import { createContext, useContext, useLayoutEffect } from 'react';

/** Holds the setter of the screen's count of shown load failures. */
export const LoadFailureContext = createContext(null);

/** Tells the screen that the caller shows a load failure, for as long as it is mounted. */
export function useRegisterLoadFailure() {
  const setFailureCount = useContext(LoadFailureContext);
  useLayoutEffect(() => {
    setFailureCount?.(count => count + 1);
    return () => setFailureCount?.(count => count - 1);
  }, [setFailureCount]);
}
