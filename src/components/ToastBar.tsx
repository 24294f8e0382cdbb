import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout.constant';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFormatter } from '../hooks/useFormatter';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import type { Toast } from '../hooks/useToast';
import { AppText } from './AppText';
import { Box } from './Box';
import { Button, IconButton } from './Button';

/** Clears the tab bar with its raised button, and a screen's footer. */
const BOTTOM_OFFSET = 96;

interface ToastBarProps {
  toast: Toast;
  onUndo: () => void;
  onDismiss: () => void;
}

export function ToastBar({ toast, onUndo, onDismiss }: ToastBarProps) {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && toast.onUndo !== undefined;
  const isDanger = toast.tone === 'danger';
  useAnnouncement(toast.message);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={{
        position: 'absolute',
        left: SPACING.md,
        right: SPACING.md,
        bottom: BOTTOM_OFFSET + bottom,
      }}
    >
      <Box
        background={isDanger ? 'dangerTint' : 'tint'}
        border={isDanger ? 'danger' : 'accent'}
        padding="xs"
        radius="card"
        role={isDanger ? 'alert' : 'status'}
        row={!isStacked}
        style={{ boxShadow: `0 6px 16px ${colors.strongShadow}` }}
        testID="toast"
      >
        <Box fill={!isStacked} paddingX="sm" paddingY="xs">
          <AppText size={isLargeText ? 'caption' : 'body'} weight="semibold">
            {toast.message}
          </AppText>
        </Box>
        <Box row justify="flex-end">
          {toast.onUndo && (
            <Button label={t('common.undo')} style={{ flexShrink: 1 }} onPress={onUndo} />
          )}
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            variant="muted"
            onPress={onDismiss}
          />
        </Box>
      </Box>
    </KeyboardStickyView>
  );
}
