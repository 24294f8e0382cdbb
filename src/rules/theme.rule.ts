import { PLUS_THEMES } from '../constants/theme.constant';
import type { ThemeChoice } from '../types/theme.type';

export function isPlusTheme(choice: ThemeChoice): boolean {
  return PLUS_THEMES.some(theme => theme === choice);
}

/** Without Plus, a stored Plus theme is kept but the app follows the phone. */
export function getEffectiveTheme(choice: ThemeChoice, isPlusActive: boolean): ThemeChoice {
  return isPlusTheme(choice) && !isPlusActive ? 'system' : choice;
}
