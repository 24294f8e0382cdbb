import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { MIN_TOUCH_SIZE } from '../constants/layout.constant';
import { useFormatter } from '../hooks/useFormatter';
import { BarTitle } from './BarTitle';
import { Box } from './Box';
import { IconButton } from './Button';
import { Divider } from './Divider';

/** The row over a rule at the top of every screen. */
export function HeaderBar({ children }: PropsWithChildren) {
  return (
    <Box paddingX="md">
      <Box paddingY="sm">
        <Box row gap="sm" style={{ minHeight: MIN_TOUCH_SIZE }}>
          {children}
        </Box>
      </Box>
      <Divider thickness={2} />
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
