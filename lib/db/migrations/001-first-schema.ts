export default `
-- What the list and the map need. It is kept narrow, because all of it is read at start-up.
CREATE TABLE caches (
  code TEXT PRIMARY KEY,
  source TEXT NOT NULL CHECK (source IN ('portal', 'manual')),
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'available',
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  is_description_cut INTEGER NOT NULL DEFAULT 0,
  downloaded_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE cache_details (
  code TEXT PRIMARY KEY REFERENCES caches ON DELETE CASCADE,
  size TEXT,
  difficulty REAL,
  terrain REAL,
  owner_name TEXT,
  url TEXT,
  last_found_at TEXT,
  recommendations INTEGER,
  requires_password INTEGER NOT NULL DEFAULT 0,
  attributes_json TEXT NOT NULL DEFAULT '[]',
  waypoints_json TEXT NOT NULL DEFAULT '[]',
  hint TEXT,
  short_description TEXT,
  attribution_html TEXT NOT NULL DEFAULT '',
  -- Safe HTML for a portal cache, plain text for a manual one.
  description TEXT NOT NULL
);

CREATE TABLE portal_logs (
  code TEXT NOT NULL REFERENCES caches ON DELETE CASCADE,
  position INTEGER NOT NULL,
  id TEXT NOT NULL,
  type TEXT NOT NULL,
  author_name TEXT NOT NULL,
  date TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (code, position)
);

-- What belongs to a portal account. A signed-out download leaves it alone.
CREATE TABLE portal_marks (
  code TEXT PRIMARY KEY REFERENCES caches ON DELETE CASCADE,
  is_found INTEGER NOT NULL,
  is_watched INTEGER NOT NULL DEFAULT 0,
  solved_lat REAL,
  solved_lon REAL,
  -- When this phone sent a find that the portal accepted.
  find_sent_at INTEGER,
  notes TEXT
);

-- What belongs to this phone. No download writes here.
CREATE TABLE own_marks (
  code TEXT PRIMARY KEY REFERENCES caches ON DELETE CASCADE,
  is_found INTEGER NOT NULL DEFAULT 0,
  private_note TEXT NOT NULL DEFAULT ''
);

CREATE TABLE image_files (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  url TEXT NOT NULL UNIQUE,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'downloaded', 'failed')),
  problem TEXT,
  -- The user asked for it, so it is fetched even when images are on demand.
  is_wanted INTEGER NOT NULL DEFAULT 0,
  file_name TEXT,
  bytes INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX image_files_by_state ON image_files (state, bytes);

CREATE TABLE cache_images (
  id INTEGER PRIMARY KEY,
  code TEXT NOT NULL REFERENCES caches ON DELETE CASCADE,
  url TEXT NOT NULL REFERENCES image_files (url),
  caption TEXT NOT NULL,
  is_spoiler INTEGER NOT NULL,
  place TEXT NOT NULL,
  log_id TEXT,
  -- The listing has dropped it, and it stays until the listing's new images have arrived.
  is_replaced INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX cache_images_by_cache ON cache_images (code);
CREATE INDEX cache_images_by_url ON cache_images (url);
CREATE INDEX cache_images_replaced ON cache_images (code) WHERE is_replaced;

-- A log outlives its cache, so it has no foreign key.
CREATE TABLE own_logs (
  id TEXT PRIMARY KEY NOT NULL DEFAULT (lower(hex(randomblob(16)))),
  cache_code TEXT NOT NULL,
  cache_name TEXT NOT NULL,
  cache_type TEXT NOT NULL,
  requires_password INTEGER NOT NULL,
  account_id TEXT,
  account_name TEXT,
  type TEXT NOT NULL,
  date TEXT NOT NULL,
  text TEXT NOT NULL,
  rating INTEGER,
  recommend INTEGER NOT NULL,
  password TEXT,
  state TEXT NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'sending', 'sent', 'error')),
  -- It was sent and no answer came, so the portal may have it.
  is_unconfirmed INTEGER NOT NULL DEFAULT 0,
  recommendation_refused INTEGER NOT NULL DEFAULT 0,
  error_message TEXT,
  portal_log_id TEXT,
  -- The portal's warning about an accepted log, for example that it ignored the rating.
  portal_warning TEXT,
  created_at INTEGER NOT NULL
);

-- The unsaved content of the new-log editor.
CREATE TABLE log_autosaves (
  code TEXT PRIMARY KEY REFERENCES caches ON DELETE CASCADE,
  entry_json TEXT NOT NULL
);

-- AUTOINCREMENT remembers the highest number even when its row has gone.
CREATE TABLE manual_numbers (number INTEGER PRIMARY KEY AUTOINCREMENT);

CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
