// PRAGMA user_version counts the applied entries. Append to a list; never edit a released entry.

export const DEVICE_MIGRATIONS = [
  'CREATE TABLE deviceSettings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
]

export const ACCOUNT_MIGRATIONS = [
  `
  CREATE TABLE profile (
    singleton INTEGER NOT NULL DEFAULT 1 UNIQUE CHECK (singleton = 1),
    id TEXT NOT NULL,
    userId TEXT NOT NULL,
    firstName TEXT NOT NULL,
    glucoseUnit TEXT NOT NULL,
    hba1cUnit TEXT NOT NULL,
    targetLow INTEGER NOT NULL,
    targetHigh INTEGER NOT NULL,
    intolerances TEXT NOT NULL,
    dietStyle TEXT NOT NULL,
    dislikes TEXT NOT NULL,
    mealsPerDay INTEGER NOT NULL,
    householdSize INTEGER NOT NULL,
    disclaimerAcceptedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE catalogueItems (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    content TEXT NOT NULL,
    isWithdrawn INTEGER NOT NULL,
    generation INTEGER NOT NULL,
    PRIMARY KEY (kind, id)
  ) STRICT;
  CREATE INDEX catalogueItemsByGeneration ON catalogueItems (kind, generation);

  CREATE TABLE syncStates (
    kind TEXT PRIMARY KEY,
    cursor TEXT NOT NULL,
    importId TEXT,
    generation INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE favourites (
    recipeId TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE planEntries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    slot INTEGER NOT NULL,
    recipeId TEXT,
    freeText TEXT,
    servings INTEGER NOT NULL,
    isLeftover INTEGER NOT NULL,
    UNIQUE (date, slot)
  ) STRICT;

  CREATE TABLE shoppingItems (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    quantity REAL,
    unit TEXT,
    aisle TEXT NOT NULL,
    checked INTEGER NOT NULL,
    source TEXT NOT NULL,
    origin TEXT,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    localDate TEXT GENERATED ALWAYS AS (date(takenAt, utcOffsetMinutes || ' minutes')) STORED,
    note TEXT,
    valueMgdl INTEGER,
    context TEXT,
    source TEXT,
    meterId TEXT,
    meterSequence INTEGER,
    meal TEXT,
    valuePercent REAL,
    valueMmolMol INTEGER
  ) STRICT;
  CREATE INDEX readingsByDate ON readings (localDate, takenAt, id);
  CREATE INDEX readingsByType ON readings (type, takenAt);
  CREATE INDEX readingsByRecipe ON readings (meal ->> 'recipeId') WHERE meal IS NOT NULL;

  CREATE TABLE meters (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    bleAddress TEXT NOT NULL,
    lastSequence INTEGER,
    pairedAt TEXT NOT NULL,
    lastSyncedAt TEXT
  ) STRICT;

  -- No foreign key: the records of a forgotten meter still identify duplicates.
  CREATE TABLE meterRecords (
    meterId TEXT NOT NULL,
    sequenceNumber INTEGER NOT NULL,
    meterTime TEXT NOT NULL,
    outcome TEXT NOT NULL,
    PRIMARY KEY (meterId, sequenceNumber, meterTime)
  ) STRICT;

  CREATE TABLE scannedProducts (
    barcode TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    brand TEXT,
    grade TEXT NOT NULL,
    gradeSource TEXT NOT NULL,
    isDrink INTEGER NOT NULL,
    isPrepared INTEGER NOT NULL,
    isManual INTEGER NOT NULL,
    per100g TEXT NOT NULL,
    scannedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE pendingScans (
    barcode TEXT PRIMARY KEY,
    scannedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE lastBackup (
    singleton INTEGER NOT NULL DEFAULT 1 UNIQUE CHECK (singleton = 1),
    createdAt TEXT NOT NULL
  ) STRICT;
  `,
]
