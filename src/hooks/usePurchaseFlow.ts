import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPurchaseNotice } from '../rules/purchase.rule';
import {
  purchaseProduct,
  restorePurchases,
  type EntitlementThunk,
} from '../store/entitlement.thunk';
import type { ProductKind, PurchaseNotice, PurchaseOperation } from '../types/purchase.type';
import { useAppDispatch } from './useStore';
import { useToast } from './useToast';

/** Starts a purchase or a restore, and tracks its progress and its outcome. */
export function usePurchaseFlow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [isPending, setIsPending] = useState(false);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);
  const latestRequestIdRef = useRef(0);

  async function runOperation(operation: PurchaseOperation, thunk: EntitlementThunk) {
    latestRequestIdRef.current += 1;
    const requestId = latestRequestIdRef.current;
    setIsPending(true);
    setNotice(null);

    const responseNotice = getPurchaseNotice(operation, await dispatch(thunk));
    if (responseNotice === null) {
      showToast({ message: t('paywall.active') });
    }
    if (requestId === latestRequestIdRef.current) {
      setIsPending(false);
      setNotice(responseNotice);
    }
  }

  /** A store request cannot be withdrawn. It keeps running, and its result still applies. */
  function cancelOperation(): void {
    setIsPending(false);
    setNotice('aborted');
  }

  return {
    isPending,
    notice,
    startPurchase: (kind: ProductKind) => runOperation('purchase', purchaseProduct(kind)),
    startRestore: () => runOperation('restore', restorePurchases()),
    cancelOperation,
    clearNotice: () => setNotice(null),
  };
}
