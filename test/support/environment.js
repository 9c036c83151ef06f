const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Adds a global `setTimeZone(timeZone)`. Test code sees only a copy of
 * `process.env`, so `TZ` has to be assigned from outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
