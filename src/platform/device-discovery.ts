import { AppState } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

import type { DiscoveredService, Discovery, DiscoveryEvent } from '@/services/discovery';

// iOS browses only the types that app.json lists in NSBonjourServices.
const SERVICE_NAMES = { web: 'http', stream: 'e2stream' };
// kDNSServiceErr_PolicyDenied
const POLICY_DENIED_CODE = -65570;

export const deviceDiscovery: Discovery = {
  subscribe(listener) {
    let isSubscribed = true;
    const emitEvent = (event: DiscoveryEvent): void => {
      if (isSubscribed) listener(event);
    };
    const webBrowser = createBrowser('web', emitEvent);
    const streamBrowser = createBrowser('stream', emitEvent);

    // A scan that starts while the iOS permission prompt is open fails for good, so access comes first.
    async function startScans(): Promise<void> {
      const access = await webBrowser
        .checkLocalNetworkAccess({ type: SERVICE_NAMES.web, request: false })
        .catch(() => 'unknown');
      if (access === 'denied') return emitEvent({ type: 'failed', reason: 'permissionDenied' });
      if (!isSubscribed) return;
      webBrowser.scan({ type: SERVICE_NAMES.web });
      streamBrowser.scan({ type: SERVICE_NAMES.stream });
    }

    void startScans();
    // The app becomes active when the user has answered the prompt or returns from the settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void startScans();
    });

    return () => {
      isSubscribed = false;
      subscription.remove();
      for (const browser of [webBrowser, streamBrowser]) {
        browser.stop();
        browser.removeDeviceListeners();
      }
    };
  },
};

function createBrowser(
  type: DiscoveredService['type'],
  emitEvent: (event: DiscoveryEvent) => void,
): Zeroconf {
  const browser = new Zeroconf();
  const reportedKeys = new Set<string>();

  // A service is resolved again whenever one of its addresses or TXT records arrives.
  browser.on('resolved', ({ name, port, ipv4: [host] }) => {
    const key = `${host}:${port}`;
    if (!host || reportedKeys.has(key)) return;
    reportedKeys.add(key);
    emitEvent({ type: 'found', service: { type, name, host, port } });
  });
  browser.on('error', ({ code, serviceName }) => {
    // An error with a service name concerns that one device.
    if (serviceName) return;
    emitEvent({
      type: 'failed',
      reason: code === POLICY_DENIED_CODE ? 'permissionDenied' : 'unknown',
    });
  });
  return browser;
}
