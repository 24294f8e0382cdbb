import { useCallback, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { PlusGateContext, type RequirePlus } from '../../hooks/usePlusGate';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPlusActive } from '../../store/preference.slice';
import { BrandMark } from '../BrandMark';
import { Sheet } from '../Sheet';
import { PaywallContent } from './PaywallContent';

export function PaywallProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const {
    isVisible: isRequested,
    value: request,
    open,
    close,
  } = useSheet<{ action?: () => void }>();

  const requirePlus = useCallback<RequirePlus>(
    action => (isPlusActive ? action?.() : open({ action })),
    [isPlusActive, open],
  );

  /** A sheet that hides while still requested was hidden by Plus, not dismissed by the user. */
  function resumeRequest(): void {
    if (isRequested) {
      close();
      request?.action?.();
    }
  }

  return (
    <PlusGateContext value={requirePlus}>
      {children}
      <Sheet
        isVisible={isRequested && !isPlusActive}
        leading={!isLargeText && <BrandMark />}
        subtitle={t('paywall.subtitle')}
        title={t('paywall.title')}
        onClose={close}
        onHidden={resumeRequest}
      >
        <PaywallContent />
      </Sheet>
    </PlusGateContext>
  );
}
