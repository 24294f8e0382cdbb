import { useTranslation } from 'react-i18next';
import { usePlusGate } from '../../hooks/usePlusGate';
import { usePurchaseFlow } from '../../hooks/usePurchaseFlow';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlement } from '../../store/preference.slice';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { RuledCard } from '../RuledCard';
import { SectionTitle } from '../SectionTitle';
import { PurchaseBanner } from './PurchaseBanner';
import { PurchaseProgress } from './PurchaseProgress';

export function PlusSection() {
  const { t } = useTranslation();
  const requirePlus = usePlusGate();
  const entitlement = useAppSelector(selectEntitlement);
  const flow = usePurchaseFlow();

  function openPaywall(): void {
    flow.clearNotice();
    requirePlus();
  }

  return (
    <>
      <SectionTitle title={t('paywall.title')} />
      <RuledCard>
        {entitlement?.plusActive && entitlement.kind !== 'none' ? (
          <ListRow
            caption={t(`paywall.products.${entitlement.kind}.owned`)}
            icon="star-four-points"
            title={t('paywall.active')}
            trailing={<Icon name="check-circle" />}
          />
        ) : (
          <ListRow
            caption={t('paywall.offerCaption')}
            icon="star-four-points-outline"
            title={t('paywall.offer')}
            onPress={openPaywall}
          />
        )}
        {flow.isPending ? (
          <Box paddingY="sm">
            <PurchaseProgress onCancel={flow.cancelOperation} />
          </Box>
        ) : (
          <ListRow
            caption={t('paywall.restoreCaption')}
            icon="restore"
            title={t('paywall.restore')}
            trailing={null}
            onPress={flow.startRestore}
          />
        )}
      </RuledCard>
      {flow.notice && <PurchaseBanner notice={flow.notice} />}
    </>
  );
}
