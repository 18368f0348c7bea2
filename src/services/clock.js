import { createStore } from '../utils/createStore';

const STORAGE_KEY = 'clockOffset';
// A smaller difference is response latency, not clock drift.
const OFFSET_TOLERANCE_MS = 2000;

/** Server time minus phone time, in milliseconds. */
export const clockOffsetStore = createStore(0);

/** Returns the server's current time in epoch milliseconds. Use it instead of `Date.now`. */
export function getNow() {
  return Date.now() + clockOffsetStore.getValue();
}

export function recordServerTime(isoTime) {
  const offset = Date.parse(isoTime) - Date.now();
  if (Math.abs(offset - clockOffsetStore.getValue()) > OFFSET_TOLERANCE_MS) {
    clockOffsetStore.setValue(offset);
  }
}

/** Restores the offset from `storage`, for an offline start, and saves each change. */
export async function persistClockOffset(storage) {
  clockOffsetStore.setValue(Number(await storage.getItem(STORAGE_KEY)));
  clockOffsetStore.subscribe(offset =>
    storage.setItem(STORAGE_KEY, String(offset)),
  );
}
