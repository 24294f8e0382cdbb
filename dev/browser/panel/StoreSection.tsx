import type { PreviewSettings } from '../state/settings.state';
import { ENTITLEMENT_OPTIONS, PURCHASE_BEHAVIOR_OPTIONS } from './options.constant';
import { SelectField } from './SelectField';

interface StoreSectionProps {
  settings: PreviewSettings;
  onChange(changes: Partial<PreviewSettings>): void;
}

export function StoreSection({ settings, onChange }: StoreSectionProps) {
  return (
    <section>
      <h2>Store</h2>
      <SelectField
        label="Entitlement"
        options={ENTITLEMENT_OPTIONS}
        value={settings.entitlement}
        onChange={entitlement => onChange({ entitlement })}
      />
      <SelectField
        label="A purchase"
        options={PURCHASE_BEHAVIOR_OPTIONS}
        value={settings.purchaseBehavior}
        onChange={purchaseBehavior => onChange({ purchaseBehavior })}
      />
    </section>
  );
}
