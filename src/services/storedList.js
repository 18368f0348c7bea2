/**
 * Returns `updateList(transform)` for the JSON array under `storageKey`. Updates run in
 * sequence, and each passes the stored result to `onUpdate`.
 */
export function createListUpdater(storage, storageKey, onUpdate) {
  let lastUpdate = Promise.resolve();

  // Each update starts from the stored list, so a failed read never overwrites it.
  return function updateList(transform) {
    const update = lastUpdate.then(async () => {
      const stored = JSON.parse((await storage.getItem(storageKey)) ?? '[]');
      const items = await transform(stored);
      if (items !== stored) {
        await storage.setItem(storageKey, JSON.stringify(items));
      }
      onUpdate?.(items);
    });
    lastUpdate = update.catch(() => {});
    return update;
  };
}
