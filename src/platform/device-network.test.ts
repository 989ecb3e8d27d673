import * as ExpoNetwork from 'expo-network';

import { flushPromises } from '../../tests/support/platform';
import { deviceNetwork } from './device-network';

jest.mock('expo-network', () => ({
  NetworkStateType: jest.requireActual('expo-network').NetworkStateType,
  getNetworkStateAsync: jest.fn(),
  getIpAddressAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const native = jest.mocked(ExpoNetwork);

async function subscribeOnWifi() {
  native.getNetworkStateAsync.mockResolvedValue(WIFI);
  native.getIpAddressAsync.mockResolvedValue('192.168.1.20');
  const listener = jest.fn();
  const unsubscribe = deviceNetwork.subscribe(listener);
  await flushPromises();
  return { listener, unsubscribe };
}

function emitState(state, address: string) {
  native.getIpAddressAsync.mockResolvedValue(address);
  native.addNetworkStateListener.mock.lastCall[0](state);
  return flushPromises();
}

it.each([
  [{ ...WIFI, isInternetReachable: false }, 'wifi'],
  [{ type: 'ETHERNET', isConnected: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
  [{ type: 'VPN', isConnected: true }, 'other'],
  [{ type: 'NONE', isConnected: false }, 'none'],
])('converts %j to %s', async (state, networkType) => {
  native.getNetworkStateAsync.mockResolvedValue(state);

  await expect(deviceNetwork.getNetworkType()).resolves.toBe(networkType);
});

it('ignores a change of signal strength', async () => {
  const { listener } = await subscribeOnWifi();

  await emitState(WIFI, '192.168.1.20');

  expect(listener).not.toHaveBeenCalled();
});

it('reports a move to another Wi-Fi network', async () => {
  const { listener } = await subscribeOnWifi();

  await emitState(WIFI, '10.0.0.7');

  expect(listener.mock.calls).toEqual([['wifi']]);
});

it('reports losing and regaining the same network', async () => {
  const { listener } = await subscribeOnWifi();

  await emitState({ type: 'NONE', isConnected: false }, '0.0.0.0');
  await emitState(WIFI, '192.168.1.20');

  expect(listener.mock.calls).toEqual([['none'], ['wifi']]);
});

it('drops an event that was in flight when the listener unsubscribed', async () => {
  const { listener, unsubscribe } = await subscribeOnWifi();

  const delivery = emitState(WIFI, '10.0.0.7');
  unsubscribe();
  await delivery;

  expect(listener).not.toHaveBeenCalled();
});
