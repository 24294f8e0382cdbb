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

export type PurchaseFailure = 'offline' | 'refused' | 'cancelled';

export type PurchaseResult<Value> =
  { status: 'success'; value: Value } | { status: PurchaseFailure };
