import { useFormatter } from '../hooks/useFormatter';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { IconButton } from './Button';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useFormatter();
  const isLargeText = useIsLargeText();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('search.clear')}
      variant="muted"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      accessory={props.value !== '' && clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      icon={isLargeText ? undefined : 'magnify'}
      placeholder={isLargeText ? t('search.shortField') : props.label}
      {...props}
    />
  );
}
