CREATE INDEX active_listings_by_cell ON listings (cell, id DESC, category, type) WHERE status = 'active';

-- Holds active listings. The rowid is (cell << 31) | id, so a geohash range is a rowid range.
-- The server tokenizes; the ascii tokenizer only splits at the spaces between tokens.
CREATE VIRTUAL TABLE listing_search USING fts5 (
  tokens, tokenize = 'ascii', detail = none, columnsize = 0, prefix = '2 3 4'
);
INSERT INTO listing_search (listing_search, rank) VALUES ('secure-delete', 1);
