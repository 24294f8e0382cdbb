import { useCallback, type PropsWithChildren } from 'react';
import { PlusGateContext, type RequirePlus } from '../../hooks/usePlusGate';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPlusActive } from '../../store/preference.slice';

export function PaywallProvider({ children }: PropsWithChildren) {
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const requirePlus = useCallback<RequirePlus>(
    action => isPlusActive && action?.(),
    [isPlusActive],
  );
  return <PlusGateContext value={requirePlus}>{children}</PlusGateContext>;
}
