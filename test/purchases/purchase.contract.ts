const PRODUCT_KINDS = ['annual', 'lifetime'];

function expectEntitlement(result, kind) {
  expect(result).toMatchObject({ status: 'success', value: { kind, plusActive: kind !== 'none' } });
}

/**
 * Declares the tests that every `PurchaseService` must pass.
 * `createSubject` returns `{ service, setBehavior }` for a store account that owns nothing.
 * `setBehavior` takes `success`, `offline`, `refused` or `cancelled`.
 */
export function describePurchaseContract(serviceName, createSubject) {
  describe(`${serviceName} follows the PurchaseService contract`, () => {
    let service;
    let setBehavior;

    beforeEach(async () => {
      ({ service, setBehavior } = await createSubject());
    });

    test.each(PRODUCT_KINDS)('lists the %s product with a price', async kind => {
      const { value: products } = await service.getProducts();

      expect(products).toContainEqual({ kind, price: expect.stringMatching(/\d/) });
    });

    test('reports no entitlement before a purchase', async () => {
      expectEntitlement(await service.getEntitlement(), 'none');
    });

    test('gives checkedAt as an ISO 8601 instant', async () => {
      const { checkedAt } = (await service.getEntitlement()).value;

      expect(new Date(checkedAt).toISOString()).toBe(checkedAt);
    });

    test.each(PRODUCT_KINDS)('resolves a purchase with the %s entitlement', async kind => {
      expectEntitlement(await service.purchase(kind), kind);
    });

    test.each(['getEntitlement', 'restore'])('%s finds an earlier purchase', async method => {
      await service.purchase('lifetime');

      expectEntitlement(await service[method](), 'lifetime');
    });

    test('restore succeeds with no entitlement when nothing is owned', async () => {
      expectEntitlement(await service.restore(), 'none');
    });

    describe.each(['offline', 'refused', 'cancelled'])('a purchase that is %s', status => {
      beforeEach(() => setBehavior(status));

      test('resolves with that status', async () => {
        expect(await service.purchase('annual')).toEqual({ status });
      });

      test('leaves the entitlement unchanged', async () => {
        await service.purchase('annual');
        await setBehavior('success');

        expectEntitlement(await service.getEntitlement(), 'none');
      });
    });

    test.each(['getProducts', 'getEntitlement', 'restore'])(
      '%s resolves as offline when the store is unreachable',
      async method => {
        await setBehavior('offline');

        expect(await service[method]()).toEqual({ status: 'offline' });
      },
    );
  });
}
