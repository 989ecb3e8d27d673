import type { MessageKey } from '@/locales/messages';

import type { FakeDiscovery } from '../../../dev/fakes/fake-discovery';
import { createFakeReceiver } from '../../../dev/receiver/fake-receiver';
import { SPECIAL_CHARACTER_LOGIN, TEST_LOGIN } from '../../../dev/test-logins';
import {
  addReceiver,
  fillField,
  fillReceiverForm,
  saveReceiverForm,
} from '../../e2e/support/add-receiver';
import type { PreviewApp } from '../../e2e/support/preview-app';
import { revealRowActions } from '../../e2e/support/receiver-list';
import { openSettings } from '../../e2e/support/settings-steps';
import type { Scene } from '../scene';

type PreviewGlobals = typeof globalThis & { previewFakes: { discovery: FakeDiscovery } };

const LONG_NAME = 'Grandmother’s holiday flat by the lake 2';

function waitForMessage(app: PreviewApp, key: MessageKey): Promise<void> {
  return app.page.getByText(app.translate(key)).filter({ visible: true }).first().waitFor();
}

async function runTest(app: PreviewApp, expectedMessage: MessageKey): Promise<void> {
  await app.getControl('button', 'receiverEditor.test').click();
  await waitForMessage(app, expectedMessage);
}

async function addToList(app: PreviewApp, name: string): Promise<void> {
  await app.getControl('button', 'receivers.addReceiver').click();
  await fillReceiverForm(app, name);
  await saveReceiverForm(app);
}

const firstRun: Scene = {
  name: 'first-run',
  async run(app, capture) {
    await waitForMessage(app, 'receivers.addYourReceiver');
    await capture('empty');

    const { host, webPort: port } = app.receiver;
    await app.page.evaluate(
      (service) => (globalThis as PreviewGlobals).previewFakes.discovery.announceService(service),
      { type: 'web' as const, name: 'orbis', host, port },
    );
    await waitForMessage(app, 'receivers.discovery.title');
    await capture('discovered');

    await app.page.getByRole('button', { name: 'Orbis' }).click();
    await waitForMessage(app, 'receiverEditor.save');
    await capture('discovered-editor');

    await app.getControl('button', 'common.close').click();
    await app.page.evaluate(() =>
      (globalThis as PreviewGlobals).previewFakes.discovery.denyPermission(),
    );
    await waitForMessage(app, 'receivers.discovery.permissionDeniedTitle');
    await capture('permission-denied');

    await app.getControl('tab', 'components.tabs.movies').click();
    await capture('movies');
  },
};

const editor: Scene = {
  name: 'receiver-editor',
  receiver: { webLogin: TEST_LOGIN, streamLogin: TEST_LOGIN },
  async run(app, capture) {
    await app.getControl('button', 'receivers.add').click();
    await capture('empty');

    await fillField(app, 'receiverEditor.home.webPort', '70000');
    await app.getControl('button', 'receiverEditor.save').click();
    await capture('invalid');

    await fillReceiverForm(app, app.translate('receiverEditor.namePlaceholder'));
    const releaseResponse = app.receiver.injectFault('about', { kind: 'hold' });
    await app.getControl('button', 'receiverEditor.test').click();
    await capture('testing');

    releaseResponse();
    await waitForMessage(app, 'receiverEditor.connected');
    await capture('connected');

    app.receiver.setOptions({ streamLogin: SPECIAL_CHARACTER_LOGIN });
    await runTest(app, 'receiverEditor.streamPortProblems.unauthorized.title');
    await capture('stream-login');

    app.receiver.setOptions({ webLogin: null, streamLogin: null, rejectsSubnet: true });
    await runTest(app, 'receiverErrors.forbidden.title');
    await capture('other-subnet');

    app.receiver.setOptions({ rejectsSubnet: false });
    const { host, webPort, streamPort } = app.receiver;
    await app.getControl('button', 'receiverEditor.locations.away').click();
    await fillField(app, 'receiverEditor.away.host', host);
    await fillField(app, 'receiverEditor.away.webPort', String(webPort));
    await fillField(app, 'receiverEditor.away.streamPort', String(streamPort));
    await app.getControl('switch', 'receiverEditor.away.useHttps').click();
    await capture('away', app.page.getByText(app.translate('receiverEditor.awayAdvice')));

    await runTest(app, 'receiverEditor.streamPortProblems.plainHttpOnly.title');
    await capture('two-addresses');

    await app.getControl('button', 'common.close').click();
    await capture('discard');
  },
};

const saving: Scene = {
  name: 'receiver-save',
  receiver: { webLogin: TEST_LOGIN },
  async run(app, capture) {
    await app.getControl('button', 'receivers.add').click();
    await fillReceiverForm(app, LONG_NAME);
    // The preview keeps passwords in localStorage.
    await app.page.evaluate('Storage.prototype.setItem = () => { throw new Error("ENOSPC"); }; 0');
    await app.getControl('button', 'receiverEditor.save').click();
    await waitForMessage(app, 'receiverEditor.saveFailedTitle');
    await capture('failed');

    await app.open();
    await app.receiver.stop();
    await addReceiver(app, LONG_NAME);
    await capture('unreachable');

    await openSettings(app);
    const toastText = app.translate('receiverEditor.savedWithProblem', { problem: '' });
    await app.page.getByText(toastText).waitFor({ state: 'hidden' });
    await capture('long-name-in-settings');
  },
};

const wrongPassword: Scene = {
  name: 'receiver-password',
  receiver: { webLogin: TEST_LOGIN },
  async run(app, capture) {
    await addReceiver(app);
    await app.page.getByRole('button', { name: /Aurora One HD/ }).waitFor();
    app.receiver.setOptions({ webLogin: SPECIAL_CHARACTER_LOGIN });
    await app.getControl('tab', 'components.tabs.radio').click();
    await waitForMessage(app, 'receiverEditor.save');
    await app.getControl('button', 'common.close').click();
    await capture('panel');

    await app.open();
    await waitForMessage(app, 'receiverEditor.save');
    await capture('editor', app.page.locator('input:focus'));

    await app.getControl('button', 'common.close').click();
    await capture('banner');
  },
};

const list: Scene = {
  name: 'receiver-list',
  async run(app, capture) {
    await app.open('/receivers');
    await waitForMessage(app, 'receivers.addYourReceiver');
    await capture('empty');

    await addToList(app, app.translate('receiverEditor.namePlaceholder'));
    const other = await createFakeReceiver({ allowsCors: true, webLogin: TEST_LOGIN });
    await addToList({ ...app, receiver: other }, 'Studio');
    other.setOptions({ webLogin: SPECIAL_CHARACTER_LOGIN });
    const stopped = await createFakeReceiver();
    await stopped.stop();
    await addToList({ ...app, receiver: stopped }, LONG_NAME);
    const releaseResponse = app.receiver.injectFault('about', { kind: 'hold' });
    await app.open('/receivers');
    await waitForMessage(app, 'receivers.status.authError').finally(other.stop);
    await capture('checking');

    releaseResponse();
    await waitForMessage(app, 'receivers.status.online');
    await capture('statuses');

    await revealRowActions(app, 'Studio');
    await capture('swiped');

    await app.getControl('button', 'receivers.menuLabel', { name: LONG_NAME }).tap();
    await capture('menu');

    await app.getControl('button', 'common.delete').click();
    await capture('delete');
  },
};

export const scenes: Scene[] = [firstRun, editor, saving, wrongPassword, list];
