import { inspectStream } from '../inspect-stream';
import { readText } from './read-body';
import { sendRequest } from './send-request';

const REQUEST = { url: 'http://127.0.0.1/web/about', headers: {} };

afterEach(() => jest.restoreAllMocks());

describe('a body that never settles and ignores the abort, as on iOS after an early failure', () => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(new ReadableStream()));
  });

  it('ends at the timeout', async () => {
    const result = sendRequest(REQUEST, readText, { timeoutMs: 1 });

    await expect(result).rejects.toMatchObject({ kind: 'slowResponse' });
  });

  it('can be cancelled', async () => {
    const controller = new AbortController();
    const result = sendRequest(REQUEST, readText, { signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
  });
});

it('classifies a stream whose headers iOS holds back as noData', async () => {
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => undefined));

  expect(await inspectStream(REQUEST, { timeoutMs: 1 })).toMatchObject({ kind: 'noData' });
});
