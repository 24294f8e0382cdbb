import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout.constant';
import { useFormatter } from '../hooks/useFormatter';
import { BarTitle } from './BarTitle';
import { Box } from './Box';
import { IconButton } from './Button';

const RULE_THICKNESS = 2;

/** The row over a rule at the top of every screen. */
export function HeaderBar({ children }: PropsWithChildren) {
  return (
    <Box row border="rule" gap="sm" paddingY="sm" style={styles.bar}>
      {children}
    </Box>
  );
}

export function BackButton() {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />;
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header has a larger title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function Header({ title, subtitle, isTab, actions }: HeaderProps) {
  return (
    <HeaderBar>
      {!isTab && <BackButton />}
      <BarTitle size={isTab ? 'title' : 'heading'} subtitle={subtitle} title={title} />
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.sm + RULE_THICKNESS,
    marginHorizontal: SPACING.md,
    borderWidth: 0,
    borderBottomWidth: RULE_THICKNESS,
  },
});
