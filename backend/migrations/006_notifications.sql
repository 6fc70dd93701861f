-- Holds the latest notification of each target, until its user has seen the target.
CREATE TABLE notifications (
  id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users,
  kind TEXT NOT NULL CHECK (kind IN ('match', 'trade', 'message', 'moderation')),
  target_id TEXT NOT NULL,
  -- The other user of the match or trade. NULL for moderation.
  counterpart_id TEXT REFERENCES users,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  delivered_at INTEGER,
  -- The time of the target's oldest notification that no digest has covered, or NULL.
  digest_queued_at INTEGER,
  PRIMARY KEY (user_id, kind, target_id)
) STRICT;
CREATE INDEX notifications_by_counterpart ON notifications (counterpart_id);
CREATE INDEX notifications_awaiting_digest ON notifications (digest_queued_at)
  WHERE digest_queued_at IS NOT NULL;

-- Excludes the notifications of matches that have ended. Their rows stay, so that a match that
-- returns before its user has seen it still counts as unseen.
CREATE VIEW current_notifications AS
SELECT
  notifications.*,
  CASE kind
    WHEN 'match' THEN users.notify_matches
    WHEN 'trade' THEN users.notify_trades
    WHEN 'message' THEN users.notify_messages
    ELSE 1
  END AS enabled
FROM notifications
JOIN users ON users.id = notifications.user_id
WHERE kind <> 'match' OR EXISTS (
  SELECT 1 FROM matches
  WHERE matches.user_id = notifications.user_id AND matches.counterpart_id = target_id
);
