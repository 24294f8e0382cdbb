import type { PurchaseService } from '../platform/purchase.interface';
import type { Product, PurchaseResponse, PurchaseResult } from '../types/purchase.type';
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

/** A store that lists no product counts as `failed`. */
export async function getProducts(context: ServiceContext): Promise<PurchaseResponse<Product[]>> {
  const response = await sendPurchaseRequest(context, purchases => purchases.getProducts());
  const isEmpty = response.status === 'success' && response.value.length === 0;
  return isEmpty ? { status: 'failed' } : response;
}
