import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchBrowser } from './browser';
import { createPreviewApp, type PreviewApp, type PreviewOptions } from './preview-app';

const FLOW_TIMEOUT_MS = 300_000;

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
    const app = await createPreviewApp(browser, previewUrl, options);
    context.after(() => app.close().finally(() => browser.close()));

    await runFlow(app);

    assert.deepEqual(app.pageErrors, []);
  });
}
