import type { Entitlement, Product, ProductKind, PurchaseResult } from '../types/purchase.type';

/**
 * The app store. Expected failures resolve with their status; only unexpected ones reject.
 * The product kind is the only value that the app passes. See docs/purchases.md.
 */
export interface PurchaseService {
  getProducts(): Promise<PurchaseResult<Product[]>>;
  purchase(kind: ProductKind): Promise<PurchaseResult<Entitlement>>;
  restore(): Promise<PurchaseResult<Entitlement>>;
  getEntitlement(): Promise<PurchaseResult<Entitlement>>;
}
