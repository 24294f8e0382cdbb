import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/layout.constant';
import { internStyle } from '../helpers/style.helper';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../types/icon.type';
import type { ColorToken } from '../types/theme.type';
import { AppText, type TextAppearance } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  content: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
}

const BUTTON_VARIANTS = {
  primary: { content: 'onPrimary', background: 'primary' },
  tinted: { content: 'onTint', background: 'tint' },
  outlined: { content: 'primary', background: 'card', border: 'rule' },
  neutral: { content: 'text', background: 'rule' },
  danger: { content: 'onDanger', background: 'danger' },
  plain: { content: 'primary' },
  muted: { content: 'muted' },
  panelAction: { content: 'onPanelAction', background: 'panelAction' },
  panelTinted: { content: 'onPanelAction', background: 'panelTint' },
  panelOutlined: { content: 'onPanel', border: 'onPanelMuted' },
} satisfies Record<string, ButtonColors>;

interface BaseButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  isRound?: boolean;
}

function useButtonAppearance(variant: keyof typeof BUTTON_VARIANTS, isRound: boolean) {
  const { colors } = useTheme();
  const { content, background, border }: ButtonColors = BUTTON_VARIANTS[variant];
  const frameStyle = internStyle({
    backgroundColor: background && colors[background],
    borderColor: border && colors[border],
    borderWidth: border && 1.5,
    borderRadius: isRound ? RADII.pill : RADII.control,
  });
  return { contentColor: content, frameStyle };
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  size?: TextAppearance['size'];
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  size,
  variant = 'primary',
  isRound = false,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const paddingHorizontal = isLargeText ? SPACING.sm : SPACING.md;
  const { contentColor, frameStyle } = useButtonAppearance(variant, isRound);
  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, frameStyle, internStyle({ paddingHorizontal }), style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && !isLargeText && <Icon color={contentColor} name={icon} size={20} />}
      <AppText align="center" color={contentColor} size={size} weight="bold">
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconName;
}

/** `label` is the name that screen readers speak. */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  isRound = false,
  style,
  ...props
}: IconButtonProps) {
  const { contentColor, frameStyle } = useButtonAppearance(variant, isRound);
  return (
    <Touchable aria-label={label} style={[styles.iconButton, frameStyle, style]} {...props}>
      <Icon color={contentColor} name={icon} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
  },
  iconButton: { alignItems: 'center' },
});
