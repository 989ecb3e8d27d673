import { once } from 'node:events';
import { createServer } from 'node:net';

import type { ListenOptions, ServerName } from '../../dev/receiver/options';

// Below the ephemeral range, in which the system could give the port of a stopped receiver to
// another Jest worker.
const FIRST_BLOCK_PORT = 21_000;
const BLOCK_SIZE = 100;

/** Listens on the first port of this test file's block, which keeps other processes out of it. */
const lockServer = createServer();
let blockPort: Promise<number> | undefined;
let allocatedCount = 0;

afterAll(() => void lockServer.close());

async function lockBlock(firstPort: number): Promise<number> {
  try {
    await once(lockServer.listen(firstPort, '127.0.0.1'), 'listening');
    return firstPort;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return lockBlock(firstPort + BLOCK_SIZE);
  }
}

async function allocatePort(): Promise<number> {
  blockPort ??= lockBlock(FIRST_BLOCK_PORT);
  return (await blockPort) + 1 + (allocatedCount++ % (BLOCK_SIZE - 1));
}

/** Ports that stay closed, and free for a restart, while their receiver is stopped. */
export async function allocateReceiverPorts(): Promise<Pick<ListenOptions, `${ServerName}Port`>> {
  return {
    webPort: await allocatePort(),
    streamPort: await allocatePort(),
    relayPort: await allocatePort(),
    transcodingPort: await allocatePort(),
    iptvPort: await allocatePort(),
    hlsPort: await allocatePort(),
  };
}
