import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { spawnExpoServer } from '../../../dev/expo-server';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

export interface PreviewServer {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function fetchPageWhenReady(url: string): Promise<string> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const [result] = await Promise.allSettled([fetch(url)]);
    if (result.status === 'fulfilled') return result.value.text();
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The Expo server did not answer at ${url} within ${START_TIMEOUT_MS} ms`);
}

/** Builds the bundle once, so that no flow spends its timeout on it. */
async function buildBundle(url: string): Promise<void> {
  const page = await fetchPageWhenReady(url);
  const bundlePath = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!bundlePath) throw new Error(`The page at ${url} has no script`);
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}

/** Uses the server at `SIDETUNER_PREVIEW_URL` when that is set, and otherwise starts one. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const runningUrl = process.env.SIDETUNER_PREVIEW_URL;
  if (runningUrl) {
    await buildBundle(runningUrl);
    return { url: runningUrl, stop: () => undefined };
  }

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const expo = spawnExpoServer(['--localhost', '--port', String(port)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  process.once('exit', () => expo.kill());
  await buildBundle(url);
  return { url, stop: () => expo.kill() };
}
