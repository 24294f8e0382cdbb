import type { DateKey } from './date.type';
import type { WeightUnit } from './food.type';
import type { Language } from './language.type';
import type { Entitlement } from './purchase.type';
import type { ThemeChoice } from './theme.type';

export interface Settings {
  /** `null` follows the phone. */
  language: Language | null;
  unit: WeightUnit;
  theme: ThemeChoice;
  hasCompletedWelcome: boolean;
  lastExportedAt: string | null;
}

export interface ReviewUnlock {
  weekStart: DateKey;
  unlockedFree: boolean;
}

/** The contents of the key-value store, by key. */
export interface Preferences {
  settings: Settings;
  entitlement: Entitlement | null;
  reviewUnlock: ReviewUnlock | null;
}
