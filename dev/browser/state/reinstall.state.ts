import { createSharedState } from './shared.state';

export interface ReinstallRequest {
  /** The initial contents of the app's key-value store. */
  storedValues: Record<string, string>;
  /** The length of the sample diary. 0 leaves the diary empty. */
  sampleDayCount: number;
}

export const COMPLETED_WELCOME_VALUES = { settings: JSON.stringify({ hasCompletedWelcome: true }) };

/** When set, the next start of the app erases all app data before it renders. */
export const pendingReinstall = createSharedState<ReinstallRequest | null>('reinstall', null);
