import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Platform, type TextInput } from 'react-native';

/** The state of a search field whose text can be selected, so that the next typing replaces it. */
export function useQueryField() {
  const ref = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isSelectionPending, setIsSelectionPending] = useState(false);

  const selectText = useCallback(() => {
    ref.current?.focus();
    setIsSelectionPending(true);
  }, []);

  const changeText = useCallback((nextText: string) => {
    setIsSelectionPending(false);
    setText(nextText);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    // Android shows no keyboard for an input that was focused while a modal had the window focus.
    const subscription = AppState.addEventListener('focus', () => {
      if (ref.current?.isFocused()) {
        ref.current.blur();
        selectText();
      }
    });
    return () => subscription.remove();
  }, [selectText]);

  const fieldProps = {
    ref,
    value: text,
    selection: isSelectionPending ? { start: 0, end: text.length } : undefined,
    onSelectionChange: () => setIsSelectionPending(false),
    onChangeText: changeText,
  };
  return { query: text.trim(), fieldProps, selectText };
}
