import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useFormatter } from '../hooks/useFormatter';
import { useSheet } from '../hooks/useSheet';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  hasUnsavedChanges: boolean;
  /** Once true, the screen closes without asking. */
  isFinished: boolean;
  onDiscard?: () => void;
}

/** Asks before the user leaves a screen with unsaved changes. */
export function LeaveGuard({ hasUnsavedChanges, isFinished, onDiscard }: LeaveGuardProps) {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const dialog = useSheet<NavigationAction>();

  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) => {
    // The widget's link leaves the changes on screen: iOS cannot show a dialog over an open sheet.
    if (data.action.type !== 'NAVIGATE') {
      Keyboard.dismiss();
      dialog.open(data.action);
    }
  });

  useEffect(() => {
    if (isFinished) {
      navigation.dispatch(StackActions.pop());
    }
  }, [isFinished, navigation]);

  function discardChanges(): void {
    if (dialog.value) {
      navigation.dispatch(dialog.value);
      onDiscard?.();
    }
  }

  return (
    <ConfirmDialog
      cancelLabel={t('common.discard.keep')}
      confirmLabel={t('common.discard.confirm')}
      isVisible={dialog.isVisible}
      message={t('common.discard.message')}
      title={t('common.discard.title')}
      onClose={dialog.close}
      onConfirm={discardChanges}
    />
  );
}
