import { DeviceEventEmitter, NativeModules } from 'react-native';

import { setAppState } from '../../tests/support/app-state';
import { flushPromises } from '../../tests/support/platform';

const scanIdsByType = new Map<string, string>();
const nativeModule = {
  scan: (scanId, type) => scanIdsByType.set(type, scanId),
  stop: (scanId) =>
    scanIdsByType.forEach((id, type) => id === scanId && scanIdsByType.delete(type)),
  checkLocalNetworkAccess: jest.fn(),
};
NativeModules.RNZeroconf = nativeModule;
// The library reads its native module on import.
const { deviceDiscovery } = jest.requireActual('./device-discovery');

const RECEIVER = { name: 'orbis', port: 80, addresses: ['fe80::1', '192.168.1.30'] };
let unsubscribe: () => void;

async function startDiscovery(access = 'granted') {
  nativeModule.checkLocalNetworkAccess.mockResolvedValue(access);
  const listener = jest.fn();
  unsubscribe = deviceDiscovery.subscribe(listener);
  await flushPromises();
  return listener;
}

function emitNativeEvent(eventName: string, type: string, payload) {
  DeviceEventEmitter.emit(eventName, { ...payload, scanId: scanIdsByType.get(type) });
}

afterEach(() => unsubscribe());

it.each([
  ['http', 'web'],
  ['e2stream', 'stream'],
])('reports a _%s._tcp service as %s with its IPv4 address', async (nativeType, type) => {
  const listener = await startDiscovery();

  emitNativeEvent('RNZeroconfResolved', nativeType, RECEIVER);

  expect(listener.mock.calls).toEqual([
    [{ type: 'found', service: { type, name: 'orbis', host: '192.168.1.30', port: 80 } }],
  ]);
});

it('reports a service once, when its IPv4 address has arrived', async () => {
  const listener = await startDiscovery();

  emitNativeEvent('RNZeroconfResolved', 'http', { ...RECEIVER, addresses: ['fe80::1'] });
  emitNativeEvent('RNZeroconfResolved', 'http', RECEIVER);
  emitNativeEvent('RNZeroconfResolved', 'http', RECEIVER);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a denied local network permission', async () => {
  const listener = await startDiscovery('denied');

  expect(listener.mock.calls).toEqual([[{ type: 'failed', reason: 'permissionDenied' }]]);
});

it('starts scanning when the user returns with the permission granted', async () => {
  await startDiscovery('denied');
  nativeModule.checkLocalNetworkAccess.mockResolvedValue('granted');

  await setAppState('active');
  await flushPromises();

  expect([...scanIdsByType.keys()]).toEqual(['http', 'e2stream']);
});

it.each([
  [{ code: -65570 }, [[{ type: 'failed', reason: 'permissionDenied' }]]],
  [{ code: 0 }, [[{ type: 'failed', reason: 'unknown' }]]],
  [{ code: -65568, serviceName: 'printer' }, []],
])('converts the native error %j', async (error, expectedCalls) => {
  const listener = await startDiscovery();

  emitNativeEvent('RNZeroconfError', 'http', error);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('stops both scans on unsubscribe', async () => {
  await startDiscovery();

  unsubscribe();

  expect(scanIdsByType.size).toBe(0);
});

it('starts no scan when unsubscribed during the permission check', async () => {
  const started = startDiscovery();

  unsubscribe();
  await started;

  expect(scanIdsByType.size).toBe(0);
});
