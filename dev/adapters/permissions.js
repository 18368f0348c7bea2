import { getDeviceState, updateDeviceState } from './deviceState';

/** Grants every permission that the device state does not list as denied. */
export const permissions = {
  async check(name) {
    const { deniedPermissions, undeterminedPermissions } = getDeviceState();
    if (undeterminedPermissions.includes(name)) {
      return 'undetermined';
    }
    return deniedPermissions.includes(name) ? 'denied' : 'granted';
  },
  async request(name) {
    updateDeviceState({
      undeterminedPermissions: getDeviceState().undeterminedPermissions.filter(
        candidate => candidate !== name,
      ),
    });
    return permissions.check(name);
  },
  openSettings() {},
};
