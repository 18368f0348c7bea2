/** The simulated phone's settings. They live in localStorage, which the panel shares. */

export const DISTANT_POSITION = { latitude: 0, longitude: 0 };

const STORAGE_KEY = 'device';
const DEFAULT_STATE = {
  isOnline: true,
  deniedPermissions: [],
  // Not asked for yet. A request moves a name out of this list.
  undeterminedPermissions: [],
  position: DISTANT_POSITION,
};
const listeners = new Set();

export function getDeviceState() {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

export function updateDeviceState(changes) {
  const state = { ...getDeviceState(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  listeners.forEach(listener => listener(state));
}

export function subscribeToDeviceState(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
