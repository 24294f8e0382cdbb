import { memo } from 'react';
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
  return (
    <TextField
      isLabelHidden
      accessory={props.value !== '' && <ClearButton onChangeText={props.onChangeText} />}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      icon={isLargeText ? undefined : 'magnify'}
      placeholder={isLargeText ? t('search.shortField') : props.label}
      {...props}
    />
  );
}

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Pick<SearchFieldProps, 'onChangeText'>) {
  const { t } = useFormatter();
  return (
    <IconButton
      icon="close-circle"
      label={t('search.clear')}
      variant="muted"
      onPress={() => onChangeText('')}
    />
  );
});
