import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../../dev/test-logins';
import { setAppState } from '../../../tests/support/app-state';
import { advanceClock } from '../../../tests/support/clock';
import { startOtherDevice } from '../../../tests/support/other-device';
import { pressControl } from '../../../tests/support/receiver-editor';
import {
  createAppWithReceiver,
  getPlainAddress,
  launchWithReceiver,
} from '../../../tests/support/receivers';
import { startReceiver } from '../../../tests/support/test-app';

const findChannel = () => screen.findByRole('button', { name: /Aurora One HD/ });
const findStatus = (status) =>
  screen.findByRole('button', { name: `Living room, ${status}. Show receivers` });

/** An app that has shown the TV tab once and was then closed. */
async function createAppWithCache(options) {
  const setup = await createAppWithReceiver(options);
  await setup.app.launch();
  await findChannel();
  await setup.app.terminate();
  return setup;
}

describe.each(['openwebif', 'dreambox'])('a receiver in %s mode', (mode) => {
  const receiverOptions = { mode, webLogin: TEST_LOGIN };

  it('shows the cached list while its address is still being verified', async () => {
    const { app, receiver } = await createAppWithCache({ receiver: receiverOptions });
    receiver.injectFault('*', { kind: 'hold' });

    await app.launch();

    expect(await findChannel()).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('comes online without a restart when it boots two minutes after the app', async () => {
    const { app, receiver } = await createAppWithCache({ receiver: receiverOptions });
    await receiver.stop();
    await app.launch();
    await screen.findByText(/Showing the list from/);
    await findChannel();
    await advanceClock(120_000);

    await receiver.start();
    await advanceClock(5000);

    await findStatus('Online');
    await waitFor(() => expect(screen.queryByText('Receiver not reachable')).not.toBeOnTheScreen());
    expect(await findChannel()).toBeOnTheScreen();
  });

  it('is found offline when the app returns to the foreground', async () => {
    const { app, receiver } = await createAppWithReceiver({ receiver: receiverOptions });
    await app.launch();
    await findChannel();
    await setAppState('background');
    await receiver.stop();

    await setAppState('active');

    expect(await findStatus('Offline')).toBeOnTheScreen();
    expect(await screen.findByText('Receiver not reachable')).toBeOnTheScreen();
  });

  it('is used at its away address when another device takes the home address', async () => {
    const away = await startReceiver(receiverOptions);
    const { app, receiver: home } = await createAppWithReceiver({
      receiver: receiverOptions,
      settings: { remoteAddress: getPlainAddress(away) },
    });
    await app.launch();
    await findChannel();
    await findStatus('Online');
    await setAppState('background');
    await home.stop();
    act(() => app.services.network.setNetworkType('none'));
    const otherDevice = await startOtherDevice(home.webPort);

    act(() => app.services.network.setNetworkType('wifi'));
    await setAppState('active');
    await findStatus('Away');
    await pressControl('Radio', 'tab');

    expect(await screen.findByRole('button', { name: /Pulse FM/ })).toBeOnTheScreen();
    expect(otherDevice.requestHeaders).not.toHaveLength(0);
    expect(otherDevice.requestHeaders.filter(({ authorization }) => authorization)).toEqual([]);
  });
});

it('renews an expired Dreambox session without a message', async () => {
  const { receiver } = await launchWithReceiver({ receiver: { mode: 'dreambox' } });
  await findChannel();
  await findStatus('Online');
  receiver.expireSessions();
  receiver.clearRequests();

  await pressControl('Radio', 'tab');

  expect(await screen.findByRole('button', { name: /Pulse FM/ })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(receiver.getRequests('session')).toHaveLength(1);
});

describe('a fault in a list request', () => {
  it.each([
    [{ kind: 'status', status: 403 }, /This network is not allowed.*login.*VPN/],
    [{ kind: 'status', status: 503 }, /Receiver error 503/],
    [{ kind: 'html' }, /Unexpected answer/],
    [{ kind: 'cut-off' }, /Answer cut off/],
    [{ kind: 'redirect', location: '/login' }, /Redirected to another address/],
    [{ kind: 'oversized', sizeBytes: 2 ** 30, hasContentLength: true }, /List too large/],
  ])('%j gives its own message over the cached list', async (fault, expectedText) => {
    const { app, receiver } = await createAppWithCache();
    receiver.injectFault('getservices', fault);

    await app.launch();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
    expect(await findChannel()).toBeOnTheScreen();
  });

  it('marks the receiver offline after the 10 s timeout, over the cached list', async () => {
    const { app, receiver } = await createAppWithCache();
    receiver.injectFault('*', { kind: 'timeout' });
    await app.launch();
    await findChannel();

    await advanceClock(10_000);

    expect(screen.getByText('Receiver not reachable')).toBeOnTheScreen();
    expect(await findStatus('Offline')).toBeOnTheScreen();
  });

  it('shows a panel without a cache, and the list after Retry', async () => {
    const { app, receiver } = await createAppWithReceiver();
    const removeFault = receiver.injectFault('getservices', { kind: 'status', status: 500 });
    await app.launch();
    await screen.findByRole('button', { name: 'Edit receiver' });
    removeFault();

    await pressControl('Retry');

    expect(await findChannel()).toBeOnTheScreen();
  });

  it('calls a receiver that rejects this subnet neither offline nor unauthorized', async () => {
    const { app } = await createAppWithReceiver({
      receiver: { rejectsSubnet: true },
      settings: TEST_LOGIN,
    });

    await app.launch();

    expect(await screen.findByText('This network is not allowed')).toBeOnTheScreen();
    expect(await findStatus('Not connected')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });
});
