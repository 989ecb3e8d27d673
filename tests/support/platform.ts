import { Platform } from 'react-native';

/** Declares tests that exist only under the preset of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', declareTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}

/** Lets every promise that does not wait for a timer or a socket settle. */
export async function flushPromises(): Promise<void> {
  await new Promise(jest.requireActual('node:timers').setImmediate);
}
