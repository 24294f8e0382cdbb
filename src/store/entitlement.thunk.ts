import { noop } from 'es-toolkit';
import { sendPurchaseRequest, type PurchaseRequest } from '../services/purchase.service';
import type { Entitlement, ProductKind, PurchaseResponse } from '../types/purchase.type';
import { selectEntitlement } from './preference.slice';
import { savePreferences } from './preference.thunk';
import type { AppThunk } from './root.reducer';

export type EntitlementThunk = AppThunk<Promise<PurchaseResponse<Entitlement>>>;

/**
 * Sends `request` and caches the entitlement that it returns. A failure changes nothing. If Plus
 * was granted while the request was pending, the response is stale and the cached value stays.
 */
export function requestEntitlement(request: PurchaseRequest<Entitlement>): EntitlementThunk {
  return async (dispatch, getState, context) => {
    const initialEntitlement = selectEntitlement(getState());
    const response = await sendPurchaseRequest(context, request);
    if (response.status !== 'success') {
      return response;
    }
    const cachedEntitlement = selectEntitlement(getState());
    if (cachedEntitlement !== initialEntitlement && cachedEntitlement?.plusActive) {
      return { status: 'success', value: cachedEntitlement };
    }
    // If this write fails, the entitlement still applies in memory, and the next check stores it.
    await dispatch(savePreferences({ entitlement: response.value })).catch(noop);
    return response;
  };
}

export function purchaseProduct(kind: ProductKind): EntitlementThunk {
  return requestEntitlement(purchases => purchases.purchase(kind));
}

export function restorePurchases(): EntitlementThunk {
  return requestEntitlement(purchases => purchases.restore());
}
