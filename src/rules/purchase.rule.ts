import type {
  Entitlement,
  PurchaseNotice,
  PurchaseOperation,
  PurchaseResponse,
} from '../types/purchase.type';

/** Returns `null` if `response` grants Plus. */
export function getPurchaseNotice(
  operation: PurchaseOperation,
  response: PurchaseResponse<Entitlement>,
): PurchaseNotice | null {
  const isRestore = operation === 'restore';
  if (response.status !== 'success') {
    return isRestore && response.status === 'offline' ? 'restoreOffline' : response.status;
  }
  if (response.value.plusActive) {
    return null;
  }
  return isRestore ? 'nothingToRestore' : 'failed';
}
