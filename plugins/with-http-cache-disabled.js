const withLaunchCode = require('./with-launch-code');

const CACHE_CODE = `    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, diskPath: nil)

`;

/**
 * On iOS, expo/fetch uses the shared HTTP cache and has no option against it. That cache writes
 * each request to disk with its Authorization header, and can answer with stale data.
 */
module.exports = function withHttpCacheDisabled(config) {
  return withLaunchCode(config, CACHE_CODE);
};
