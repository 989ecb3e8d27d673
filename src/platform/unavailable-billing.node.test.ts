import { unavailableBilling } from './unavailable-billing';

it.each(['getProduct', 'purchase', 'restore'] as const)(
  'rejects %s as unavailable',
  async (method) => {
    await expect(unavailableBilling[method]()).rejects.toMatchObject({ kind: 'unavailable' });
  },
);

it('denies premium as a store answer, which replaces a cached entitlement', async () => {
  await expect(unavailableBilling.getEntitlement()).resolves.toMatchObject({
    premium: false,
    source: 'store',
  });
});
