import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/layout.constant';
import { useFormatter } from '../hooks/useFormatter';
import { BarTitle } from './BarTitle';
import { Box } from './Box';
import { IconButton } from './Button';
import { Overlay, type OverlayControls } from './Overlay';

interface SheetProps extends OverlayControls, PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** A bottom sheet that stays above the keyboard. Its child renders a `SheetBody`. */
export function Sheet({ title, subtitle, leading, children, ...controls }: SheetProps) {
  const { t } = useFormatter();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} presentation="sheet" {...controls}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.container, { paddingTop: top + SPACING.md }]}
      >
        <Box background="card" style={[styles.sheet, { paddingBottom: bottom }]}>
          <Box row gap="sm" padding="md" style={styles.header}>
            {leading}
            <BarTitle subtitle={subtitle} title={title} />
            <IconButton icon="close" label={t('common.close')} onPress={controls.onClose} />
          </Box>
          {children}
        </Box>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface SheetBodyProps extends PropsWithChildren {
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
}

export function SheetBody({ footer, children }: SheetBodyProps) {
  return (
    <>
      <ScrollView contentContainerStyle={styles.section} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      {footer !== undefined && <Box style={styles.section}>{footer}</Box>}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { marginBottom: -SPACING.sm },
  section: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
