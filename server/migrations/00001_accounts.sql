-- +goose Up
CREATE DOMAIN language AS text CHECK (VALUE IN ('ar', 'fr', 'en'));
CREATE DOMAIN grade AS smallint CHECK (VALUE BETWEEN 0 AND 12);

CREATE TABLE schools (
    id uuid PRIMARY KEY,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    city text NOT NULL CHECK (char_length(city) BETWEEN 1 AND 60),
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz
);

CREATE TABLE guardians (
    id uuid PRIMARY KEY,
    role text NOT NULL CHECK (role IN ('parent', 'school_admin')),
    email text NOT NULL,
    password_hash text NOT NULL,
    locale language NOT NULL,
    school_id uuid REFERENCES schools ON DELETE SET NULL,
    token_version integer NOT NULL DEFAULT 1,
    consented_at timestamptz NOT NULL,
    notice_version text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    CHECK (role = 'school_admin' OR school_id IS NULL)
);
CREATE UNIQUE INDEX guardians_email_key ON guardians (email) WHERE deleted_at IS NULL;
CREATE INDEX ON guardians (school_id) WHERE school_id IS NOT NULL;

CREATE TABLE invitations (
    school_id uuid PRIMARY KEY REFERENCES schools ON DELETE CASCADE,
    code_hmac bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

CREATE TABLE classes (
    id uuid PRIMARY KEY,
    school_id uuid NOT NULL REFERENCES schools ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    grade grade NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (school_id, id)
);

CREATE TABLE children (
    id uuid PRIMARY KEY,
    guardian_id uuid REFERENCES guardians ON DELETE CASCADE,
    school_id uuid REFERENCES schools ON DELETE CASCADE,
    class_id uuid,
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 30),
    grade grade NOT NULL,
    content_language language NOT NULL,
    quran_enabled boolean NOT NULL DEFAULT false,
    code_hash text NOT NULL,
    -- HMAC of the code's first five characters: the lookup key, since bcrypt hashes are salted.
    code_prefix_hmac bytea UNIQUE,
    -- Number of prefix collisions before the current code, so that a retry derives it again.
    code_counter smallint NOT NULL DEFAULT 0,
    code_updated_at timestamptz NOT NULL DEFAULT now(),
    token_version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    FOREIGN KEY (school_id, class_id) REFERENCES classes (school_id, id),
    CHECK (num_nonnulls(guardian_id, school_id) = 1),
    CHECK ((class_id IS NOT NULL) = (school_id IS NOT NULL AND deleted_at IS NULL)),
    CHECK ((code_prefix_hmac IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX ON children (guardian_id) WHERE guardian_id IS NOT NULL;
CREATE INDEX ON children (school_id, class_id) WHERE school_id IS NOT NULL;

-- One row per guardian: a new request replaces the row, which invalidates the earlier link.
CREATE TABLE password_resets (
    id uuid PRIMARY KEY,
    guardian_id uuid NOT NULL UNIQUE REFERENCES guardians ON DELETE CASCADE,
    requested_at timestamptz NOT NULL DEFAULT now(),
    token_hash bytea UNIQUE,
    expires_at timestamptz,
    -- Set while a worker is sending the mail, so that a duplicate task sends nothing.
    leased_until timestamptz,
    sent_at timestamptz
);

CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    guardian_id uuid REFERENCES guardians ON DELETE SET NULL,
    scope text NOT NULL CHECK (scope IN ('child', 'account')),
    target_id uuid NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done')),
    requested_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (target_id, scope)
);
CREATE INDEX ON deletion_requests (requested_at) WHERE status = 'pending';
CREATE INDEX ON deletion_requests (guardian_id) WHERE guardian_id IS NOT NULL;

-- The key is an HMAC, so the table holds no address.
CREATE TABLE rate_limits (
    key bytea PRIMARY KEY,
    count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limits, deletion_requests, password_resets, children, classes, invitations,
    guardians, schools;
DROP DOMAIN grade, language;
