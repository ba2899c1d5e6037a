/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. Append to this list;
 * a released migration never changes.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE outlines (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      hasCustomTitle INTEGER NOT NULL,
      fileName TEXT NOT NULL,
      format TEXT NOT NULL,
      source TEXT NOT NULL,
      dropboxFileId TEXT,
      dropboxPath TEXT,
      dropboxRev TEXT,
      isRemovedInDropbox INTEGER NOT NULL,
      coverColorIndex INTEGER NOT NULL,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      lastPlayedAt INTEGER,
      lastRowIndex INTEGER,
      isFinished INTEGER NOT NULL,
      loopRowIndex INTEGER,
      speedOverride REAL,
      delayOverrideSec REAL,
      rowCount INTEGER NOT NULL,
      playableRowCount INTEGER NOT NULL,
      playableCharacterCount INTEGER NOT NULL,
      remainingRowCount INTEGER NOT NULL,
      remainingCharacterCount INTEGER NOT NULL,
      lastRowBreadcrumb TEXT NOT NULL
    )`,
    `CREATE TABLE outlineRows (
      outlineId TEXT NOT NULL REFERENCES outlines (id) ON DELETE CASCADE,
      rowIndex INTEGER NOT NULL,
      id TEXT NOT NULL,
      parentIndex INTEGER,
      level INTEGER NOT NULL,
      isExcluded INTEGER NOT NULL,
      isCollapsed INTEGER NOT NULL,
      text TEXT NOT NULL,
      searchText TEXT NOT NULL,
      PRIMARY KEY (outlineId, rowIndex)
    )`,
    `CREATE TABLE abbreviationEdits (
      id TEXT PRIMARY KEY,
      short TEXT NOT NULL,
      spoken TEXT NOT NULL,
      isDeleted INTEGER NOT NULL
    )`,
    `CREATE TABLE pendingSettings (settingsJson TEXT NOT NULL)`,
  ],
]
