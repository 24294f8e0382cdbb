import { ScrollView } from 'react-native';
import { useDeferredAction } from '../hooks/useDeferredAction';
import { useFormatter } from '../hooks/useFormatter';
import { useIsVeryLargeText } from '../hooks/useIsVeryLargeText';
import { AppText } from './AppText';
import { Box } from './Box';
import { Button } from './Button';
import { Overlay, type OverlayControls } from './Overlay';

interface ConfirmDialogProps extends Omit<OverlayControls, 'onHidden'> {
  title: string;
  message: string;
  cancelLabel?: string;
  confirmLabel: string;
  /** Runs once the dialog has hidden. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  onConfirm,
  ...controls
}: ConfirmDialogProps) {
  const { t } = useFormatter();
  const isVeryLargeText = useIsVeryLargeText();
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <Overlay label={title} presentation="dialog" {...controls} onHidden={runDeferredAction}>
      <Box
        background="card"
        gap="md"
        padding={isVeryLargeText ? 'md' : 'lg'}
        radius="chart"
        style={{ flexShrink: 1 }}
      >
        <ScrollView>
          <Box gap="xs">
            <AppText role="heading" size="heading">
              {title}
            </AppText>
            <AppText color="muted">{message}</AppText>
          </Box>
        </ScrollView>
        <Box row wrap gap="sm">
          <Button
            label={cancelLabel ?? t('common.cancel')}
            style={{ flexGrow: 1 }}
            variant="neutral"
            onPress={controls.onClose}
          />
          <Button
            label={confirmLabel}
            style={{ flexGrow: 1 }}
            variant="danger"
            onPress={() => {
              deferAction(onConfirm);
              controls.onClose();
            }}
          />
        </Box>
      </Box>
    </Overlay>
  );
}
