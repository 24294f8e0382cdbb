import { useTranslation } from 'react-i18next';
import { AGE_BANDS, FIBER_REFERENCES, MATERNAL_STAGES, SEXES } from '../../data/intake.data';
import { hasMaternalStages } from '../../rules/intake.rule';
import type { IconName } from '../../types/icon.type';
import type { FiberInput, FiberReference } from '../../types/intake.type';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { OptionCard } from '../OptionCard';
import { PillSwitch } from '../PillSwitch';
import { IconNote } from './IconNote';

const REFERENCE_ICONS: Record<FiberReference['id'], IconName> = {
  european: 'star-circle-outline',
  who: 'earth',
  us: 'flag-variant-outline',
};

interface FiberFieldsProps {
  input: FiberInput;
  onChange: (input: FiberInput) => void;
}

export function FiberFields({ input, onChange }: FiberFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Box aria-label={t('goals.reference')} gap="xs" role="radiogroup">
        {FIBER_REFERENCES.map(reference => (
          <OptionCard
            key={reference.id}
            caption={t(`goals.fiberReferences.${reference.id}.caption`)}
            isSelected={reference === input.reference}
            leading={<Icon name={REFERENCE_ICONS[reference.id]} size={28} />}
            title={t(`goals.fiberReferences.${reference.id}.title`)}
            onPress={() => onChange({ ...input, reference })}
          />
        ))}
      </Box>
      {input.reference.grams === null && <DemographicFields input={input} onChange={onChange} />}
    </>
  );
}

function DemographicFields({ input, onChange }: FiberFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <PillSwitch
        label={t('goals.sex')}
        options={SEXES.map(value => ({ value, label: t(`goals.sexes.${value}`) }))}
        value={input.sex}
        onChange={sex => onChange({ ...input, sex })}
      />
      <PillSwitch
        label={t('goals.age')}
        options={AGE_BANDS.map(value => ({ value, label: t(`goals.ageBands.${value}`) }))}
        value={input.ageBand}
        onChange={ageBand => onChange({ ...input, ageBand })}
      />
      {hasMaternalStages(input) && (
        <PillSwitch
          label={t('goals.maternalStage')}
          options={MATERNAL_STAGES.map(value => ({
            value,
            label: t(`goals.maternalStages.${value}`),
          }))}
          value={input.maternalStage}
          onChange={maternalStage => onChange({ ...input, maternalStage })}
        />
      )}
      <IconNote icon="lock-outline" message={t('goals.privacyNote')} />
    </>
  );
}
