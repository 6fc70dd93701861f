CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  reporter_id TEXT NOT NULL REFERENCES users,
  target_type TEXT NOT NULL CHECK (target_type IN ('listing', 'user', 'message')),
  target_id TEXT NOT NULL,
  target_user_id TEXT NOT NULL REFERENCES users,
  reason TEXT NOT NULL,
  detail TEXT,
  snapshot_title TEXT NOT NULL,
  snapshot_text TEXT NOT NULL,
  -- The deadline for erasing the snapshot, from its author's account deletion until the erasure.
  erase_at INTEGER,
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'actioned')),
  created_at INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX open_reports_by_reporter ON reports (target_type, target_id, reporter_id)
  WHERE status = 'open';
CREATE INDEX reports_by_status ON reports (status, target_type, target_id, created_at);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_target_user ON reports (target_user_id);
CREATE INDEX reports_awaiting_erasure ON reports (erase_at) WHERE erase_at IS NOT NULL;

CREATE TABLE report_photos (
  report_id TEXT NOT NULL REFERENCES reports,
  photo_index INTEGER NOT NULL,
  url TEXT NOT NULL REFERENCES media ON DELETE CASCADE,
  PRIMARY KEY (report_id, photo_index)
) STRICT, WITHOUT ROWID;
CREATE INDEX report_photos_by_url ON report_photos (url);
