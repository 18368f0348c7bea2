import { usePollSync } from '../../hooks/usePolls';
import { useQuestionSync } from '../../hooks/useQuestions';
import { useSubscriptionCleanup } from '../../hooks/useSubscription';

export function LiveSync() {
  usePollSync();
  useQuestionSync();
  useSubscriptionCleanup();
  return null;
}
