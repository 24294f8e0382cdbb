import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePurchaseFlow } from '../../hooks/usePurchaseFlow';
import { useGetProductsQuery } from '../../store/purchase.api';
import type { ProductKind } from '../../types/purchase.type';
import { Box } from '../Box';
import { Button } from '../Button';
import { SheetBody } from '../Sheet';
import { FeaturePanel } from './FeaturePanel';
import { ProductOptions } from './ProductOptions';
import { PurchaseBanner } from './PurchaseBanner';
import { PurchaseProgress } from './PurchaseProgress';

export function PaywallContent() {
  const { t } = useTranslation();
  // At large text sizes, a pinned footer would leave no room for the products.
  const isFooterPinned = !useIsLargeText();
  const flow = usePurchaseFlow();
  const { data: response, isFetching, refetch } = useGetProductsQuery();
  const [selectedKind, setSelectedKind] = useState<ProductKind>('annual');

  const products = response?.status === 'success' ? response.value : [];
  const selectedProduct = products.find(({ kind }) => kind === selectedKind) ?? products[0];
  const loadFailure = isFetching || response?.status === 'success' ? undefined : response?.status;
  const notice = flow.notice ?? loadFailure;

  function reloadProducts(): void {
    flow.clearNotice();
    refetch();
  }

  const primaryButton = selectedProduct ? (
    <Button
      label={t(`paywall.products.${selectedProduct.kind}.buy`, { price: selectedProduct.price })}
      onPress={() => flow.startPurchase(selectedProduct.kind)}
    />
  ) : (
    <Button
      isBusy={isFetching}
      label={isFetching ? t('paywall.loadingPrices') : t('common.retry')}
      onPress={reloadProducts}
    />
  );

  const actions = flow.isPending ? (
    <PurchaseProgress onCancel={flow.cancelOperation} />
  ) : (
    <>
      {notice && <PurchaseBanner notice={notice} />}
      {loadFailure !== 'unavailable' && (
        <Box>
          {primaryButton}
          <Button label={t('paywall.restore')} variant="plain" onPress={flow.startRestore} />
        </Box>
      )}
    </>
  );

  return (
    <SheetBody footer={isFooterPinned ? actions : undefined}>
      <FeaturePanel />
      {selectedProduct && (
        <ProductOptions
          products={products}
          selectedProduct={selectedProduct}
          onSelect={kind => !flow.isPending && setSelectedKind(kind)}
        />
      )}
      {!isFooterPinned && actions}
    </SheetBody>
  );
}
