-- +goose Up
-- Servers cache the lists of recordings until this number changes.
CREATE TABLE media_revision (revision bigint NOT NULL);
CREATE UNIQUE INDEX ON media_revision ((true));
INSERT INTO media_revision VALUES (1);

-- +goose StatementBegin
CREATE FUNCTION increment_media_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE media_revision SET revision = revision + 1;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER increment_media_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON recordings
    EXECUTE FUNCTION increment_media_revision();
CREATE TRIGGER increment_media_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON recitations
    EXECUTE FUNCTION increment_media_revision();
CREATE TRIGGER increment_media_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON quran_texts
    EXECUTE FUNCTION increment_media_revision();

-- +goose Down
DROP FUNCTION increment_media_revision CASCADE;
DROP TABLE media_revision;
