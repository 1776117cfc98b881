// Package catalog imports the compiled content and serves it from memory.
package catalog

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"

	"fanous/server/internal/api"
)

// FormatVersion is the CATALOG_FORMAT_VERSION of packages/domain that this server reads.
const FormatVersion = 1

const maxGrade = 12

// An activity id is also a file name and a URL path segment.
var activityIDPattern = regexp.MustCompile(`^[0-9A-Za-z][0-9A-Za-z._-]{0,199}$`)

// Manifest is the catalog.json of a content build.
type Manifest struct {
	FormatVersion int                `json:"formatVersion"`
	Subjects      []api.Subject      `json:"subjects"`
	Skills        []api.Skill        `json:"skills"`
	Badges        []api.Badge        `json:"badges"`
	Activities    []ManifestActivity `json:"activities"`
}

// ManifestActivity is an activity with the items that the server scores.
type ManifestActivity struct {
	api.ActivitySummary
	Items []Item `json:"items"`
}

// Item is a row of the items table.
type Item struct {
	ID          string       `json:"id"`
	ActivityID  string       `json:"-"`
	Kind        api.ItemKind `json:"kind"`
	Answer      []string     `json:"answer" gorm:"serializer:json"`
	PromptText  string       `json:"promptText"`
	OptionTexts []string     `json:"optionTexts" gorm:"serializer:json"`
}

// ParseManifest decodes catalog.json and checks its ids and references.
func ParseManifest(content []byte) (*Manifest, error) {
	if bytes.Contains(content, []byte(`\u0000`)) {
		return nil, errors.New("a string contains a NUL character")
	}
	var manifest Manifest
	if err := json.Unmarshal(content, &manifest); err != nil {
		return nil, err
	}
	if manifest.FormatVersion != FormatVersion {
		return nil, fmt.Errorf("formatVersion is %d, expected %d", manifest.FormatVersion, FormatVersion)
	}
	if len(manifest.Subjects) == 0 {
		return nil, errors.New("subjects is empty")
	}

	subjectIDs, subjectErr := collectIDs("subject", manifest.Subjects, func(subject api.Subject) string { return subject.ID })
	skillIDs, skillErr := collectIDs("skill", manifest.Skills, func(skill api.Skill) string { return skill.ID })
	_, badgeErr := collectIDs("badge", manifest.Badges, func(badge api.Badge) string { return badge.ID })
	_, activityErr := collectIDs("activity", manifest.Activities, func(activity ManifestActivity) string { return activity.ID })
	problems := []error{subjectErr, skillErr, badgeErr, activityErr}
	for index, skill := range manifest.Skills {
		problems = append(problems, validateSkill(skill, subjectIDs, skillIDs))
		manifest.Skills[index].PrerequisiteIds = api.EmptyIfNil(skill.PrerequisiteIds)
	}
	for _, badge := range manifest.Badges {
		if !badge.Criteria.Type.Valid() || badge.Criteria.Threshold < 1 {
			problems = append(problems, fmt.Errorf("badge %q has invalid criteria", badge.ID))
		}
	}
	answersByItemID := map[string][]string{}
	for _, activity := range manifest.Activities {
		problems = append(problems, validateActivity(activity, skillIDs), validateItems(activity, answersByItemID))
	}
	if err := errors.Join(problems...); err != nil {
		return nil, err
	}
	return &manifest, nil
}

func collectIDs[T any](kind string, entries []T, getID func(T) string) (map[string]bool, error) {
	ids := map[string]bool{}
	var err error
	for _, entry := range entries {
		id := getID(entry)
		if id == "" || ids[id] {
			err = fmt.Errorf("%s id %q is empty or repeated", kind, id)
		}
		ids[id] = true
	}
	return ids, err
}

func validateSkill(skill api.Skill, subjectIDs, skillIDs map[string]bool) error {
	if !subjectIDs[skill.SubjectID] {
		return fmt.Errorf("skill %q names the unknown subject %q", skill.ID, skill.SubjectID)
	}
	if skill.Grade < 0 || skill.Grade > maxGrade {
		return fmt.Errorf("skill %q has grade %d, expected 0 to %d", skill.ID, skill.Grade, maxGrade)
	}
	for _, prerequisiteID := range skill.PrerequisiteIds {
		if !skillIDs[prerequisiteID] {
			return fmt.Errorf("skill %q names the unknown prerequisite %q", skill.ID, prerequisiteID)
		}
	}
	return nil
}

func validateActivity(activity ManifestActivity, skillIDs map[string]bool) error {
	switch {
	case !activityIDPattern.MatchString(activity.ID):
		return fmt.Errorf("activity id %q does not match %s", activity.ID, activityIDPattern)
	case !activity.Type.Valid():
		return fmt.Errorf("activity %q has the unknown type %q", activity.ID, activity.Type)
	case activity.Type == api.ActivityTypeExercise && !skillIDs[api.ValueOr(activity.SkillID, "")]:
		return fmt.Errorf("exercise %q has a missing or unknown skillId", activity.ID)
	case activity.Type == api.ActivityTypeExercise && !api.ValueOr(activity.Language, "").Valid():
		return fmt.Errorf("exercise %q has a missing or unknown language", activity.ID)
	}
	return nil
}

func validateItems(activity ManifestActivity, answersByItemID map[string][]string) error {
	if _, err := collectIDs("item", activity.Items, func(item Item) string { return item.ID }); err != nil {
		return fmt.Errorf("activity %q: %w", activity.ID, err)
	}
	for _, item := range activity.Items {
		if !item.Kind.Valid() || len(item.Answer) == 0 {
			return fmt.Errorf("item %q has an unknown kind or no answer", item.ID)
		}
		if answer, isKnown := answersByItemID[item.ID]; isKnown && !slices.Equal(answer, item.Answer) {
			return fmt.Errorf("item %q has different answers in two activities", item.ID)
		}
		answersByItemID[item.ID] = item.Answer
	}
	return nil
}
