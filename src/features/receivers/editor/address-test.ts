import { checkStreamPort, type StreamPortStatus } from '@/enigma2/check-stream-port';
import { createReceiverClient } from '@/enigma2/receiver-client';
import type { ReceiverInfo } from '@/enigma2/types';

import { buildConnection, type ReceiverLocation } from '../receiver';
import { isUnreachableError } from '../receiver-status';
import { verifyLocation } from '../select-location';
import type { ReceiverDraft } from './receiver-form';

type WebPortResult = { info: ReceiverInfo; error: null } | { info: null; error: Error };

export type AddressTestResult = WebPortResult & {
  location: ReceiverLocation;
  /** `loginMissing`: the port wants a login, and stream authentication is off. */
  streamPort: StreamPortStatus | 'loginMissing';
};

async function testAddress(
  { settings, password }: ReceiverDraft,
  location: ReceiverLocation,
  signal: AbortSignal,
): Promise<AddressTestResult> {
  const connection = buildConnection(settings, location, password);
  const verification = settings.username ? verifyLocation(settings, location, signal) : null;

  async function testWebPort(): Promise<WebPortResult> {
    try {
      await verification;
      return { info: await createReceiverClient(connection).getAbout({ signal }), error: null };
    } catch (error) {
      if (signal.aborted || !(error instanceof Error)) throw error;
      return { info: null, error };
    }
  }

  async function testStreamPort(): Promise<AddressTestResult['streamPort']> {
    const status = await checkStreamPort({ ...connection, streamAuth: false }, { signal });
    if (status !== 'unauthorized') return status;
    if (!settings.streamAuth) return 'loginMissing';
    const [{ status: verificationStatus }] = await Promise.allSettled([verification]);
    // An unverified host gets no credentials; the web port's error says why.
    return verificationStatus === 'fulfilled' ? checkStreamPort(connection, { signal }) : 'ok';
  }

  const [webPort, streamPort] = await Promise.all([testWebPort(), testStreamPort()]);
  return { ...webPort, location, streamPort };
}

/** Tests both ports of the home address and, if there is one, of the remote address. */
export function testAddresses(
  draft: ReceiverDraft,
  signal: AbortSignal,
): Promise<AddressTestResult>[] {
  const locations: ReceiverLocation[] = draft.settings.remoteAddress ? ['home', 'away'] : ['home'];
  return locations.map((location) => testAddress(draft, location, signal));
}

/** The first address that connects, without waiting for the other; else one that answered at all. */
export function selectDecisiveResult(
  tests: (AddressTestResult | Promise<AddressTestResult>)[],
): Promise<AddressTestResult> {
  return Promise.race(
    tests.map(async (test) => {
      const result = await test;
      if (result.info) return result;
      const results = await Promise.all(tests);
      return (
        results.find(({ info }) => info) ??
        results.find(({ error }) => !isUnreachableError(error)) ??
        result
      );
    }),
  );
}
