import type { PurchaseService } from '../platform/purchase.interface';
import type { PurchaseResponse } from '../types/paywall.type';
import type { PurchaseResult } from '../types/purchase.type';
import type { ServiceContext } from './context.service';

export type PurchaseRequest<Value> = (purchases: PurchaseService) => Promise<PurchaseResult<Value>>;

/** Never rejects: a missing service and an unexpected error each have a status. */
export async function sendPurchaseRequest<Value>(
  { platform }: ServiceContext,
  request: PurchaseRequest<Value>,
): Promise<PurchaseResponse<Value>> {
  if (!platform.purchases) {
    return { status: 'unavailable' };
  }
  try {
    return await request(platform.purchases);
  } catch {
    return { status: 'failed' };
  }
}
