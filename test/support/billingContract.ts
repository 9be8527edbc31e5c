import { DAY } from '@/helpers/time/wallTime';
import { cachedEntitlementSchema } from '@/types/subscription';

const entitlementSchema = cachedEntitlementSchema.omit({ checkedAt: true });

const expectActive = (answer, plan) => {
  expect(entitlementSchema.parse(answer)).toMatchObject({ active: true, plan });
  expect(Date.parse(answer.expiresAt)).toBeGreaterThan(Date.now());
};

/** What the app relies on in a `Billing`. docs/store-adapter.md says what `store` must do. */
export const describeBilling = (name, billing, store) => {
  const askBothWays = async () => [
    await billing.getEntitlement(),
    await billing.restore(),
  ];
  const expectAccess = async (plan) =>
    (await askBothWays()).forEach((answer) => expectActive(answer, plan));
  const expectNoAccess = async () =>
    expect((await askBothWays()).filter((answer) => answer?.active)).toEqual(
      [],
    );

  describe(`${name} keeps the Billing contract`, () => {
    beforeEach(async () => {
      jest.useFakeTimers({ advanceTimers: true });
      await store.reset();
    });
    afterEach(() => jest.useRealTimers());

    test('it offers each plan once, with a price and any trial as text', async () => {
      const offerings = await billing.getOfferings();
      expect(offerings.map(({ plan }) => plan).sort()).toEqual([
        'annual',
        'monthly',
      ]);
      for (const { price, trial } of offerings) {
        expect(price).toMatch(/\p{N}/u);
        // Google Play gives a period such as P7D, which is not for reading.
        if (trial !== null) expect(trial).toMatch(/^\d+ [a-z]+$/);
      }
    });

    test('an account that has never subscribed has no entitlement', async () => {
      expect(await askBothWays()).toEqual([null, null]);
    });

    test.each(['monthly', 'annual'])(
      'buying the %s plan grants it',
      async (plan) => {
        expectActive(await billing.purchase(plan), plan);
        await expectAccess(plan);
      },
    );

    test('backing out is null, and no error', async () => {
      await store.cancelPurchases();
      expect(await billing.purchase('annual')).toBeNull();
      await expectNoAccess();
    });

    test('a refusal rejects with an Error that has words to show', async () => {
      await store.declinePurchases();
      const attempt = billing.purchase('annual');
      await expect(attempt).rejects.toBeInstanceOf(Error);
      await expect(attempt).rejects.toThrow(/\w \w/);
      await expectNoAccess();
    });

    test('a payment that is still pending grants nothing', async () => {
      await store.deferPurchases();
      expect(await billing.purchase('annual')).toMatchObject({ active: false });
      await expectNoAccess();
    });

    test('after a year of renewals the expiry still lies ahead', async () => {
      await billing.purchase('monthly');
      jest.setSystemTime(Date.now() + 380 * DAY);
      await store.renew();
      await expectAccess('monthly');
    });

    test('a subscription that has ended grants nothing, and no second trial', async () => {
      await billing.purchase('monthly');
      await store.expire();
      await expectNoAccess();
      expect(await billing.getOfferings()).toMatchObject([
        { trial: null },
        { trial: null },
      ]);
    });

    test('a store out of reach rejects, since null would shut a subscriber out', async () => {
      await billing.purchase('monthly');
      await store.disconnect();
      await expect(billing.getEntitlement()).rejects.toThrow();
      await expect(billing.restore()).rejects.toThrow();
      await expect(billing.getOfferings()).rejects.toThrow();
      await expect(billing.purchase('annual')).rejects.toThrow();
    });
  });
};
