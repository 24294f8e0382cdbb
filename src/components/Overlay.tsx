import { useState, type PropsWithChildren } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS, SPACING } from '../constants/layout.constant';
import { useTheme } from '../hooks/useTheme';
import { useWindowSize } from '../hooks/useWindowSize';

const PRESENTATIONS = {
  sheet: { animationIn: 'slideInUp', animationOut: 'slideOutDown', style: { margin: 0 } },
  dialog: { animationIn: 'fadeIn', animationOut: 'fadeOut', style: { margin: SPACING.lg } },
} as const;

/** react-native-modal treats a duration of 0 as unset. */
const REDUCED_DURATION_MS = 1;

/** On iOS, `onModalHide` fires before UIKit has dismissed the modal. */
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export interface OverlayControls {
  isVisible: boolean;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  onShown?: () => void;
  onHidden?: () => void;
}

interface OverlayProps extends OverlayControls, PropsWithChildren {
  presentation: keyof typeof PRESENTATIONS;
  label: string;
}

/** The modal under every sheet and dialog. Its children are mounted only while it shows. */
export function Overlay(props: OverlayProps) {
  // Most overlays of a screen never open, and a closed modal still registers its listeners.
  const [hasOpened, setHasOpened] = useState(props.isVisible);
  if (props.isVisible && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened ? <OverlayModal {...props} /> : null;
}

function OverlayModal({
  presentation,
  label,
  isVisible,
  onClose,
  onShown,
  onHidden,
  children,
}: OverlayProps) {
  const { colors } = useTheme();
  const { width, height } = useWindowSize();
  const durationMs = useReducedMotion() ? REDUCED_DURATION_MS : DURATIONS_MS[presentation];
  return (
    <Modal
      {...PRESENTATIONS[presentation]}
      statusBarTranslucent
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      aria-label={label}
      backdropOpacity={0.45}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={REDUCED_DURATION_MS}
      customBackdrop={
        <Pressable
          accessible={false}
          style={{ flex: 1, backgroundColor: colors.scrim }}
          tabIndex={-1}
          onPress={onClose}
        />
      }
      deviceHeight={height}
      deviceWidth={width}
      isVisible={isVisible}
      // A second tap while the overlay animates out must not repeat its action.
      pointerEvents={isVisible ? 'box-none' : 'none'}
      onAccessibilityEscape={onClose}
      onBackButtonPress={onClose}
      {...{ [HIDDEN_EVENT]: () => onHidden?.() }}
      onModalShow={() => onShown?.()}
      onModalWillHide={Keyboard.dismiss}
    >
      {children}
    </Modal>
  );
}
