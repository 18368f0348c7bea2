import { createStore } from '../utils/createStore';
import {
  getEntryTarget,
  getTargetKey,
  isSameTarget,
} from '../utils/leadEntries';
import { createUuid } from '../utils/uuid';
import { getAuthenticatedUserId } from './apiClient';
import { isRejection } from './apiError';
import { createLeadDrafts } from './leadDrafts';
import { editLead, recordScan } from './leadsApi';
import { createListUpdater } from './storedList';

/**
 * @typedef {object} Operation A scan or an edit that the server has not acknowledged.
 * @property {string} id
 * @property {Target} target
 * @property {object} changes The fields of `LeadChanges`; empty for a plain scan.
 * @property {string} [rejectionCode] The server's error code, once it has refused the operation.
 *
 * @typedef {object} Target Either a badge (`code`, `source`, `exhibitorId`) or a known lead (`leadId`, `name`).
 * @property {string} capturedAt
 */

function sendOperation({ id, target, changes }) {
  const body = { operationId: id, ...changes };
  return target.leadId
    ? editLead(target.leadId, body)
    : recordScan({ ...body, ...target });
}

/** Excludes "exhibitor_only", because an organizer can put the user back on the stand. */
function isFinalRejection(error) {
  return isRejection(error) && error.code !== 'exhibitor_only';
}

/** Drops `acknowledged`, and moves the later changes to the same scan onto its `lead`. */
function removeAcknowledged(operations, acknowledged, lead) {
  return operations
    .filter(operation => operation.id !== acknowledged.id)
    .map(operation =>
      lead && isSameTarget(operation.target, acknowledged.target)
        ? { ...operation, target: getEntryTarget(lead) }
        : operation,
    );
}

/**
 * Creates the durable queue of `userId`'s scans and edits. It has its own key in
 * `storage`, which sign-out leaves in place.
 */
export function createLeadQueue({ storage, userId }) {
  /** The stored operations, oldest first. */
  const operationsStore = createStore([]);
  /** The latest `{operation, lead, isNew}` that the server acknowledged. */
  const acknowledgementStore = createStore(null);
  const updateOperations = createListUpdater(
    storage,
    `leadQueue:${userId}`,
    operationsStore.setValue,
  );
  const { submitAllDrafts, ...draftActions } = createLeadDrafts({
    storage,
    userId,
    addOperation,
  });
  let activeSync = null;

  /** Resolves once the operation is in storage. */
  function addOperation(target, changes = {}) {
    return updateOperations(operations => [
      ...operations,
      { id: createUuid(), target, changes },
    ]);
  }

  /** Throws if the operation must be sent again. */
  async function uploadOperation(operation) {
    let result;
    try {
      result = await sendOperation(operation);
    } catch (error) {
      if (!isFinalRejection(error)) {
        throw error;
      }
      const rejected = { ...operation, rejectionCode: error.code };
      return updateOperations(operations =>
        operations.map(other => (other.id === operation.id ? rejected : other)),
      );
    }
    acknowledgementStore.setValue({ operation, ...result });
    return updateOperations(operations =>
      removeAcknowledged(operations, operation, result.lead),
    );
  }

  async function uploadOperations() {
    const deferredKeys = new Set();
    const isDue = ({ rejectionCode, target }) =>
      !rejectionCode && !deferredKeys.has(getTargetKey(target));

    while (getAuthenticatedUserId() === userId) {
      const operation = operationsStore.getValue().find(isDue);
      if (!operation) {
        return;
      }
      try {
        await uploadOperation(operation);
      } catch (error) {
        // A 500 may be specific to this target; any other failure would recur for all.
        if (error.status !== 500) {
          return;
        }
        deferredKeys.add(getTargetKey(operation.target));
      }
    }
  }

  return {
    operationsStore,
    acknowledgementStore,
    addOperation,
    ...draftActions,

    /** Reads the queue, and appends the drafts that the previous run left. Call it once. */
    load: () =>
      Promise.all([
        updateOperations(operations => operations),
        submitAllDrafts(),
      ]),

    /** Redirects the operations under `targetKey` to `badge`, keeping their times and changes. */
    correctTarget: (targetKey, badge) =>
      updateOperations(operations =>
        operations.map(operation =>
          getTargetKey(operation.target) === targetKey
            ? {
                id: createUuid(),
                target: { ...badge, capturedAt: operation.target.capturedAt },
                changes: operation.changes,
              }
            : operation,
        ),
      ),

    discardTarget: targetKey =>
      updateOperations(operations =>
        operations.filter(({ target }) => getTargetKey(target) !== targetKey),
      ),

    /** Uploads in order. Whatever fails without being rejected stays for the next call. */
    syncOperations() {
      activeSync ??= uploadOperations().finally(() => {
        activeSync = null;
      });
      return activeSync;
    },
  };
}
