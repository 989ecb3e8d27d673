import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../../../dev/test-logins';
import {
  launchMoviesWithPremium,
  requestDownload,
  waitUntilDownloaded,
} from '../../../../tests/support/downloads';
import { pressElement } from '../../../../tests/support/press';
import { pressControl } from '../../../../tests/support/receiver-editor';
import {
  createAppWithReceiver,
  launchWithReceiver,
  storeFakeReceiver,
} from '../../../../tests/support/receivers';
import { startReceiver } from '../../../../tests/support/test-app';

async function launchWithSecondReceiver(options, settings) {
  const setup = await createAppWithReceiver({ receiver: { webLogin: TEST_LOGIN } });
  const second = await startReceiver(options);
  await storeFakeReceiver(setup.app, second, { name: 'Den', ...settings });
  await setup.app.launch('/receivers');
  return setup;
}

async function deleteFromMenu(name) {
  await pressControl(`Options for ${name}`);
  await pressControl('Delete');
  await screen.findByText(/Your downloads are kept/);
  await pressControl('Delete');
}

describe('the receiver list', () => {
  it.each([
    ['Online', { mode: 'dreambox' }, {}],
    ['Auth error', { webLogin: TEST_LOGIN }, { password: 'wrong' }],
    ['Not connected', { rejectsSubnet: true }, {}],
  ])('checks an inactive receiver and shows %s', async (status, options, settings) => {
    await launchWithSecondReceiver(options, settings);

    expect(
      await screen.findByRole('radio', { name: `Den, 127.0.0.1, ${status}` }),
    ).not.toBeChecked();
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });

  it('shows Checking until the receiver answers', async () => {
    const { app, receiver } = await createAppWithReceiver();
    const releaseResponse = receiver.injectFault('about', { kind: 'hold' });
    await app.launch('/receivers');
    await screen.findByText('Checking');

    releaseResponse();

    expect(await screen.findByText('Online')).toBeOnTheScreen();
  });

  it('makes the tapped receiver the only active one', async () => {
    await launchWithSecondReceiver();

    await pressControl(/^Den/, 'radio');

    expect(await screen.findByRole('radio', { name: /^Den/, checked: true })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Living room/ })).not.toBeChecked();
  });

  it('activates the first remaining receiver when the active one is deleted', async () => {
    await launchWithSecondReceiver();

    await deleteFromMenu('Living room');

    expect(await screen.findByRole('radio', { name: /^Den/, checked: true })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Living room/ })).not.toBeOnTheScreen();
  });

  it('removes the password and the cache with the last receiver, and shows the first run', async () => {
    const { app } = await launchWithReceiver({ receiver: { webLogin: TEST_LOGIN } });
    await screen.findByRole('button', { name: /Aurora One HD/ });
    await waitFor(async () =>
      expect(await app.database.all('SELECT 1 FROM cached_lists')).not.toEqual([]),
    );
    await pressControl(/Show receivers/);

    await deleteFromMenu('Living room');

    expect(await screen.findByRole('heading', { name: 'Add your receiver' })).toBeOnTheScreen();
    expect(await app.database.all('SELECT 1 FROM cached_lists')).toEqual([]);
    expect([...app.services.secretStorage.secrets.values()]).not.toContain(TEST_LOGIN.password);
  });

  it('keeps the downloads of a deleted receiver', async () => {
    await launchMoviesWithPremium();
    await requestDownload('Night of the Lynx');
    await waitUntilDownloaded('Night of the Lynx');
    await pressControl(/Show receivers/);

    await deleteFromMenu('Living room');
    await screen.findByRole('heading', { name: 'Add your receiver' });
    await pressControl('Back');
    await pressControl('Downloads', 'tab');

    expect(
      await screen.findByRole('button', { name: /^Night of the Lynx, .*receiver removed/ }),
    ).toBeOnTheScreen();
  });

  it('opens one editor on a double tap', async () => {
    await launchWithReceiver({ url: '/receivers' });
    const addButton = await screen.findByRole('button', { name: 'Add receiver' });

    fireEvent.press(addButton);
    fireEvent.press(addButton);

    expect(await screen.findAllByLabelText('Host', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it('opens the editor from the action behind a card', async () => {
    await launchWithReceiver({ url: '/receivers' });

    await pressElement(() => screen.findByLabelText('Edit', { includeHiddenElements: true }));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Living room');
  });

  it('reports a failed deletion and keeps the receiver with its password', async () => {
    const { app } = await launchWithSecondReceiver();
    await app.database.exec(
      "CREATE TRIGGER fail BEFORE DELETE ON receivers BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    await deleteFromMenu('Living room');

    expect(await screen.findByText('The change could not be saved')).toBeOnTheScreen();
    expect([...app.services.secretStorage.secrets.values()]).toContain(TEST_LOGIN.password);
  });
});
