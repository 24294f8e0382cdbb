import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import { AppState, Platform, type TextInput, type TextInputProps } from 'react-native';
import { waitForNextFrame } from '../../helpers/frame.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { Box } from '../Box';
import { SearchField } from '../SearchField';

export interface QueryFieldHandle {
  /** Focuses the field and selects its text, so that the next typing replaces it. */
  selectText: () => void;
}

interface QueryFieldProps {
  ref: Ref<QueryFieldHandle>;
  /** Resolves once `query` is answered. */
  onChangeQuery: (query: string) => Promise<void>;
}

/** The input is uncontrolled, so a keystroke starts its search without waiting for a render. */
export const QueryField = memo(function QueryField({ ref, onChangeQuery }: QueryFieldProps) {
  const { t } = useFormatter();
  const inputRef = useRef<TextInput>(null);
  const textRef = useRef('');
  const [hasText, setHasText] = useState(false);
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  const selectText = useCallback(() => {
    inputRef.current?.focus();
    setSelection({ start: 0, end: textRef.current.length });
  }, []);

  useImperativeHandle(ref, () => ({ selectText }));

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    // Android shows no keyboard for an input that was focused while a modal had the window focus.
    const subscription = AppState.addEventListener('focus', () => {
      if (inputRef.current?.isFocused()) {
        inputRef.current.blur();
        selectText();
      }
    });
    return () => subscription.remove();
  }, [selectText]);

  function releaseSelection(): void {
    if (selection) {
      setSelection(undefined);
    }
  }

  async function changeText(text: string): Promise<void> {
    textRef.current = text;
    releaseSelection();
    await onChangeQuery(text.trim());
    // The clear button must not delay the results of the first letter.
    await waitForNextFrame();
    setHasText(textRef.current !== '');
  }

  function clearText(): void {
    inputRef.current?.clear();
    changeText('');
  }

  return (
    <Box paddingX="md" paddingY="sm">
      <SearchField
        ref={inputRef}
        autoFocus
        hasText={hasText}
        label={t('search.field')}
        selection={selection}
        onChangeText={changeText}
        onClear={clearText}
        onSelectionChange={releaseSelection}
      />
    </Box>
  );
});
