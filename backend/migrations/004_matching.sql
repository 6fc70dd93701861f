CREATE TABLE saves (
  user_id TEXT NOT NULL REFERENCES users,
  owner_id TEXT NOT NULL REFERENCES users,
  listing_id INTEGER NOT NULL REFERENCES listings,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, owner_id, listing_id),
  CHECK (user_id <> owner_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX saves_by_time ON saves (user_id, created_at);
CREATE INDEX saves_by_owner ON saves (owner_id, user_id);

-- A match has two rows, one from each user's side.
CREATE TABLE matches (
  user_id TEXT NOT NULL REFERENCES users,
  counterpart_id TEXT NOT NULL REFERENCES users,
  -- The sorted ids of both sides' listings, by which a recomputation detects a change.
  listing_ids TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, counterpart_id)
) STRICT, WITHOUT ROWID;

-- Outlives saves and matches, so that toggling a save announces nothing twice.
CREATE TABLE announced_saves (
  user_id TEXT NOT NULL REFERENCES users,
  listing_id INTEGER NOT NULL REFERENCES listings,
  PRIMARY KEY (user_id, listing_id)
) STRICT, WITHOUT ROWID;
