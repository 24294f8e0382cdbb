import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Box } from './Box';
import { IconButton } from './Button';
import { FieldError } from './FieldError';

interface NumberStepperProps {
  /** The field's name for screen readers. */
  label: string;
  text: string;
  /** The unit, under the number. */
  caption: string;
  error?: string;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  onSubmit?: () => void;
}

/** A large number that can be typed, between a minus and a plus button. */
export function NumberStepper({
  label,
  text,
  caption,
  error,
  onChangeText,
  onStep,
  onSubmit,
}: NumberStepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Box gap="xs">
      <Box row gap="md" paddingX="sm">
        <IconButton
          isRound
          icon="minus"
          label={t('amount.decrease')}
          style={styles.stepButton}
          variant="tinted"
          onPress={() => onStep(-1)}
        />
        <AppTextInput
          selectTextOnFocus
          align="center"
          aria-label={label}
          enterKeyHint="done"
          inputMode="decimal"
          size="display"
          style={[styles.input, { borderBottomColor: error ? colors.danger : colors.outline }]}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
        />
        <IconButton
          isRound
          icon="plus"
          label={t('amount.increase')}
          style={styles.stepButton}
          variant="tinted"
          onPress={() => onStep(1)}
        />
      </Box>
      <AppText align="center" color="muted">
        {caption}
      </AppText>
      <FieldError message={error} />
    </Box>
  );
}

const styles = StyleSheet.create({
  stepButton: { width: 56, height: 56 },
  input: { flex: 1, borderBottomWidth: 2 },
});
