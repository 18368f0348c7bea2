import { useAdapters } from '../../contexts/AdaptersContext';
import { useSignOutCleanup } from '../../contexts/AuthContext';

/** Deletes the user's exported files at sign-out. */
export function FileCleanup() {
  const { files } = useAdapters();
  useSignOutCleanup(() => files.clear());
  return null;
}
