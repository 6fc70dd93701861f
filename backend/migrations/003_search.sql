-- Holds every column of a card. The table is in order of creation, so without this index each card
-- of a neighbourhood would be on a different page.
CREATE INDEX active_listings_by_cell
  ON listings (cell, id, owner_id, type, category, title, thumb_url, lat, lng, pin_lat, pin_lng, status)
  WHERE status = 'active';
-- With these, a search for a rare type or category does not scan past the other listings.
CREATE INDEX active_listings_by_type ON listings (type, cell, id, status) WHERE status = 'active';
CREATE INDEX active_listings_by_category ON listings (category, cell, id, type, status) WHERE status = 'active';
CREATE INDEX suspended_users ON users (id) WHERE status = 'suspended';

-- The rowid is (cell << 31) | id, so a geohash range is a rowid range.
-- The server tokenizes; the ascii tokenizer only splits at the spaces between tokens.
-- For a prefix length without an index, FTS5 reads every match worldwide before it applies the range.
CREATE VIRTUAL TABLE listing_search USING fts5 (
  tokens, tokenize = "ascii tokenchars '_'", detail = none, columnsize = 0,
  prefix = '1 2 3 4 5 6 7 8 9 10 11 12 13 14 15 16'
);
-- Removes a deleted row's tokens from the file at once, instead of at a later merge.
INSERT INTO listing_search (listing_search, rank) VALUES ('secure-delete', 1);
-- A seek to a rowid scans one leaf of each segment, so leaves are a tenth of the default size.
INSERT INTO listing_search (listing_search, rank) VALUES ('pgsz', 400);
-- Merging every two segments of a level, instead of every four, leaves a search fewer to seek in.
INSERT INTO listing_search (listing_search, rank) VALUES ('automerge', 2);
