-- +goose Up
-- Each import increments the revision, which tells running servers to reload the catalog.
CREATE TABLE catalog_revision (revision bigint NOT NULL);
CREATE UNIQUE INDEX ON catalog_revision ((true));
INSERT INTO catalog_revision VALUES (0);

-- An import retires rows and never deletes them, so attempts on an old download stay valid.
-- `definition` is the entry as GET /catalog/index lists it.
CREATE TABLE subjects (
    id text PRIMARY KEY,
    position integer NOT NULL,
    definition jsonb NOT NULL,
    retired boolean NOT NULL
);
CREATE TABLE skills (LIKE subjects INCLUDING ALL);
CREATE TABLE badges (LIKE subjects INCLUDING ALL);
CREATE TABLE activities (LIKE subjects INCLUDING ALL);

CREATE TABLE activity_files (
    activity_id text PRIMARY KEY REFERENCES activities,
    content_hash text NOT NULL,
    gzip_content bytea NOT NULL
);
ALTER TABLE activity_files ALTER gzip_content SET STORAGE EXTERNAL;

CREATE TABLE items (
    id text NOT NULL,
    activity_id text NOT NULL REFERENCES activities,
    kind text NOT NULL CHECK (kind IN ('choice', 'order', 'number', 'tapword')),
    answer jsonb NOT NULL,
    prompt_text text NOT NULL,
    option_texts jsonb NOT NULL,
    PRIMARY KEY (id, activity_id)
);

CREATE TABLE recordings (
    target_id text PRIMARY KEY,
    file_name text NOT NULL,
    byte_size integer NOT NULL CHECK (byte_size > 0)
);

CREATE DOMAIN reading AS text CHECK (VALUE IN ('hafs', 'warsh'));

CREATE TABLE quran_texts (
    reading reading PRIMARY KEY,
    credit text NOT NULL,
    surahs jsonb NOT NULL
);

CREATE TABLE recitations (
    reading reading NOT NULL,
    surah smallint NOT NULL CHECK (surah BETWEEN 1 AND 114),
    reciter text NOT NULL,
    segments jsonb NOT NULL,
    PRIMARY KEY (reading, surah)
);

-- +goose Down
DROP TABLE recitations, quran_texts, recordings, items, activity_files, activities, badges, skills,
    subjects, catalog_revision;
DROP DOMAIN reading;
