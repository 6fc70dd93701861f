CREATE TABLE listings (
  id INTEGER PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users,
  client_id TEXT,
  type TEXT NOT NULL CHECK (type IN ('item', 'skill')),
  category TEXT NOT NULL,
  title TEXT NOT NULL,
  thumb_url TEXT,
  -- The centre of a 0.01 degree cell, and the first 32 bits of its geohash.
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  cell INTEGER NOT NULL,
  pin_lat REAL NOT NULL,
  pin_lng REAL NOT NULL,
  trading_status TEXT NOT NULL DEFAULT 'active'
    CHECK (trading_status IN ('active', 'paused', 'pending', 'traded', 'deleted')),
  -- The moderation flag is separate from trading_status, so that neither can overwrite the other.
  hidden_at INTEGER,
  hidden_by TEXT CHECK (hidden_by IN ('reports', 'moderator')),
  status TEXT NOT NULL GENERATED ALWAYS AS (
    iif(hidden_at IS NULL OR trading_status = 'deleted', trading_status, 'hidden')
  ) STORED,
  condition TEXT NOT NULL,
  area_label TEXT NOT NULL,
  ai_drafted INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  looking_for TEXT,
  description TEXT NOT NULL
) STRICT;
CREATE INDEX listings_by_owner ON listings (owner_id);
CREATE UNIQUE INDEX listings_by_client_id ON listings (owner_id, client_id) WHERE client_id IS NOT NULL;

CREATE TABLE listing_photos (
  listing_id INTEGER NOT NULL REFERENCES listings,
  photo_index INTEGER NOT NULL,
  url TEXT NOT NULL REFERENCES media,
  PRIMARY KEY (listing_id, photo_index)
) STRICT, WITHOUT ROWID;
CREATE INDEX listing_photos_by_url ON listing_photos (url);

CREATE TABLE badges (
  user_id TEXT NOT NULL REFERENCES users,
  code TEXT NOT NULL,
  earned_at INTEGER NOT NULL,
  celebrated INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, code)
) STRICT, WITHOUT ROWID;
