const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Restores Node's fetch after the setup files, where the Expo preset replaces it with a stub. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    for (const [name, value] of Object.entries({ fetch, Headers, Request, Response })) {
      Object.defineProperty(this.global, name, { value, configurable: true, writable: true });
    }
  }
};
