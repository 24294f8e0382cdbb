import { delay } from 'es-toolkit';
import type { Clock, KeyValueStore } from '../../src/platform/platform.interface';
import type { PurchaseService } from '../../src/platform/purchase.interface';
import type { Entitlement, Product, PurchaseResult } from '../../src/types/purchase.type';

/** `offline` and `slow` affect every call. `refused` and `cancelled` affect only `purchase`. */
export type PurchaseBehavior = 'success' | 'offline' | 'refused' | 'cancelled' | 'slow';

interface FakePurchaseOptions {
  keyValueStore: KeyValueStore;
  clock: Clock;
  /** Read at the start of each call. */
  getBehavior?: () => PurchaseBehavior;
}

/** Holds `annual` or `lifetime`. Any other value means that nothing is owned. */
const FAKE_ENTITLEMENT_KEY = 'fakeStoreEntitlement';

export const SLOW_RESPONSE_MS = 4000;

const PRODUCTS: Product[] = [
  { kind: 'annual', price: '$14.99' },
  { kind: 'lifetime', price: '$39.99' },
];

export function createFakePurchaseService({
  keyValueStore,
  clock,
  getBehavior = () => 'success',
}: FakePurchaseOptions): PurchaseService {
  async function readEntitlement(): Promise<PurchaseResult<Entitlement>> {
    const storedKind = await keyValueStore.getItem(FAKE_ENTITLEMENT_KEY);
    const kind = storedKind === 'annual' || storedKind === 'lifetime' ? storedKind : 'none';
    const checkedAt = clock.getNow().toISOString();
    return { status: 'success', value: { plusActive: kind !== 'none', kind, checkedAt } };
  }

  async function simulateRequest<Value>(
    getResponse: (behavior: PurchaseBehavior) => Promise<PurchaseResult<Value>>,
  ): Promise<PurchaseResult<Value>> {
    const behavior = getBehavior();
    if (behavior === 'offline') {
      return { status: 'offline' };
    }
    if (behavior === 'slow') {
      await delay(SLOW_RESPONSE_MS);
    }
    return getResponse(behavior);
  }

  return {
    getProducts: () => simulateRequest(async () => ({ status: 'success', value: PRODUCTS })),
    purchase: kind =>
      simulateRequest(async behavior => {
        if (behavior === 'refused' || behavior === 'cancelled') {
          return { status: behavior };
        }
        await keyValueStore.setItem(FAKE_ENTITLEMENT_KEY, kind);
        return readEntitlement();
      }),
    restore: () => simulateRequest(readEntitlement),
    getEntitlement: () => simulateRequest(readEntitlement),
  };
}
