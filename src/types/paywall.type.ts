import type { PurchaseResult } from './purchase.type';

/** `unavailable`: the build has no `PurchaseService`. `failed`: the call rejected. */
export type PurchaseResponse<Value> = PurchaseResult<Value> | { status: 'unavailable' | 'failed' };
