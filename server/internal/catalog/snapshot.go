package catalog

import (
	"encoding/json"
	"slices"
	"strings"

	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/learning"
)

// Snapshot is one revision of the catalog. It is never modified.
type Snapshot struct {
	revision int64
	// Index lists the entries that are not retired, in display order.
	Index         api.CatalogIndex
	IndexDocument Document
	BadgeRules    []learning.Badge

	// The maps include retired entries.
	Subjects    map[string]api.Subject
	Skills      map[string]api.Skill
	BadgesByKey map[string]api.Badge
	Activities  map[string]api.ActivitySummary
	AnswerKeys  map[string]AnswerKey
}

// AnswerKey is what scoring needs of an item.
type AnswerKey struct {
	Answer []string
	// ContentKeys identifies the activities that hold the item; see GetContentKey.
	ContentKeys []string
}

// GetContentKey returns the id that the translations of activity share: the skill id of an
// exercise, the story id of a story, or else the activity's own id.
func GetContentKey(activity api.ActivitySummary) string {
	if activity.Type == api.ActivityTypeExercise {
		return *activity.SkillID
	}
	return api.ValueOr(activity.StoryID, activity.ID)
}

// ListSubjects returns the subjects taught in grade.
func (s *Snapshot) ListSubjects(grade int) []api.Subject {
	return slices.DeleteFunc(slices.Clone(s.Index.Subjects), func(subject api.Subject) bool {
		return grade < subject.MinGrade || grade > subject.MaxGrade
	})
}

// DescribeSkill returns the fields of a skill that reports show.
func (s *Snapshot) DescribeSkill(skillID string) api.SkillReference {
	skill := s.Skills[skillID]
	return api.SkillReference{ID: skillID, SubjectID: skill.SubjectID, Grade: skill.Grade, Titles: skill.Titles}
}

func loadSnapshot(tx *gorm.DB, revision int64) (*Snapshot, error) {
	snapshot := &Snapshot{revision: revision, Index: api.CatalogIndex{FormatVersion: FormatVersion}}
	var err error
	if snapshot.Index.Subjects, snapshot.Subjects, err = loadEntries[api.Subject](tx, "subjects"); err != nil {
		return nil, err
	}
	if snapshot.Index.Skills, snapshot.Skills, err = loadEntries[api.Skill](tx, "skills"); err != nil {
		return nil, err
	}
	if snapshot.Index.Activities, snapshot.Activities, err = loadEntries[api.ActivitySummary](tx, "activities"); err != nil {
		return nil, err
	}
	if err = snapshot.loadBadges(tx); err != nil {
		return nil, err
	}
	if err = snapshot.loadAnswerKeys(tx); err != nil {
		return nil, err
	}
	snapshot.IndexDocument, err = EncodeDocument(snapshot.Index)
	return snapshot, err
}

func loadEntries[T any](tx *gorm.DB, table string) (current []T, entriesByID map[string]T, err error) {
	var rows []entryRow[T]
	if err := tx.Table(table).Order("position").Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	current, entriesByID = []T{}, make(map[string]T, len(rows))
	for _, row := range rows {
		entriesByID[row.ID] = row.Definition
		if !row.Retired {
			current = append(current, row.Definition)
		}
	}
	return current, entriesByID, nil
}

func (s *Snapshot) loadBadges(tx *gorm.DB) error {
	current, badgesByID, err := loadEntries[api.Badge](tx, "badges")
	s.Index.Badges, s.BadgesByKey = current, map[string]api.Badge{}
	for _, badge := range badgesByID {
		s.BadgesByKey[badge.Key] = badge
	}
	s.BadgeRules = api.MapSlice(current, func(badge api.Badge) learning.Badge {
		return learning.Badge{Key: badge.Key, CriteriaType: string(badge.Criteria.Type), Threshold: badge.Criteria.Threshold}
	})
	return err
}

// loadAnswerKeys streams the items and shares equal slices between them, since the table is large
// and has few distinct answers.
func (s *Snapshot) loadAnswerKeys(tx *gorm.DB) error {
	rows, err := tx.Table("items").Select("id", "activity_id", "answer").Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	s.AnswerKeys = map[string]AnswerKey{}
	sharedAnswers, sharedContentKeys := map[string][]string{}, map[string][]string{}
	for rows.Next() {
		var itemID, activityID, answerJSON string
		if err := rows.Scan(&itemID, &activityID, &answerJSON); err != nil {
			return err
		}
		answer, isShared := sharedAnswers[answerJSON]
		if !isShared {
			if err := json.Unmarshal([]byte(answerJSON), &answer); err != nil {
				return err
			}
			sharedAnswers[answerJSON] = answer
		}
		contentKeys := append(slices.Clip(s.AnswerKeys[itemID].ContentKeys), GetContentKey(s.Activities[activityID]))
		joinedKeys := strings.Join(contentKeys, " ")
		if sharedContentKeys[joinedKeys] == nil {
			sharedContentKeys[joinedKeys] = contentKeys
		}
		s.AnswerKeys[itemID] = AnswerKey{Answer: answer, ContentKeys: sharedContentKeys[joinedKeys]}
	}
	return rows.Err()
}
