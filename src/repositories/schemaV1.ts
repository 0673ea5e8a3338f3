export const SCHEMA_V1 = `
  CREATE TABLE libraries (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    -- The Library entity as JSON.
    data TEXT NOT NULL
  );

  CREATE TABLE fields (
    id TEXT PRIMARY KEY,
    library_id TEXT NOT NULL REFERENCES libraries (id) ON DELETE CASCADE,
    -- The Field entity as JSON.
    data TEXT NOT NULL
  );
  CREATE INDEX fields_by_library ON fields (library_id);

  CREATE TABLE records (
    -- libraries.key * 2^32 + a sequence number, which keeps a library's rows adjacent on disk.
    key INTEGER PRIMARY KEY,
    library_key INTEGER NOT NULL,
    deleted_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    id TEXT NOT NULL UNIQUE,
    -- JSONB objects by field id.
    field_values BLOB NOT NULL,
    match_texts BLOB NOT NULL,
    search_text TEXT NOT NULL
  );
  CREATE INDEX records_by_creation ON records (library_key, deleted_at, created_at);
  CREATE INDEX records_by_deletion ON records (deleted_at) WHERE deleted_at IS NOT NULL;

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    file_name TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL
  );
  CREATE INDEX attachments_by_record ON attachments (record_id);
  CREATE INDEX attachments_by_file ON attachments (file_name);

  CREATE TABLE drafts (
    library_id TEXT NOT NULL REFERENCES libraries (id) ON DELETE CASCADE,
    record_id TEXT UNIQUE REFERENCES records (id) ON DELETE CASCADE,
    -- The RecordDraft entity as JSON.
    data TEXT NOT NULL
  );
  CREATE INDEX drafts_by_library ON drafts (library_id);

  CREATE VIEW draft_files AS
    SELECT photo.value ->> 'fileName' AS file_name FROM drafts, json_each(data, '$.newPhotos') AS photo;

  -- Photo files that lost a reference. They are deleted after the commit, unless another reference remains.
  CREATE TABLE released_files (file_name TEXT NOT NULL);
  CREATE TRIGGER release_attachment_file AFTER DELETE ON attachments BEGIN
    INSERT INTO released_files VALUES (old.file_name);
  END;
  CREATE TRIGGER release_draft_files AFTER DELETE ON drafts BEGIN
    INSERT INTO released_files SELECT value ->> 'fileName' FROM json_each(old.data, '$.newPhotos');
  END;

  CREATE TABLE view_states (
    library_id TEXT PRIMARY KEY REFERENCES libraries (id) ON DELETE CASCADE,
    data TEXT NOT NULL
  );

  CREATE TABLE backup_keys (
    library_id TEXT PRIMARY KEY REFERENCES libraries (id) ON DELETE CASCADE,
    -- The key in base64, as a JSON string.
    data TEXT NOT NULL
  );

  -- The contents of a restored locked library, which stay encrypted until its first unlock.
  CREATE TABLE pending_chunks (
    file_name TEXT PRIMARY KEY,
    library_id TEXT NOT NULL REFERENCES libraries (id) ON DELETE CASCADE,
    -- The StoredChunk entity as JSON.
    data TEXT NOT NULL
  );
  CREATE INDEX pending_chunks_by_library ON pending_chunks (library_id);
  CREATE TRIGGER release_pending_chunk_file AFTER DELETE ON pending_chunks BEGIN
    INSERT INTO released_files VALUES (old.file_name);
  END;

  -- A staging area holds a backup's contents between validation and commit. The tables are not TEMP,
  -- since SQLCipher keeps those in memory. Each data column is the entity as JSON.
  CREATE TABLE staging_areas (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    parent_key INTEGER REFERENCES staging_areas (key) ON DELETE CASCADE
  );

  CREATE TABLE staged_records (
    key INTEGER PRIMARY KEY,
    staging_key INTEGER NOT NULL REFERENCES staging_areas (key) ON DELETE CASCADE,
    library_id TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX staged_records_by_library ON staged_records (staging_key, library_id);

  CREATE TABLE staged_attachments (
    staging_key INTEGER NOT NULL REFERENCES staging_areas (key) ON DELETE CASCADE,
    record_id TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX staged_attachments_by_record ON staged_attachments (staging_key, record_id);
  CREATE TRIGGER release_staged_attachment_file AFTER DELETE ON staged_attachments BEGIN
    INSERT INTO released_files VALUES (old.data ->> 'fileName');
  END;

  CREATE TABLE staged_chunks (
    staging_key INTEGER NOT NULL REFERENCES staging_areas (key) ON DELETE CASCADE,
    library_id TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX staged_chunks_by_library ON staged_chunks (staging_key, library_id);
  CREATE TRIGGER release_staged_chunk_file AFTER DELETE ON staged_chunks
  WHEN NOT EXISTS (SELECT 1 FROM pending_chunks WHERE file_name = old.data ->> 'fileName') BEGIN
    INSERT INTO released_files VALUES (old.data ->> 'fileName');
  END;

  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL)`;
