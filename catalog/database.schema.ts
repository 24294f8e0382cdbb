/** Ordinary tables only: SQLite on the phone has no FTS5. docs/catalog.md describes their use. */
export const SCHEMA = [
  `CREATE TABLE food (
    food_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    data TEXT NOT NULL
  )`,
  `CREATE TABLE everyday_food (
    food_number INTEGER PRIMARY KEY,
    rank INTEGER NOT NULL,
    is_ready_to_eat INTEGER NOT NULL
  )`,
  `CREATE TABLE posting_list (
    index_name TEXT,
    language TEXT,
    term TEXT,
    postings TEXT NOT NULL,
    PRIMARY KEY (index_name, language, term)
  ) WITHOUT ROWID`,
  `CREATE TABLE term (
    text TEXT,
    language TEXT,
    stem TEXT,
    ending_key TEXT NOT NULL,
    popularity INTEGER NOT NULL,
    record_count INTEGER NOT NULL,
    PRIMARY KEY (text, language)
  ) WITHOUT ROWID`,
  'CREATE INDEX term_by_stem ON term (language, stem)',
  'CREATE INDEX term_by_ending ON term (language, length(text), ending_key)',
  `CREATE TABLE translation (
    language TEXT,
    stem_key TEXT,
    english TEXT,
    PRIMARY KEY (language, stem_key, english)
  ) WITHOUT ROWID`,
];
