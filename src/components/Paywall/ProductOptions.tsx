import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { IconName } from '../../types/icon.type';
import type { Product, ProductKind } from '../../types/purchase.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { OptionCard } from '../OptionCard';

const PRODUCT_ICONS: Record<ProductKind, IconName> = {
  annual: 'calendar-refresh-outline',
  lifetime: 'infinity',
};

interface ProductOptionsProps {
  products: Product[];
  selectedProduct: Product;
  onSelect: (kind: ProductKind) => void;
}

/** The products as option cards, over the terms of the selected one. */
export function ProductOptions({ products, selectedProduct, onSelect }: ProductOptionsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Box aria-label={t('paywall.chooseProduct')} gap="sm" role="radiogroup">
        {products.map(({ kind, price }) => {
          const name = t(`paywall.products.${kind}.title`);
          return (
            <OptionCard
              key={kind}
              caption={t(`paywall.products.${kind}.billing`)}
              isSelected={kind === selectedProduct.kind}
              leading={<Icon name={PRODUCT_ICONS[kind]} size={28} />}
              title={isLargeText ? `${name} · ${price}` : name}
              trailing={!isLargeText && <AppText size="subheading">{price}</AppText>}
              onPress={() => onSelect(kind)}
            />
          );
        })}
      </Box>
      <AppText color="muted" size="caption">
        {t(`paywall.products.${selectedProduct.kind}.terms`, { price: selectedProduct.price })}
      </AppText>
    </>
  );
}
