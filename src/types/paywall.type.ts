import type { PurchaseFailure, PurchaseResult } from './purchase.type';

/** `unavailable`: the build has no `PurchaseService`. `failed`: the call rejected. */
type ServiceError = 'unavailable' | 'failed';

export type PurchaseResponse<Value> = PurchaseResult<Value> | { status: ServiceError };

export type PurchaseOperation = 'purchase' | 'restore';

/** Why an operation ended without Plus. Each has a message under `paywall.notices`. */
export type PurchaseNotice =
  PurchaseFailure | ServiceError | 'aborted' | 'restoreOffline' | 'nothingToRestore';
