import { createDeviceServices } from '@/platform/device-services';
import type { Services } from '@/services/services';

import { registerBillingDevMenu } from './fakes/billing-dev-menu';
import { createFakeBilling } from './fakes/fake-billing';

/** Services for a development build: the device adapters with the fake store. */
export function createPhoneServices(): Services {
  const services = createDeviceServices();
  const billing = createFakeBilling(services.secretStorage);
  registerBillingDevMenu(billing);
  return { ...services, billing };
}
