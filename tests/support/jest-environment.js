const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's fetch classes, which the Expo preset replaces with stubs. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = { fetch, Headers, Request, Response };
  }
};
