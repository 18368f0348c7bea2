import { useFeedback } from '../contexts/FeedbackContext';

/**
 * Returns `save(body)`, which runs `mutation` and resolves to whether it saved.
 * If the server answers `conflictCode`, it shows `buildDialog(error.details)` and,
 * once the user confirms, repeats the request with the field `flagName` set.
 */
export function useConfirmedSave(
  mutation,
  { conflictCode, flagName, buildDialog },
) {
  const { requestConfirmation } = useFeedback();
  return async function save(body) {
    try {
      await mutation.mutateAsync(body);
    } catch (error) {
      if (error.code !== conflictCode) {
        throw error;
      }
      if (!(await requestConfirmation(buildDialog(error.details)))) {
        return false;
      }
      await mutation.mutateAsync({ ...body, [flagName]: true });
    }
    return true;
  };
}
