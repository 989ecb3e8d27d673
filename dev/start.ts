import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { spawnExpoServer } from './expo-server';
import { createFakeReceiver, type FakeReceiver } from './receiver/fake-receiver';
import { PREVIEW_RECEIVER_ADDRESS } from './preview/preview-receiver-address';
import { TEST_LOGIN } from './test-logins';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--phone needs a network interface with an IPv4 address');
  return lanInterface.address;
}

function printDetails(receiver: FakeReceiver, expoPort: string): void {
  console.log(`
Preview      http://localhost:${expoPort}

Stand-in receiver (${receiver.getOptions().mode})
  Host         ${receiver.host}
  Web port     ${receiver.webPort}
  Stream port  ${receiver.streamPort}
  Username     ${TEST_LOGIN.username}
  Password     ${TEST_LOGIN.password}
`);
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      phone: { type: 'boolean', default: false },
      dreambox: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
    },
  });
  const receiver = await createFakeReceiver({
    ...PREVIEW_RECEIVER_ADDRESS,
    ...(flags.phone && { host: findLanAddress() }),
    mode: flags.dreambox ? 'dreambox' : 'openwebif',
    webLogin: TEST_LOGIN,
    allowsCors: true,
    // A phone gets the broadcast codecs, which a browser cannot decode.
    servesBrowserMedia: !flags.phone,
  });
  printDetails(receiver, flags.port);

  const expo = spawnExpoServer([flags.phone ? '--lan' : '--localhost', '--port', flags.port], {
    stdio: 'inherit',
  });
  process.once('SIGTERM', () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  await receiver.stop();
  process.exitCode = exitCode ?? 0;
}

startDevelopment();
