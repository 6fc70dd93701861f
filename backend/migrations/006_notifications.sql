-- A row is deleted when its user has seen the target.
CREATE TABLE notifications (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  actor_id TEXT REFERENCES users,
  kind TEXT NOT NULL CHECK (kind IN ('match', 'trade', 'message', 'moderation')),
  target_id TEXT NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  delivered_at INTEGER,
  digested_at INTEGER
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id, kind, target_id);
CREATE INDEX notifications_by_actor ON notifications (actor_id);
CREATE INDEX notifications_awaiting_digest ON notifications (created_at) WHERE digested_at IS NULL;

-- Excludes the notifications of matches that have ended.
CREATE VIEW current_notifications AS
SELECT
  notifications.*,
  notifications.rowid AS seq,
  CASE kind
    WHEN 'match' THEN users.notify_matches
    WHEN 'trade' THEN users.notify_trades
    WHEN 'message' THEN users.notify_messages
    ELSE 1
  END AS enabled
FROM notifications
JOIN users ON users.id = notifications.user_id
WHERE kind <> 'match' OR EXISTS (
  SELECT 1 FROM matches WHERE matches.user_id = notifications.user_id AND counterpart_id = target_id
);
