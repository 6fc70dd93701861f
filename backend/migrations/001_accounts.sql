-- Every *_at column holds milliseconds since the Unix epoch.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT UNIQUE,
  display_name TEXT,
  avatar_url TEXT REFERENCES media (url),
  area_label TEXT,
  lat REAL,
  lng REAL,
  radius_km INTEGER NOT NULL DEFAULT 10,
  theme TEXT NOT NULL DEFAULT 'system',
  is_moderator INTEGER NOT NULL DEFAULT 0,
  status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleting')),
  completed_trades INTEGER NOT NULL DEFAULT 0,
  -- NULL until the user has answered.
  show_saves INTEGER,
  notify_matches INTEGER NOT NULL DEFAULT 1,
  notify_trades INTEGER NOT NULL DEFAULT 1,
  notify_messages INTEGER NOT NULL DEFAULT 1,
  notify_email INTEGER NOT NULL DEFAULT 1,
  push_token TEXT,
  accepted_rules_at INTEGER,
  created_at INTEGER NOT NULL,
  deleted_at INTEGER,
  purged_at INTEGER
) STRICT, WITHOUT ROWID;
CREATE INDEX users_by_avatar ON users (avatar_url) WHERE avatar_url IS NOT NULL;
CREATE INDEX users_awaiting_purge ON users (deleted_at) WHERE status = 'deleting' AND purged_at IS NULL;

CREATE TABLE blocks (
  blocker_id TEXT NOT NULL REFERENCES users,
  blocked_id TEXT NOT NULL REFERENCES users,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX blocks_by_blocked_user ON blocks (blocked_id);

CREATE TABLE media (
  url TEXT PRIMARY KEY,
  thumb_url TEXT NOT NULL,
  owner_id TEXT NOT NULL REFERENCES users,
  created_at INTEGER NOT NULL,
  -- The time after which the cleanup job deletes the upload unless something references it.
  -- NULL after the job has found a reference, until a reference is removed.
  cleanup_at INTEGER
) STRICT, WITHOUT ROWID;
CREATE INDEX media_by_owner ON media (owner_id);
CREATE INDEX media_by_cleanup_time ON media (cleanup_at) WHERE cleanup_at IS NOT NULL;

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  last_used_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_last_use ON sessions (last_used_at);

CREATE TABLE email_codes (
  email_hash TEXT PRIMARY KEY,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- Stored, so that a restart does not reset the limits on guessing codes.
CREATE TABLE email_code_events (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('request', 'failure')),
  email_hash TEXT NOT NULL,
  ip_hash TEXT NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX email_code_events_by_email ON email_code_events (email_hash, kind, ip_hash);
CREATE INDEX email_code_events_by_ip ON email_code_events (ip_hash, kind);

CREATE TABLE suspended_emails (email_hash TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE passkeys (
  id TEXT PRIMARY KEY,
  credential_id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users,
  name TEXT NOT NULL,
  public_key BLOB NOT NULL,
  counter INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX passkeys_by_user ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  id TEXT PRIMARY KEY,
  challenge TEXT NOT NULL,
  -- NULL for a sign-in challenge.
  user_id TEXT REFERENCES users,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- The key lives in the database, so that a backup is complete by itself.
CREATE TABLE secrets (name TEXT PRIMARY KEY, value BLOB NOT NULL) STRICT;
INSERT INTO secrets VALUES ('hmac_key', randomblob(32));

-- Holds one row from the purge of an account until the VACUUM that follows it.
CREATE TABLE pending_vacuum (id INTEGER PRIMARY KEY CHECK (id = 1), due_at INTEGER NOT NULL) STRICT;
