export type ProductKind = 'annual' | 'lifetime';

export interface Product {
  kind: ProductKind;
  /** The price as the store formats it, with its currency. */
  price: string;
}

export interface Entitlement {
  plusActive: boolean;
  kind: ProductKind | 'none';
  /** ISO 8601 instant. */
  checkedAt: string;
}

type PurchaseFailure = 'offline' | 'refused' | 'cancelled';

export type PurchaseResult<Value> =
  { status: 'success'; value: Value } | { status: PurchaseFailure };

/** `unavailable`: the build has no `PurchaseService`. `failed`: the call rejected. */
type ServiceError = 'unavailable' | 'failed';

export type PurchaseResponse<Value> = PurchaseResult<Value> | { status: ServiceError };

export type PurchaseOperation = 'purchase' | 'restore';

/** Why an operation ended without Plus. Each has a message under `paywall.notices`. */
export type PurchaseNotice =
  PurchaseFailure | ServiceError | 'aborted' | 'restoreOffline' | 'nothingToRestore';
