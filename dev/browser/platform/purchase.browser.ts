import type { KeyValueStore } from '../../../src/platform/platform.interface';
import type { Entitlement } from '../../../src/types/purchase.type';
import { createFakePurchaseService } from '../../purchases/purchase.fake';
import { changePreviewSettings, previewSettings } from '../state/settings.state';
import { browserClock } from './clock.browser';

/** Keeps the fake's only value in the preview settings, where the panel shows and changes it. */
const entitlementStore: KeyValueStore = {
  getItem: async () => previewSettings.read().entitlement,
  setItem: async (_key, kind) =>
    changePreviewSettings({ entitlement: kind as Entitlement['kind'] }),
};

export const browserPurchaseService = createFakePurchaseService({
  keyValueStore: entitlementStore,
  clock: browserClock,
  getBehavior: () => (navigator.onLine ? previewSettings.read().purchaseBehavior : 'offline'),
});
