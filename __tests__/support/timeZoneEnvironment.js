const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Adds the global `setTimeZone(name)`, whose effect lasts for one test.
 * A test cannot assign `TZ` itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') {
      process.env.TZ = this.systemTimeZone;
    }
  }
};
