import { delay } from 'es-toolkit';
import { getPurchaseNotice } from '../../src/rules/purchase.rule';
import { readPreferences } from '../../src/storage/preference.storage';
import { createAppStore } from '../../src/store/app.store';
import { purchaseProduct, restorePurchases } from '../../src/store/entitlement.thunk';
import { resumeApp } from '../../src/store/lifecycle.action';
import { selectIsPlusActive } from '../../src/store/preference.slice';
import { createTestPlatform } from '../support/platform.support';

function buildResult(kind) {
  const value = { plusActive: kind !== 'none', kind, checkedAt: '2027-01-01T00:00:00.000Z' };
  return { status: 'success', value };
}

function flushPromises() {
  return delay(0);
}

/** Starts the app on a service whose calls stay pending until the test settles them. */
async function startTestApp({ cachedKind = 'none' } = {}) {
  const calls = { getEntitlement: [], purchase: [], restore: [] };
  const createMethod = name => () =>
    new Promise((resolve, reject) => calls[name].push({ resolve, reject }));
  const purchases = Object.fromEntries(Object.keys(calls).map(name => [name, createMethod(name)]));
  const platform = createTestPlatform({ purchases });
  await platform.keyValueStore.setItem(
    'entitlement',
    JSON.stringify(buildResult(cachedKind).value),
  );
  const store = await createAppStore(platform);
  await flushPromises();
  return { store, platform, calls };
}

async function resolveCall(call, result) {
  call.resolve(result);
  await flushPromises();
}

function isPlusActive(store) {
  return selectIsPlusActive(store.getState());
}

describe('the entitlement check', () => {
  test('stores what the account owns when the app starts', async () => {
    const { platform, calls } = await startTestApp();

    await resolveCall(calls.getEntitlement[0], buildResult('lifetime'));

    const { entitlement } = await readPreferences(platform.keyValueStore);
    expect(entitlement).toMatchObject({ plusActive: true, kind: 'lifetime' });
  });

  test('removes Plus on a definite "none" when the app resumes', async () => {
    const { store, calls } = await startTestApp({ cachedKind: 'annual' });
    await resolveCall(calls.getEntitlement[0], buildResult('annual'));

    store.dispatch(resumeApp());
    await resolveCall(calls.getEntitlement[1], buildResult('none'));

    expect(isPlusActive(store)).toBe(false);
  });

  test.each(['offline', 'refused', 'cancelled'])('keeps Plus if it ends as %s', async status => {
    const { store, calls } = await startTestApp({ cachedKind: 'annual' });

    await resolveCall(calls.getEntitlement[0], { status });

    expect(isPlusActive(store)).toBe(true);
  });

  test('keeps Plus if the service rejects', async () => {
    const { store, calls } = await startTestApp({ cachedKind: 'annual' });

    calls.getEntitlement[0].reject(new Error('Billing client disconnected'));
    await flushPromises();

    expect(isPlusActive(store)).toBe(true);
  });

  test('does not undo a purchase that completed after it started', async () => {
    const { store, calls } = await startTestApp();
    store.dispatch(purchaseProduct('annual'));
    await resolveCall(calls.purchase[0], buildResult('annual'));

    await resolveCall(calls.getEntitlement[0], buildResult('none'));

    expect(isPlusActive(store)).toBe(true);
  });

  test('is ignored once a later check has started', async () => {
    const { store, calls } = await startTestApp({ cachedKind: 'annual' });
    store.dispatch(resumeApp());
    await resolveCall(calls.getEntitlement[1], buildResult('none'));

    await resolveCall(calls.getEntitlement[0], buildResult('annual'));

    expect(isPlusActive(store)).toBe(false);
  });
});

describe('a purchase', () => {
  test('applies although a check answered "none" while it was pending', async () => {
    const { store, calls } = await startTestApp();
    store.dispatch(purchaseProduct('lifetime'));
    store.dispatch(resumeApp());
    await resolveCall(calls.getEntitlement[1], buildResult('none'));

    await resolveCall(calls.purchase[0], buildResult('lifetime'));

    expect(isPlusActive(store)).toBe(true);
  });

  test('is not undone by a slow restore that started before it', async () => {
    const { store, calls } = await startTestApp();
    store.dispatch(restorePurchases());
    store.dispatch(purchaseProduct('annual'));
    await resolveCall(calls.purchase[0], buildResult('annual'));

    await resolveCall(calls.restore[0], buildResult('none'));

    expect(isPlusActive(store)).toBe(true);
  });

  test('applies even if the entitlement cannot be stored', async () => {
    const { store, platform, calls } = await startTestApp();
    jest.spyOn(platform.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

    const response = store.dispatch(purchaseProduct('annual'));
    await resolveCall(calls.purchase[0], buildResult('annual'));

    expect((await response).status).toBe('success');
    expect(isPlusActive(store)).toBe(true);
  });

  test('is reported as failed if its result does not grant Plus', () => {
    expect(getPurchaseNotice('purchase', buildResult('none'))).toBe('failed');
  });
});
