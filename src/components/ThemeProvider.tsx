import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { THEMES } from '../constants/theme.constant';
import { useAppSelector } from '../hooks/useStore';
import { ThemeContext } from '../hooks/useTheme';
import { getEffectiveTheme } from '../rules/theme.rule';
import { selectIsPlusActive, selectSettings } from '../store/preference.slice';
import { Box } from './Box';

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useAppSelector(state =>
    getEffectiveTheme(selectSettings(state).theme, selectIsPlusActive(state)),
  );
  const theme = THEMES[choice === 'system' ? systemTheme : choice];
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <Box fill background="page">
        {children}
      </Box>
    </ThemeContext>
  );
}
