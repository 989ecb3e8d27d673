import assert from 'node:assert/strict';
import { test } from 'node:test';

import { differenceInSeconds } from 'date-fns';

import { launchBrowser } from './browser';
import { createPreviewApp, type PreviewApp, type PreviewOptions } from './preview-app';

const FLOW_TIMEOUT_MS = 300_000;
// The guide lays out its cells and requests its windows by the receiver's clock.
const RECEIVER_TIME = '2027-01-06T15:12:00+01:00';

/** Declares a test on a fresh installation. An uncaught exception in the page fails it. */
export function testFlow(
  name: string,
  options: PreviewOptions,
  runFlow: (app: PreviewApp) => Promise<void>,
): void {
  test(name, { timeout: FLOW_TIMEOUT_MS }, async (context) => {
    const previewUrl = process.env.SIDETUNER_PREVIEW_URL;
    assert.ok(previewUrl, 'SIDETUNER_PREVIEW_URL is not set; run npm run test:e2e');
    const browser = await launchBrowser();
    const receiver = {
      clockOffsetSec: differenceInSeconds(RECEIVER_TIME, Date.now()),
      ...options.receiver,
    };
    const app = await createPreviewApp(browser, previewUrl, { ...options, receiver });
    context.after(() => app.close().finally(() => browser.close()));

    await runFlow(app);

    assert.deepEqual(app.pageErrors, []);
  });
}
