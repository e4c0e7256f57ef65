/**
 * Entry N upgrades `PRAGMA user_version` N to N + 1. Append new entries and
 * never edit a released one. Statements must be valid in SQLite 3.9.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE plans (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      type TEXT NOT NULL,
      unit TEXT NOT NULL,
      targetPaceSec INTEGER NOT NULL,
      toleranceSec INTEGER NOT NULL,
      goalDistanceM REAL,
      milestoneStep REAL NOT NULL,
      repeats INTEGER NOT NULL,
      createdAtMs INTEGER NOT NULL,
      updatedAtMs INTEGER NOT NULL
    )`,
    `CREATE TABLE segments (
      id TEXT PRIMARY KEY NOT NULL,
      planId TEXT NOT NULL REFERENCES plans (id) ON DELETE CASCADE,
      "order" INTEGER NOT NULL,
      kind TEXT NOT NULL,
      measure TEXT NOT NULL,
      amount REAL NOT NULL,
      targetPaceSec INTEGER
    )`,
    // planId has no foreign key: deleting a plan changes no activity.
    `CREATE TABLE activities (
      id TEXT PRIMARY KEY NOT NULL,
      planId TEXT,
      type TEXT NOT NULL,
      name TEXT NOT NULL,
      notes TEXT NOT NULL,
      state TEXT NOT NULL,
      startedAtMs INTEGER NOT NULL,
      endedAtMs INTEGER NOT NULL,
      utcOffsetMinutes INTEGER NOT NULL,
      unit TEXT NOT NULL,
      targetPaceSec INTEGER NOT NULL,
      toleranceSec INTEGER NOT NULL,
      movingSec INTEGER NOT NULL,
      distanceM REAL NOT NULL,
      avgPaceSec INTEGER NOT NULL,
      bestPaceSec INTEGER NOT NULL,
      offPaceCues INTEGER NOT NULL,
      inRangePct REAL NOT NULL
    )`,
    'CREATE INDEX activitiesByState ON activities (state, startedAtMs)',
    'CREATE INDEX activitiesByType ON activities (state, type, startedAtMs)',
    `CREATE TABLE trackPoints (
      activityId TEXT NOT NULL REFERENCES activities (id) ON DELETE CASCADE,
      timestampMs INTEGER NOT NULL,
      latitude REAL NOT NULL,
      longitude REAL NOT NULL,
      accuracyM REAL NOT NULL,
      speedMps REAL,
      movingSec REAL NOT NULL,
      distanceM REAL NOT NULL,
      PRIMARY KEY (activityId, timestampMs)
    ) WITHOUT ROWID`,
    `CREATE TABLE splits (
      activityId TEXT NOT NULL REFERENCES activities (id) ON DELETE CASCADE,
      "index" INTEGER NOT NULL,
      distanceM REAL NOT NULL,
      sec INTEGER NOT NULL,
      paceSec INTEGER NOT NULL,
      PRIMARY KEY (activityId, "index")
    ) WITHOUT ROWID`,
    `CREATE TABLE segmentResults (
      activityId TEXT NOT NULL REFERENCES activities (id) ON DELETE CASCADE,
      "order" INTEGER NOT NULL,
      kind TEXT NOT NULL,
      sec INTEGER NOT NULL,
      distanceM REAL NOT NULL,
      avgPaceSec INTEGER NOT NULL,
      targetPaceSec INTEGER,
      inRangePct REAL NOT NULL,
      PRIMARY KEY (activityId, "order")
    ) WITHOUT ROWID`,
    `CREATE TABLE runCheckpoints (
      activityId TEXT PRIMARY KEY NOT NULL REFERENCES activities (id) ON DELETE CASCADE,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE aiSummaries (
      activityId TEXT PRIMARY KEY NOT NULL REFERENCES activities (id) ON DELETE CASCADE,
      status TEXT NOT NULL,
      text TEXT NOT NULL,
      failureReason TEXT,
      createdAtMs INTEGER NOT NULL
    )`,
    'CREATE INDEX aiSummariesByStatus ON aiSummaries (status)',
    `CREATE TABLE entitlement (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      premium INTEGER NOT NULL,
      expiresAt INTEGER,
      checkedAt INTEGER NOT NULL
    )`,
  ],
];
