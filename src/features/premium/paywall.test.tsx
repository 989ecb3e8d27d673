import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ActionButton } from '@/components/action-button';
import { BillingError } from '@/services/billing';

import { setAppState } from '../../../tests/support/app-state';
import { advanceClock } from '../../../tests/support/clock';
import { flushPromises } from '../../../tests/support/platform';
import { setWindowSize } from '../../../tests/support/player';
import { pressByRole } from '../../../tests/support/press';
import { createTestApp } from '../../../tests/support/test-app';
import { useRequirePremium } from './use-require-premium';

const HEADLINE = 'Take your recordings with you';
const PREVIEW = {
  title: 'The Salt Road',
  detail: '1 h 48 · 3.4 GB',
  channelName: 'Velvet Reel 4K',
};
const action = jest.fn();

function GatedScreen() {
  const requirePremium = useRequirePremium();
  return <ActionButton label="Download" onPress={() => requirePremium(action, PREVIEW)} />;
}

// Replaces one route with an opener whose action can be counted.
const mockScreens = { GatedScreen };
jest.mock('@/app/licences', () => ({
  __esModule: true,
  default: () => <mockScreens.GatedScreen />,
}));

let app;

async function pressButton(name) {
  await pressByRole('button', name);
  await act(flushPromises);
}

async function requestDownload() {
  await app.launch('/licences');
  await pressButton('Download');
}

async function waitForPaywallToClose() {
  await waitFor(() => expect(screen.queryByText(HEADLINE)).not.toBeOnTheScreen());
}

beforeEach(async () => {
  action.mockClear();
  app = await createTestApp();
});

describe('a gated action', () => {
  it('runs without the Paywall when premium is active', async () => {
    await app.services.billing.setPurchased(true);

    await requestDownload();

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
    expect(screen.queryByText(HEADLINE)).toBeNull();
  });

  it('opens the Paywall with the recording and the price', async () => {
    await setWindowSize('phone');

    await requestDownload();

    expect(await screen.findByText('€4.99')).toBeOnTheScreen();
    expect(screen.getByText('The Salt Road')).toBeOnTheScreen();
    expect(action).not.toHaveBeenCalled();
  });

  it('shows the benefits instead of the recording in a short window', async () => {
    await setWindowSize('landscapePhone');

    await requestDownload();

    expect(await screen.findByText('Watch offline')).toBeOnTheScreen();
    expect(screen.queryByText('The Salt Road')).toBeNull();
  });

  it('opens the Paywall when premium lapsed after the launch', async () => {
    await app.services.billing.setPurchased(true);
    await app.launch('/licences');
    await app.services.billing.setPurchased(false);

    await pressButton('Download');

    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });

  it('runs once after a purchase, back on the opener', async () => {
    await requestDownload();

    await pressButton('Buy');
    await waitForPaywallToClose();
    await setAppState('active');

    expect(action).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
  });

  it('runs once after a restore', async () => {
    await requestDownload();
    await screen.findByText(HEADLINE);
    await app.services.billing.setPurchased(true);

    await pressButton('Restore');
    await waitForPaywallToClose();

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('runs when a purchase is approved while the app is in the background', async () => {
    await requestDownload();
    await screen.findByText(HEADLINE);
    await setAppState('background');
    await app.services.billing.setPurchased(true);

    await setAppState('active');

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('does not run after a dismissal and a later purchase', async () => {
    await requestDownload();
    await pressButton('Close');
    await waitForPaywallToClose();

    act(() => router.navigate('/paywall'));
    await pressButton('Buy');
    await waitForPaywallToClose();

    expect(action).not.toHaveBeenCalled();
  });

  it('does not run when the Paywall is dismissed during the purchase', async () => {
    let resolvePurchase;
    app.services.billing.purchase = () => new Promise((resolve) => (resolvePurchase = resolve));
    await requestDownload();
    await pressButton('Buy');
    await pressButton('Close');

    await act(async () =>
      resolvePurchase({ premium: true, checkedAt: Date.now(), source: 'store' }),
    );

    expect(action).not.toHaveBeenCalled();
  });
});

describe('the Paywall', () => {
  it('disables Buy while the price loads', async () => {
    app.services.billing.getProduct = () => new Promise(() => undefined);

    await app.launch('/paywall');

    expect(await screen.findByRole('progressbar', { name: 'Loading the price' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  it('stops waiting for the price after 10 s', async () => {
    app.services.billing.getProduct = () => new Promise(() => undefined);
    await app.launch('/paywall');
    await screen.findByText(HEADLINE);

    await advanceClock(10_000);

    expect(await screen.findByText('Store not reachable')).toBeOnTheScreen();
  });

  it('loads the price on Retry', async () => {
    await app.services.billing.setMode('timeout');
    await app.launch('/paywall');
    await screen.findByText('Store not reachable');
    await app.services.billing.setMode('succeed');

    await pressButton('Retry');

    expect(await screen.findByText('€4.99')).toBeOnTheScreen();
  });

  it('shows a build without a store as unavailable', async () => {
    app.services.billing.getProduct = () => Promise.reject(new BillingError('unavailable'));

    await app.launch('/paywall');

    expect(await screen.findByText('Store not available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  it('disables both buttons during a purchase', async () => {
    app.services.billing.purchase = () => new Promise(() => undefined);
    await app.launch('/paywall');

    await pressButton('Buy');

    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('shows no message after a cancellation', async () => {
    await app.services.billing.setMode('cancel');
    await app.launch('/paywall');

    await pressButton('Buy');
    await screen.findByRole('button', { name: 'Buy', disabled: false });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['Buy', 'fail', 'The purchase did not go through. Please try again.'],
    ['Restore', 'succeed', 'No purchase found'],
  ])('answers %s in store mode %s with "%s"', async (buttonName, mode, expected) => {
    await app.services.billing.setMode(mode);
    await app.launch('/paywall');

    await pressButton(buttonName);

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });
});
