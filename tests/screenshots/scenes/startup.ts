import type { FakeDiscovery } from '../../../dev/fakes/fake-discovery';
import type { Scene } from '../scene';

type PreviewGlobals = typeof globalThis & { previewFakes: { discovery: FakeDiscovery } };

/** The preview's SQLite runs in a worker, so this keeps the database from opening. */
const FAILING_WORKER_SCRIPT =
  'window.Worker = function () { throw new Error("database disk image is malformed"); };';

const storageError: Scene = {
  name: 'startup-storage',
  // The screen follows the system, since the appearance setting is in the database.
  variantNames: ['dark', 'small-german', 'tablet', 'large-text'],
  async run(app, capture) {
    await app.page.addInitScript(FAILING_WORKER_SCRIPT);
    await app.open();
    await app.getControl('button', 'startup.reset').waitFor();
    await capture('error-light');

    await app.page.emulateMedia({ colorScheme: 'dark' });
    await capture('error');

    await app.getControl('button', 'startup.reset').click();
    await capture('reset');
  },
};

const screenErrors: Scene = {
  name: 'startup-screen',
  async run(app, capture) {
    await app.open('/no-such-screen');
    await app.getControl('button', 'startup.showChannels').waitFor();
    await capture('not-found');

    // The first run browses for receivers as it mounts.
    await app.page.evaluate(() => {
      Reflect.deleteProperty((globalThis as PreviewGlobals).previewFakes.discovery, 'subscribe');
    });
    await app.getControl('button', 'startup.showChannels').click();
    await app.getControl('button', 'startup.restart').waitFor();
    await capture('crash');
  },
};

export const scenes: Scene[] = [storageError, screenErrors];
