import { attempt, pick } from 'es-toolkit';
import { z } from 'zod';
import { LANGUAGES } from '../constants/language.constant';
import { THEME_CHOICES } from '../constants/theme.constant';
import { WEIGHT_UNITS } from '../constants/unit.constant';
import type { KeyValueStore } from '../platform/platform.interface';
import type { BackupPreferences } from '../types/backup.type';
import type { Preferences } from '../types/preference.type';

// Each setting has its own fallback, so one damaged value does not reset the others.
const settingsSchema = z.object({
  language: z.enum(LANGUAGES).nullable().catch(null),
  unit: z.enum(WEIGHT_UNITS).catch('g'),
  theme: z.enum(THEME_CHOICES).catch('system'),
  hasCompletedWelcome: z.boolean().catch(false),
  lastExportedAt: z.iso.datetime().nullable().catch(null),
});

const entitlementSchema = z.object({
  plusActive: z.boolean(),
  kind: z.enum(['none', 'annual', 'lifetime']),
  checkedAt: z.string(),
});

const reviewUnlockSchema = z.object({ weekStart: z.iso.date(), unlockedFree: z.boolean() });

async function readJson(store: KeyValueStore, key: keyof Preferences): Promise<unknown> {
  const text = await store.getItem(key).catch(() => null);
  const [, value] = attempt((): unknown => JSON.parse(text ?? 'null'));
  return value;
}

/** Never rejects: a missing or damaged value becomes its default. */
export async function readPreferences(store: KeyValueStore): Promise<Preferences> {
  const [settings, entitlement, reviewUnlock] = await Promise.all([
    readJson(store, 'settings'),
    readJson(store, 'entitlement'),
    readJson(store, 'reviewUnlock'),
  ]);
  return {
    settings: settingsSchema.safeParse(settings).data ?? settingsSchema.parse({}),
    entitlement: entitlementSchema.safeParse(entitlement).data ?? null,
    reviewUnlock: reviewUnlockSchema.safeParse(reviewUnlock).data ?? null,
  };
}

export async function writePreferences(
  store: KeyValueStore,
  changes: Partial<Preferences>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await store.setItem(key, JSON.stringify(value));
  }
}

export async function readBackupPreferences(store: KeyValueStore): Promise<BackupPreferences> {
  const { settings, reviewUnlock } = await readPreferences(store);
  return { settings: pick(settings, ['language', 'unit', 'theme']), reviewUnlock };
}

/** Keeps the settings that a backup does not hold. */
export async function writeBackupPreferences(
  store: KeyValueStore,
  { settings, reviewUnlock }: BackupPreferences,
): Promise<void> {
  const stored = await readPreferences(store);
  await writePreferences(store, { reviewUnlock, settings: { ...stored.settings, ...settings } });
}
