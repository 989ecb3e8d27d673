import { identifyReceiver } from '@/enigma2/identify-receiver';

import { getAddress, type ReceiverLocation, type ReceiverSettings } from './receiver';
import { isUnreachableError, OtherDeviceError } from './receiver-status';

/** How long the home address is tried alone. It is the faster one wherever both answer. */
const HOME_HEAD_START_MS = 1000;

/** With one address and no login there is nothing to select and nothing to protect. */
export function needsIdentification(settings: ReceiverSettings): boolean {
  return settings.username !== null || settings.remoteAddress !== null;
}

/** Resolves once the address may receive the credentials. Sends none itself. */
export async function verifyLocation(
  settings: ReceiverSettings,
  location: ReceiverLocation,
  signal: AbortSignal,
): Promise<ReceiverLocation> {
  const address = getAddress(settings, location);
  const identity = await identifyReceiver(address, { signal });
  if (identity.kind === 'receiver') return location;
  const { kind, status, message } = identity.error;
  // A reverse proxy asks for the login with its own realm; its certificate identifies it.
  if (kind === 'unauthorized' && address.useHttps) return location;
  // A receiver can send a redirect or a 5xx too, and those have their own messages.
  const isOtherDevice = kind === 'unauthorized' || kind === 'invalidResponse' || status === 404;
  throw isOtherDevice
    ? new OtherDeviceError(`At the ${location} address: ${message}`)
    : identity.error;
}

function waitForHeadStart(homeProbe: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, HOME_HEAD_START_MS);
    homeProbe.then(() => clearTimeout(timer), resolve);
  });
}

/** Resolves with the first location that identifies itself as a receiver. */
export async function selectLocation(
  settings: ReceiverSettings,
  signal: AbortSignal,
  { isInBackground }: { isInBackground: boolean },
): Promise<ReceiverLocation> {
  if (!needsIdentification(settings)) return 'home';
  const homeProbe = verifyLocation(settings, 'home', signal);
  if (!settings.remoteAddress) return homeProbe;

  // Android pauses timers in the background, where the head start would never end.
  const headStart = isInBackground ? Promise.resolve() : waitForHeadStart(homeProbe);
  const awayProbe = headStart.then(() => verifyLocation(settings, 'away', signal));
  try {
    return await Promise.any([homeProbe, awayProbe]);
  } catch {
    // An answer from either address explains more than silence from the other.
    return awayProbe.catch((error) =>
      isUnreachableError(error) ? homeProbe : Promise.reject(error),
    );
  }
}
