import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout.constant';
import { Box } from './Box';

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

export interface ScrollScreenProps extends ScreenProps {
  /** Stays at the bottom while the body scrolls. */
  footer?: ReactNode;
}

/** A screen whose body scrolls. One with a text field is a `FormScreen`. */
export function ScrollScreen({ footer, children, ...props }: ScrollScreenProps) {
  const scrollProps = useScreenScrollProps();
  return (
    <Screen {...props}>
      <ScrollView {...scrollProps}>{children}</ScrollView>
      {footer !== undefined && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}

export function useScreenScrollProps() {
  const { bottom } = useSafeAreaInsets();
  return {
    contentContainerStyle: [styles.content, { paddingBottom: SPACING.xl + bottom }],
    keyboardShouldPersistTaps: 'handled',
    // A hardware keyboard can then scroll a page that has no control.
    tabIndex: 0,
  } satisfies ScrollViewProps;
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
  },
});
