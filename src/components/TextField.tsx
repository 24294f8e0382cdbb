import { useState, type ReactNode } from 'react';
import { useIsVeryLargeText } from '../hooks/useIsVeryLargeText';
import type { IconName } from '../types/icon.type';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Box } from './Box';
import { FieldError } from './FieldError';
import { Icon } from './Icon';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Leaves `label` to screen readers, for a field whose icon and placeholder explain it. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** The unit after the value. */
  suffix?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  suffix,
  accessory,
  hint,
  error,
  placeholder,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isVeryLargeText = useIsVeryLargeText();
  const validBorder = isFocused ? 'accent' : 'fieldBorder';
  return (
    <Box gap="xs">
      {!isLabelHidden && <AppText weight="semibold">{label}</AppText>}
      <Box
        row
        background="field"
        border={error ? 'danger' : validBorder}
        radius="control"
        style={{ borderWidth: 1.5 }}
      >
        <Box fill row gap="sm" paddingX="md">
          {icon && <Icon name={icon} />}
          <AppTextInput
            aria-label={label}
            // A placeholder cannot wrap, and under a visible label it is only an example.
            placeholder={isVeryLargeText && !isLabelHidden ? undefined : placeholder}
            size="subheading"
            weight="regular"
            onFocus={() => setIsFocused(true)}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={{ flex: 1 }}
            {...props}
          />
          {suffix !== undefined && <AppText color="muted">{suffix}</AppText>}
        </Box>
        {accessory}
      </Box>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText color="muted" size="caption">
          {hint}
        </AppText>
      )}
    </Box>
  );
}
