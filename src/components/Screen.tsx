import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout.constant';
import { Box } from './Box';

/** Leaves room under a focused field for its error message. */
const FIELD_ERROR_CLEARANCE = 56;

interface ScreenProps extends PropsWithChildren {
  testID: string;
  header?: ReactNode;
}

/** The page and the top safe area. Use it directly for a screen whose body is a list. */
export function Screen({ testID, header, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Box
      fill
      background="page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      testID={testID}
    >
      {header}
      {children}
    </Box>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A screen whose body scrolls and keeps its focused field above the keyboard and the footer. */
export function ScrollScreen({ footer, children, ...props }: ScrollScreenProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_ERROR_CLEARANCE}
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + bottom }]}
        keyboardShouldPersistTaps="handled"
        // A hardware keyboard can then scroll a page that has no control.
        tabIndex={0}
      >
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

export function ScreenFooter({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Box
      background="page"
      gap="sm"
      paddingX="md"
      style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.sm + bottom }}
    >
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
