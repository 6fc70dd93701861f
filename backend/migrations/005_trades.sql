CREATE TABLE trades (
  id TEXT PRIMARY KEY,
  proposer_id TEXT NOT NULL REFERENCES users,
  responder_id TEXT NOT NULL REFERENCES users,
  client_id TEXT,
  state TEXT NOT NULL CHECK (
    state IN ('proposed', 'countered', 'accepted', 'completed', 'declined', 'cancelled', 'expired')
  ),
  current_offer_id TEXT NOT NULL UNIQUE REFERENCES offers DEFERRABLE INITIALLY DEFERRED,
  -- A JSON array of user ids.
  completed_by TEXT NOT NULL DEFAULT '[]',
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  UNIQUE (proposer_id, client_id)
) STRICT;
CREATE INDEX open_trades ON trades (created_at) WHERE state IN ('proposed', 'countered');

CREATE TABLE offers (
  id TEXT PRIMARY KEY,
  trade_id TEXT NOT NULL REFERENCES trades,
  author_id TEXT NOT NULL REFERENCES users,
  previous_offer_id TEXT UNIQUE REFERENCES offers,
  cash_amount INTEGER NOT NULL,
  cash_payer TEXT NOT NULL CHECK (cash_payer IN ('none', 'proposer', 'responder')),
  note TEXT,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX offers_by_trade ON offers (trade_id);
CREATE INDEX offers_by_author ON offers (author_id);

CREATE TABLE offer_listings (
  offer_id TEXT NOT NULL REFERENCES offers,
  listing_id INTEGER NOT NULL REFERENCES listings,
  side TEXT NOT NULL CHECK (side IN ('give', 'get')),
  title TEXT NOT NULL,
  PRIMARY KEY (offer_id, listing_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX offer_listings_by_listing ON offer_listings (listing_id);

CREATE TABLE meetups (
  trade_id TEXT PRIMARY KEY REFERENCES trades,
  place_label TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  approximate INTEGER NOT NULL,
  starts_at INTEGER NOT NULL,
  proposed_by TEXT NOT NULL REFERENCES users,
  agreed INTEGER NOT NULL DEFAULT 0
) STRICT;

-- Each trade has one thread, which shares its id.
CREATE TABLE thread_members (
  thread_id TEXT NOT NULL REFERENCES trades,
  user_id TEXT NOT NULL REFERENCES users,
  counterpart_id TEXT NOT NULL REFERENCES users,
  read_seq INTEGER NOT NULL DEFAULT 0,
  unread_count INTEGER NOT NULL DEFAULT 0,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (thread_id, user_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX thread_members_by_user ON thread_members (user_id, updated_at, thread_id);
CREATE INDEX unread_threads ON thread_members (user_id, unread_count) WHERE unread_count > 0;

CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  thread_id TEXT NOT NULL REFERENCES trades,
  seq INTEGER NOT NULL,
  -- NULL for a notice.
  sender_id TEXT REFERENCES users,
  -- The sender, or the user whose action caused the notice. The row is never unread for that user.
  actor_id TEXT REFERENCES users,
  client_id TEXT,
  text TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (thread_id, seq),
  UNIQUE (sender_id, thread_id, client_id)
) STRICT;
