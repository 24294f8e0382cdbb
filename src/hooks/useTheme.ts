import { createContext, useContext } from 'react';
import { THEMES } from '../constants/theme.constant';
import type { Theme } from '../types/theme.type';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
