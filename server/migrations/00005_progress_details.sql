-- +goose Up
-- The part of a child's progress that is always read and written whole. One row takes fewer page reads
-- than a row per skill, and keeps child_progress narrow for the dashboards.
-- child_progress.version guards both rows.
CREATE TABLE child_progress_details (
    child_id uuid PRIMARY KEY REFERENCES children ON DELETE CASCADE,
    -- Skill id to [mastery, peak mastery, attempts, current difficulty, last practiced date, review
    -- count]. Mastery is in 1/10,000, and the date is in days since 1970-01-01.
    skills json NOT NULL DEFAULT '{}',
    -- Badge key to the RFC 3339 time at which it was earned.
    badges json NOT NULL DEFAULT '{}',
    -- learning.History as JSON.
    history json NOT NULL DEFAULT '{}',
    -- 16 bytes per id, in order of arrival.
    recent_attempt_ids bytea NOT NULL DEFAULT ''
) WITH (fillfactor = 70, toast_tuple_target = 8160);

INSERT INTO child_progress_details (child_id, skills, badges, history, recent_attempt_ids)
SELECT child_id,
    (SELECT coalesce(json_object_agg(skill_id, ARRAY[mastery, peak_mastery, attempts, current_difficulty,
            last_practiced_date - DATE '1970-01-01', review_count]), '{}')
        FROM skill_masteries m WHERE m.child_id = p.child_id),
    (SELECT coalesce(json_object_agg(badge_key,
            to_char(earned_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')), '{}')
        FROM earned_badges b WHERE b.child_id = p.child_id),
    history, recent_attempt_ids
FROM child_progress p;

DROP TABLE skill_masteries, earned_badges;
ALTER TABLE child_progress DROP history, DROP recent_attempt_ids, RESET (toast_tuple_target),
    SET (fillfactor = 90);

-- +goose Down
ALTER TABLE child_progress ADD history json NOT NULL DEFAULT '{}',
    ADD recent_attempt_ids bytea NOT NULL DEFAULT '', SET (fillfactor = 70, toast_tuple_target = 8160);
UPDATE child_progress p SET history = d.history, recent_attempt_ids = d.recent_attempt_ids
FROM child_progress_details d WHERE d.child_id = p.child_id;

CREATE TABLE skill_masteries (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    skill_id text NOT NULL REFERENCES skills,
    mastery smallint NOT NULL CHECK (mastery BETWEEN 0 AND 10000),
    peak_mastery smallint NOT NULL CHECK (peak_mastery BETWEEN mastery AND 10000),
    attempts integer NOT NULL CHECK (attempts > 0),
    current_difficulty smallint NOT NULL CHECK (current_difficulty BETWEEN 1 AND 5),
    last_practiced_date date NOT NULL,
    review_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (child_id, skill_id)
) WITH (fillfactor = 90);
INSERT INTO skill_masteries
SELECT child_id, key, (value ->> 0)::int, (value ->> 1)::int, (value ->> 2)::int, (value ->> 3)::int,
    DATE '1970-01-01' + (value ->> 4)::int, (value ->> 5)::int
FROM child_progress_details, json_each(skills);

CREATE TABLE earned_badges (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    badge_key text NOT NULL,
    earned_at timestamptz NOT NULL,
    PRIMARY KEY (child_id, badge_key)
);
INSERT INTO earned_badges
SELECT child_id, key, value::timestamptz FROM child_progress_details, json_each_text(badges);

DROP TABLE child_progress_details;
