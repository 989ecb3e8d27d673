import { registerDevMenuItems } from 'expo-dev-client';

import { FAKE_BILLING_MODES, type FakeBilling } from './fake-billing';

/** Adds the fake store's switches to the developer menu of a development build. */
export function registerBillingDevMenu(billing: FakeBilling): Promise<void> {
  return registerDevMenuItems([
    ...FAKE_BILLING_MODES.map((mode) => ({
      name: `Fake store: ${mode}`,
      callback: () => void billing.setMode(mode),
      shouldCollapse: true,
    })),
    {
      name: 'Fake store: revoke premium',
      callback: () => void billing.setPurchased(false),
      shouldCollapse: true,
    },
  ]);
}
