import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { BODY_WEIGHT_UNITS, PROTEIN_REFERENCES } from '../../data/intake.data';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { IconName } from '../../types/icon.type';
import type { ProteinInput, ProteinReference } from '../../types/intake.type';
import { Box } from '../Box';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { OptionCard } from '../OptionCard';
import { PillSwitch } from '../PillSwitch';
import { TextField } from '../TextField';
import { IconNote } from './IconNote';

const REFERENCE_ICONS: Record<ProteinReference['id'], IconName> = {
  general: 'walk',
  older: 'human-cane',
  strength: 'dumbbell',
};

/** Without a width, Yoga gives a container of growing children the whole row. */
const UNIT_SWITCH_WIDTH = 112;

interface ProteinFieldsProps {
  input: ProteinInput;
  weightError?: string;
  weightRef: Ref<TextInput>;
  onChange: (input: ProteinInput) => void;
}

export function ProteinFields({ input, weightError, weightRef, onChange }: ProteinFieldsProps) {
  const { t, formatGramCount } = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Box align={isLargeText ? 'stretch' : 'flex-end'} gap="sm" row={!isLargeText}>
        <Box fill={!isLargeText}>
          <TextField
            ref={weightRef}
            autoCorrect={false}
            enterKeyHint="done"
            inputMode="decimal"
            label={t('goals.bodyWeight')}
            size="heading"
            value={input.weightText}
            weight="bold"
            onChangeText={weightText => onChange({ ...input, weightText })}
          />
        </Box>
        <Box style={!isLargeText && { width: UNIT_SWITCH_WIDTH }}>
          <PillSwitch
            label={t('goals.weightUnit')}
            options={BODY_WEIGHT_UNITS.map(value => ({ value, label: value }))}
            value={input.weightUnit}
            onChange={weightUnit => onChange({ ...input, weightUnit })}
          />
        </Box>
      </Box>
      <FieldError message={weightError} />
      <IconNote icon="lock-outline" message={t('goals.privacyNote')} />
      <Box aria-label={t('goals.reference')} gap="xs" role="radiogroup">
        {PROTEIN_REFERENCES.map(reference => (
          <OptionCard
            key={reference.id}
            caption={t(`goals.proteinReferences.${reference.id}`)}
            isSelected={reference === input.reference}
            leading={<Icon name={REFERENCE_ICONS[reference.id]} size={28} />}
            title={t('goals.perKg', { amount: formatGramCount(reference.gramsPerKg) })}
            onPress={() => onChange({ ...input, reference })}
          />
        ))}
      </Box>
    </>
  );
}
