const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'America/New_York';

/**
 * Gives tests a global `setTimeZone(ianaName)` and resets the zone before each test. A test cannot
 * set `process.env.TZ` itself, because Jest hands it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') setTimeZone(DEFAULT_TIME_ZONE);
  }
};

function setTimeZone(ianaName) {
  process.env.TZ = ianaName;
}
