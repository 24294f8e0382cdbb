/** Ordinary tables only: SQLite on the phone has no FTS5. docs/catalog.md describes their use. */
export const SCHEMA = [
  `CREATE TABLE food (
    food_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    source TEXT NOT NULL,
    food_group TEXT NOT NULL,
    base_unit TEXT NOT NULL,
    protein REAL,
    fiber REAL,
    kcal REAL,
    is_fiber_lower_bound INTEGER NOT NULL,
    names TEXT NOT NULL,
    portions TEXT NOT NULL,
    default_quantity REAL NOT NULL,
    default_unit TEXT NOT NULL
  )`,
  `CREATE TABLE everyday_food (
    food_number INTEGER PRIMARY KEY,
    rank INTEGER NOT NULL,
    is_ready_to_eat INTEGER NOT NULL
  )`,
  `CREATE TABLE everyday_spelling (
    language TEXT, spelling_key TEXT, food_number INTEGER, cost INTEGER NOT NULL,
    PRIMARY KEY (spelling_key, language, food_number)
  ) WITHOUT ROWID`,
  `CREATE TABLE everyday_stem (
    language TEXT, stem_key TEXT, food_number INTEGER, cost INTEGER NOT NULL,
    PRIMARY KEY (language, stem_key, food_number)
  ) WITHOUT ROWID`,
  `CREATE TABLE everyday_posting (
    language TEXT, term TEXT, food_number INTEGER, cost INTEGER NOT NULL,
    PRIMARY KEY (language, term, food_number)
  ) WITHOUT ROWID`,
  `CREATE TABLE record (
    food_number INTEGER PRIMARY KEY,
    cost INTEGER NOT NULL,
    languages TEXT NOT NULL,
    terms TEXT NOT NULL
  )`,
  `CREATE TABLE record_posting (
    term TEXT, food_number INTEGER, cost INTEGER NOT NULL,
    PRIMARY KEY (term, food_number)
  ) WITHOUT ROWID`,
  `CREATE TABLE term (
    text TEXT, language TEXT, stem TEXT, popularity INTEGER NOT NULL, record_count INTEGER NOT NULL,
    PRIMARY KEY (text, language)
  ) WITHOUT ROWID`,
  'CREATE INDEX term_by_stem ON term (language, stem)',
  `CREATE TABLE translation (
    language TEXT, stem_key TEXT, english TEXT, record_count INTEGER NOT NULL,
    PRIMARY KEY (language, stem_key, english)
  ) WITHOUT ROWID`,
];
