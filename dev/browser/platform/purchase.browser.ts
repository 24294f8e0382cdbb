import type { KeyValueStore } from '../../../src/platform/platform.interface';
import type { Entitlement } from '../../../src/types/purchase.type';
import { createFakePurchaseService } from '../../purchases/purchase.fake';
import { previewSettings } from '../state/settings.state';
import { browserClock } from './clock.browser';

async function writeEntitlement(entitlement: Entitlement['kind']): Promise<void> {
  previewSettings.write({ ...previewSettings.read(), entitlement });
}

/** Keeps the fake's only value in the preview settings, where the panel shows and changes it. */
const entitlementStore: KeyValueStore = {
  getItem: async () => previewSettings.read().entitlement,
  setItem: (_key, kind) => writeEntitlement(kind as Entitlement['kind']),
};

export const browserPurchaseService = createFakePurchaseService({
  keyValueStore: entitlementStore,
  clock: browserClock,
  getBehavior: () => (navigator.onLine ? previewSettings.read().purchaseBehavior : 'offline'),
});
