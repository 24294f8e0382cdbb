import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout.constant';
import { useFormatter } from '../hooks/useFormatter';
import { useTheme } from '../hooks/useTheme';
import { useTextAppearance, type TextAppearance } from './AppText';

export type AppTextInputProps = TextAppearance & TextInputProps & { ref?: Ref<TextInput> };

/** An unframed input in the app's type. It sets no line height, which misplaces the text on iOS. */
export function AppTextInput({ size, weight, color, align, style, ...props }: AppTextInputProps) {
  const { t } = useFormatter();
  const { colors, isDark } = useTheme();
  const { textStyle, maxFontSizeMultiplier } = useTextAppearance({ size, weight, color, align });
  return (
    <TextInput
      autoComplete="off"
      inputAccessoryViewButtonLabel={t('common.done')}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={colors.muted}
      style={[textStyle, { minHeight: MIN_TOUCH_SIZE, minWidth: 0, padding: 0 }, style]}
      {...props}
    />
  );
}
