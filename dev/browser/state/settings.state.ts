import type { ShareOutcome } from '../../../src/platform/file.interface';
import type { Entitlement } from '../../../src/types/purchase.type';
import type { PurchaseBehavior } from '../../purchases/purchase.fake';
import { createSharedState } from './shared.state';

interface ClockOverride {
  /** Local time, such as `2027-01-07T12:30`. */
  dateTime: string;
  /** The value of `Date.now()` when the clock showed `dateTime`. */
  setAtMs: number;
}

/** The state of the simulated phone. Stand-ins read it on each call. */
export interface PreviewSettings {
  /** `null` uses the real time. */
  clockOverride: ClockOverride | null;
  /** A BCP 47 tag, such as `de-DE`. `null` uses the browser's languages. */
  locale: string | null;
  /** The system text size, from 1 to 2. */
  fontScale: number;
  purchaseBehavior: PurchaseBehavior;
  /** What the store account owns. It survives a reinstall. */
  entitlement: Entitlement['kind'];
  photoPermission: 'granted' | 'denied';
  shareOutcome: ShareOutcome;
  isDiskFull: boolean;
  /** Makes every access to the diary fail. Archiving the diary resets it. */
  isDiaryDamaged: boolean;
}

export const DEFAULT_PREVIEW_SETTINGS: PreviewSettings = {
  clockOverride: null,
  locale: null,
  fontScale: 1,
  purchaseBehavior: 'success',
  entitlement: 'none',
  photoPermission: 'granted',
  shareOutcome: 'shared',
  isDiskFull: false,
  isDiaryDamaged: false,
};

export const previewSettings = createSharedState('settings', DEFAULT_PREVIEW_SETTINGS);

export function changePreviewSettings(changes: Partial<PreviewSettings>): void {
  previewSettings.write({ ...previewSettings.read(), ...changes });
}

export function createClockOverride(dateTime: string): ClockOverride {
  return { dateTime, setAtMs: Date.now() };
}
