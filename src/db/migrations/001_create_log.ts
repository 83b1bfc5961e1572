export const CREATE_LOG = [
  `CREATE TABLE place (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    address TEXT CHECK (length(address) <= 200),
    locality TEXT CHECK (length(locality) <= 80),
    latitude REAL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL CHECK (longitude BETWEEN -180 AND 180),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    name_key TEXT NOT NULL,
    search_key TEXT NOT NULL,
    CHECK ((latitude IS NULL) = (longitude IS NULL))
  )`,
  'CREATE INDEX place_by_name ON place (name_key, id)',

  `CREATE TABLE visit (
    id TEXT NOT NULL PRIMARY KEY,
    place_id TEXT NOT NULL REFERENCES place (id) ON DELETE CASCADE,
    date TEXT NOT NULL
      CHECK (date GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    companion TEXT CHECK (length(companion) <= 80),
    search_key TEXT NOT NULL,
    notes TEXT CHECK (length(notes) <= 4000)
  )`,
  'CREATE INDEX visit_by_place ON visit (place_id, date, created_at, id)',
  'CREATE INDEX visit_by_date ON visit (date, created_at, id, place_id)',
  'CREATE INDEX visit_search_by_place ON visit (place_id, search_key)',

  `CREATE TABLE dish (
    id TEXT NOT NULL UNIQUE,
    visit_id TEXT NOT NULL REFERENCES visit (id) ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position >= 0),
    food INTEGER NOT NULL CHECK (food BETWEEN 0 AND 10 AND food = round(food)),
    vibe INTEGER NOT NULL CHECK (vibe BETWEEN 0 AND 10 AND vibe = round(vibe)),
    value INTEGER NOT NULL CHECK (value BETWEEN 0 AND 10 AND value = round(value)),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    name_key TEXT NOT NULL
  )`,
  'CREATE INDEX dish_by_visit ON dish (visit_id, food, vibe, value, name_key)',
  'CREATE INDEX dish_by_name ON dish (name_key)',

  `CREATE TABLE app_state (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    visits_ever_created INTEGER NOT NULL CHECK (visits_ever_created >= 0),
    entitlement TEXT,
    last_map_region TEXT,
    last_backup TEXT,
    visit_draft TEXT
  )`,
  'INSERT INTO app_state (id, visits_ever_created) VALUES (1, 0)',
];
