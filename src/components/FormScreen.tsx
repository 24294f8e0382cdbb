import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenFooter, useScreenScrollProps, type ScrollScreenProps } from './Screen';

/** Leaves room under a focused field for its error message. */
const FIELD_ERROR_CLEARANCE = 56;

/** A scrolling screen that keeps its focused field and its footer above the keyboard. */
export function FormScreen({ footer, children, ...props }: ScrollScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const scrollProps = useScreenScrollProps();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...props}>
      <KeyboardAwareScrollView bottomOffset={footerHeight + FIELD_ERROR_CLEARANCE} {...scrollProps}>
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
