CREATE TABLE media_objects (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  storage_path text NOT NULL,
  size_bytes integer NOT NULL,
  etag text NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, key)
);

-- Paths in the media store that no object refers to: unfinished uploads and deleted content.
CREATE TABLE media_removals (
  storage_path text PRIMARY KEY,
  due_at timestamptz NOT NULL
);
