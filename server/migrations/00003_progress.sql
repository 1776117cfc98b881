-- +goose Up
-- The record. child_progress and skill_masteries equal a replay of it.
-- activity_id has no foreign key: activities are never deleted, and the key's share lock would
-- make every child who plays the same activity contend for one row.
CREATE TABLE attempts (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    id uuid NOT NULL,
    started_at timestamptz NOT NULL,
    finished_at timestamptz NOT NULL CHECK (finished_at >= started_at),
    received_at timestamptz NOT NULL DEFAULT now(),
    local_date date NOT NULL,
    difficulty_served smallint NOT NULL CHECK (difficulty_served BETWEEN 1 AND 5),
    activity_id text NOT NULL,
    -- One character per response: 1 is correct, 0 is incorrect.
    outcomes text NOT NULL,
    responses json NOT NULL,
    PRIMARY KEY (child_id, id)
);
CREATE INDEX ON attempts (child_id, finished_at);

CREATE TABLE child_progress (
    child_id uuid PRIMARY KEY REFERENCES children ON DELETE CASCADE,
    -- Incremented by each write, which applies only to the version that it read.
    version bigint NOT NULL DEFAULT 0,
    points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
    current_streak integer NOT NULL DEFAULT 0,
    longest_streak integer NOT NULL DEFAULT 0,
    last_active_date date,
    last_finished_at timestamptz,
    last_attempt_id uuid,
    -- Totals over skill_masteries, so that a class report reads one row per student.
    weighted_mastery_sum integer NOT NULL DEFAULT 0,
    mastery_weight integer NOT NULL DEFAULT 0,
    attempted_skill_count integer NOT NULL DEFAULT 0,
    mastered_skill_count integer NOT NULL DEFAULT 0,
    support_skill_count integer NOT NULL DEFAULT 0,
    is_struggling boolean NOT NULL DEFAULT false,
    -- learning.History as JSON.
    history json NOT NULL DEFAULT '{}',
    -- 16 bytes per id, in order of arrival.
    recent_attempt_ids bytea NOT NULL DEFAULT ''
) WITH (fillfactor = 70, toast_tuple_target = 8160);

-- Mastery is in 1/10,000.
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

CREATE TABLE earned_badges (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    badge_key text NOT NULL,
    earned_at timestamptz NOT NULL,
    PRIMARY KEY (child_id, badge_key)
);

CREATE TABLE item_reports (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    item_id text NOT NULL,
    reason text NOT NULL CHECK (reason IN ('wrong_answer', 'unclear', 'picture_or_sound')),
    reported_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (child_id, item_id, reason)
);

CREATE TABLE assignments (
    id uuid PRIMARY KEY,
    guardian_id uuid REFERENCES guardians ON DELETE CASCADE,
    class_id uuid REFERENCES classes ON DELETE CASCADE,
    skill_id text NOT NULL REFERENCES skills,
    due_date date,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(guardian_id, class_id) = 1)
);
CREATE INDEX ON assignments (guardian_id) WHERE guardian_id IS NOT NULL;
CREATE INDEX ON assignments (class_id, created_at) WHERE class_id IS NOT NULL;

CREATE TABLE assignment_targets (
    assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'completed', 'closed')),
    lesson_count integer NOT NULL DEFAULT 0,
    completed_at timestamptz CHECK ((completed_at IS NOT NULL) = (status = 'completed')),
    PRIMARY KEY (assignment_id, child_id)
);
CREATE INDEX ON assignment_targets (child_id, status);

-- An assignment closes 14 days after its due date without any write.
CREATE VIEW assignment_states AS
SELECT t.assignment_id, t.child_id, t.lesson_count, t.completed_at, t.status AS stored_status,
    a.skill_id, a.due_date, a.created_at,
    CASE WHEN t.status = 'open' AND a.due_date + 14 < (now() AT TIME ZONE 'UTC')::date
        THEN 'closed' ELSE t.status END AS status
FROM assignment_targets t JOIN assignments a ON a.id = t.assignment_id;

-- +goose Down
DROP VIEW assignment_states;
DROP TABLE assignment_targets, assignments, item_reports, earned_badges, skill_masteries,
    child_progress, attempts;
