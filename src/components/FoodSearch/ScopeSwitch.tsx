import { memo } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsKeyboardCrowding } from '../../hooks/useIsKeyboardCrowding';
import type { SearchScope } from '../../types/foodList.type';
import { PillSwitch } from '../PillSwitch';

const SCOPES: SearchScope[] = ['all', 'recent', 'saved', 'label'];

interface ScopeSwitchProps {
  scope: SearchScope;
  onChange: (scope: SearchScope) => void;
}

export const ScopeSwitch = memo(function ScopeSwitch({ scope, onChange }: ScopeSwitchProps) {
  const { t } = useFormatter();
  const isKeyboardCrowding = useIsKeyboardCrowding();
  if (isKeyboardCrowding && scope === 'all') {
    return null;
  }
  return (
    <PillSwitch
      label={t('search.scope')}
      options={SCOPES.map(value => ({ value, label: t(`search.scopes.${value}`) }))}
      value={scope}
      onChange={onChange}
    />
  );
});
