import { createFakeBilling } from './fake-billing';
import { createFakeSecretStorage } from './fake-secret-storage';

it('remembers a purchase across launches', async () => {
  const storage = createFakeSecretStorage();
  await createFakeBilling(storage, 0).purchase();

  await expect(createFakeBilling(storage, 0).getEntitlement()).resolves.toMatchObject({
    premium: true,
  });
});

it.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['timeout', 'timeout'],
] as const)('grants nothing in mode %s', async (mode, kind) => {
  const billing = createFakeBilling(createFakeSecretStorage(), 0);
  await billing.setMode(mode);

  await expect(billing.purchase()).rejects.toMatchObject({ kind });

  await billing.setMode('succeed');
  await expect(billing.restore()).resolves.toMatchObject({ premium: false });
});
