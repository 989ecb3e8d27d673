import { createReceiverClient, type ReceiverClient } from '@/enigma2/receiver-client';
import type { ReceiverConnection } from '@/enigma2/types';

import type { FakeReceiver, FakeReceiverOptions } from '../../dev/receiver/fake-receiver';
import { startReceiver } from '../../dev/receiver/test-support';

export function createConnection(overrides: Partial<ReceiverConnection> = {}): ReceiverConnection {
  return {
    host: '127.0.0.1',
    webPort: 80,
    streamPort: 8001,
    useHttps: false,
    streamUsesHttps: false,
    streamAuth: false,
    username: null,
    password: null,
    ...overrides,
  };
}

/** Starts a stand-in receiver, which stops after the test, and a client for it. */
export async function startClient(
  receiverOptions: FakeReceiverOptions = {},
  connectionOverrides: Partial<ReceiverConnection> = {},
): Promise<{ receiver: FakeReceiver; client: ReceiverClient; connection: ReceiverConnection }> {
  const receiver = await startReceiver(receiverOptions);
  const { host, webPort, streamPort } = receiver;
  const connection = createConnection({ host, webPort, streamPort, ...connectionOverrides });
  return { receiver, client: createReceiverClient(connection), connection };
}
