import type { THEME_CHOICES, THEMES } from '../constants/theme.constant';

export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type ThemeName = keyof typeof THEMES;
export type Theme = (typeof THEMES)[ThemeName];
export type ColorToken = keyof Theme['colors'];
export type Hue = keyof Theme['hues'];
