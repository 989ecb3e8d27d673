import { TEST_LOGIN } from '../../dev/test-logins';
import { startClient } from '../../tests/support/receiver-client';

const REFERENCE = '1:0:19:1001:3E9:1:C00000:0:0:0:';
const WINDOW = { startMs: 1000, endMs: 61_000 };
const OVERSIZED_BYTES = 65 * 1024 * 1024;

const REQUESTS = [
  ['getAbout', []],
  ['getCapabilities', []],
  ['getTunerStatus', []],
  ['getBouquets', ['tv']],
  ['getChannels', [REFERENCE]],
  ['getUntunableServiceKeys', [REFERENCE, null]],
  ['zap', [REFERENCE]],
  ['getNowNext', [REFERENCE]],
  ['getBouquetEpg', [REFERENCE, WINDOW]],
  ['getServiceEpg', [REFERENCE, WINDOW]],
  ['searchEpg', ['news']],
  ['getTimers', []],
  ['addEventTimer', [{ serviceRef: REFERENCE, eventId: 1 }]],
  ['deleteTimer', [{ serviceRef: REFERENCE, ...WINDOW }]],
  ['getLocations', []],
  ['getRecordings', ['/media/hdd/movie/']],
];
// These read only the status and the headers.
const FILE_REQUESTS = [
  ['getFileParts', ['/media/hdd/movie/Test Card.ts']],
  ['findPiconPath', [{ serviceRef: REFERENCE, name: 'One' }]],
];
const BODILESS_REQUESTS = [...FILE_REQUESTS, ['getHlsResource', [REFERENCE, 'low']]];

const STATUS_FAULTS = [
  ['timeout', { kind: 'timeout' }, 30],
  ['unauthorized', { kind: 'status', status: 401 }, undefined],
  ['forbidden', { kind: 'status', status: 403 }, undefined],
  ['httpStatus', { kind: 'status', status: 503 }, undefined],
];
const BODY_FAULTS = [
  ['truncated', { kind: 'cut-off' }, undefined],
  ['invalidResponse', { kind: 'html' }, undefined],
  [
    'tooLarge',
    { kind: 'oversized', sizeBytes: OVERSIZED_BYTES, hasContentLength: true },
    undefined,
  ],
];

const combineCases = (requests, faults) =>
  requests.flatMap(([method, args]) =>
    faults.map(([kind, fault, timeoutMs]) => [method, kind, args, fault, timeoutMs]),
  );

afterEach(() => jest.restoreAllMocks());

/** Fires the client's 10 s timeout once the response headers have arrived. */
function expireTimeoutAfterHeaders() {
  const sendFetch = globalThis.fetch;
  const timeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const [expireTimeout] = timeoutSpy.mock.calls.findLast(([, delayMs]) => delayMs === 10_000);
    const response = await sendFetch(url, init);
    setImmediate(expireTimeout);
    return response;
  });
}

describe.each(['openwebif', 'dreambox'] as const)('%s', (mode) => {
  async function startWithFault(fault) {
    const { client, receiver } = await startClient({ mode, webLogin: TEST_LOGIN }, TEST_LOGIN);
    await client.getAbout();
    receiver.injectFault('*', fault);
    return client;
  }

  it.each([
    ...combineCases([...REQUESTS, ...BODILESS_REQUESTS], STATUS_FAULTS),
    ...combineCases(REQUESTS, BODY_FAULTS),
  ])('%s rejects as %s', async (method, kind, args, fault, timeoutMs) => {
    const client = await startWithFault(fault);
    await expect(client[method](...args, { timeoutMs })).rejects.toMatchObject({
      kind,
      message: expect.not.stringContaining(TEST_LOGIN.password),
    });
  });

  it.each(REQUESTS)('%s ends a trickling body at the 10 s timeout', async (method, args) => {
    const client = await startWithFault({ kind: 'trickle', bytesPerSecond: 10 });
    expireTimeoutAfterHeaders();
    await expect(client[method](...args)).rejects.toMatchObject({ kind: 'slowResponse' });
  });

  it.each([...REQUESTS, ...FILE_REQUESTS])(
    '%s does not follow a redirect to another server',
    async (method, args) => {
      const { receiver: otherServer } = await startClient();
      const client = await startWithFault({
        kind: 'redirect',
        location: `${otherServer.webUrl}/web/about`,
      });
      await expect(client[method](...args)).rejects.toMatchObject({ kind: 'redirect' });
      expect(otherServer.requests).toEqual([]);
    },
  );

  it.each([...REQUESTS, ...BODILESS_REQUESTS])('%s can be cancelled', async (method, args) => {
    const client = await startWithFault({ kind: 'timeout' });
    const controller = new AbortController();
    setImmediate(() => controller.abort());
    await expect(client[method](...args, controller)).rejects.toMatchObject({ kind: 'cancelled' });
  });
});

it('stops reading an oversized body that announces no length', async () => {
  const { client, receiver } = await startClient();
  receiver.injectFault('about', {
    kind: 'oversized',
    sizeBytes: OVERSIZED_BYTES,
    hasContentLength: false,
  });
  await expect(client.getAbout({ timeoutMs: 60_000 })).rejects.toMatchObject({ kind: 'tooLarge' });
});
