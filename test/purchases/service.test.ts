import { getPurchaseNotice } from '../../src/rules/purchase.rule';
import { getProducts } from '../../src/services/purchase.service';
import { createAppStore } from '../../src/store/app.store';
import { purchaseProduct, restorePurchases } from '../../src/store/entitlement.thunk';
import { selectIsPlusActive } from '../../src/store/preference.slice';
import { buildItem, createTestContext, logMeal } from '../support/diary.support';
import { createTestPlatform } from '../support/platform.support';

describe('a build without a purchase service', () => {
  test('reports its products as unavailable', async () => {
    const response = await getProducts(createTestContext({ purchases: null }));

    expect(response).toEqual({ status: 'unavailable' });
  });

  test('unlocks nothing', async () => {
    const store = await createAppStore(createTestPlatform({ purchases: null }));

    const response = await store.dispatch(purchaseProduct('lifetime'));

    expect(getPurchaseNotice('purchase', response)).toBe('unavailable');
    expect(selectIsPlusActive(store.getState())).toBe(false);
  });
});

test('a store that lists no product is reported as failed', async () => {
  const purchases = { getProducts: async () => ({ status: 'success', value: [] }) };

  expect(await getProducts(createTestContext({ purchases }))).toEqual({ status: 'failed' });
});

test('the purchase service receives no argument but the product kind', async () => {
  const context = createTestContext();
  const { purchases } = context.platform;
  const spies = Object.keys(purchases).map(name => [name, jest.spyOn(purchases, name)]);
  await logMeal(context, [buildItem()]);

  const store = await createAppStore(context.platform);
  await getProducts(context);
  await store.dispatch(purchaseProduct('annual'));
  await store.dispatch(restorePurchases());

  expect(Object.fromEntries(spies.map(([name, spy]) => [name, spy.mock.calls]))).toEqual({
    getEntitlement: [[]],
    getProducts: [[]],
    purchase: [['annual']],
    restore: [[]],
  });
});
