import { useFormatter } from '../hooks/useFormatter';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { IconButton } from './Button';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  /** Shows the clear button. */
  hasText: boolean;
  onClear: () => void;
}

export function SearchField({ hasText, onClear, ...props }: SearchFieldProps) {
  const { t } = useFormatter();
  const isLargeText = useIsLargeText();
  const clearButton = (
    <IconButton icon="close-circle" label={t('search.clear')} variant="muted" onPress={onClear} />
  );
  return (
    <TextField
      isLabelHidden
      accessory={hasText && clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      icon={isLargeText ? undefined : 'magnify'}
      placeholder={isLargeText ? t('search.shortField') : props.label}
      {...props}
    />
  );
}
