const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests a global `setTimeZone`. A test's own `process.env` is a copy, so setting `TZ` there
 * does not reach `Date` or `Intl`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
