import type { SqlExecutor } from '../platform/database.interface';
import { runTransaction } from './transaction.storage';

/**
 * Entry N upgrades `user_version` N to N + 1. Append new entries and never edit a released one.
 * Each string is one statement, because the phone's driver runs only the first of several.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE food_snapshots (
      id INTEGER PRIMARY KEY,
      food TEXT NOT NULL UNIQUE
    ) STRICT`,
    `CREATE TABLE meals (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      minute_of_day INTEGER,
      period TEXT NOT NULL,
      name TEXT,
      items TEXT NOT NULL,
      source_saved_meal_id TEXT,
      servings REAL NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX meals_by_date ON meals (date, created_at)',
    `CREATE TABLE folders (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE saved_meals (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      name TEXT NOT NULL,
      items TEXT NOT NULL,
      portions INTEGER NOT NULL,
      folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
      tags TEXT NOT NULL,
      cover_file_name TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX saved_meals_by_kind ON saved_meals (kind, created_at)',
    `CREATE TABLE label_foods (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      basis TEXT NOT NULL,
      serving_grams REAL,
      protein REAL,
      fiber REAL,
      kcal REAL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE recents (
      food_key TEXT PRIMARY KEY,
      food_kind TEXT NOT NULL,
      food_id TEXT NOT NULL,
      amount TEXT NOT NULL,
      used_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE goals (
      effective_from TEXT PRIMARY KEY,
      protein REAL NOT NULL,
      fiber REAL NOT NULL,
      protein_source TEXT,
      fiber_source TEXT,
      updated_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE draft (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      content TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE daily_totals (
      date TEXT PRIMARY KEY,
      protein REAL,
      fiber REAL
    ) STRICT, WITHOUT ROWID`,
    `CREATE TRIGGER invalidate_total_on_insert AFTER INSERT ON meals
     BEGIN DELETE FROM daily_totals WHERE date = NEW.date; END`,
    `CREATE TRIGGER invalidate_total_on_update AFTER UPDATE ON meals
     BEGIN DELETE FROM daily_totals WHERE date IN (OLD.date, NEW.date); END`,
    `CREATE TRIGGER invalidate_total_on_delete AFTER DELETE ON meals
     BEGIN DELETE FROM daily_totals WHERE date = OLD.date; END`,
  ],
];

/** Applies each pending migration in its own transaction. */
export async function migrateDiary(sql: SqlExecutor): Promise<void> {
  const [row] = await sql.execute<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  if (currentVersion > MIGRATIONS.length) {
    throw new Error(
      `Diary user_version ${currentVersion} is newer than supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [offset, statements] of MIGRATIONS.slice(currentVersion).entries()) {
    await runTransaction(sql, async () => {
      for (const statement of statements) {
        await sql.execute(statement);
      }
      await sql.execute(`PRAGMA user_version = ${currentVersion + offset + 1}`);
    });
  }
}
