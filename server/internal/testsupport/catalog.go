package testsupport

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"testing/fstest"
	"time"

	"github.com/google/uuid"

	"fanous/server/internal/api"
	"fanous/server/internal/catalog"
	"fanous/server/internal/learning"
)

// CorrectAnswer answers every generated item. Each has the options A, B and C.
const CorrectAnswer = "1"

// StoryPageCount is the number of pages of the generated story.
const StoryPageCount = 6

// GetSkillID returns the id of a generated skill.
func GetSkillID(skillIndex int) string {
	return fmt.Sprintf("mathematics-2-generated-skill-%d", skillIndex)
}

// GetItemID returns the id of an item of a generated activity: 16 hex digits, like a real one.
func GetItemID(activityID string, itemIndex int) string {
	hash := sha256.Sum256(fmt.Append(nil, activityID, "/", itemIndex))
	return hex.EncodeToString(hash[:8])
}

// NewManifest generates a catalog: skillCount chained mathematics skills of grade 2, each with
// itemCount items in French and in Arabic, and one activity of every other type.
func NewManifest(skillCount, itemCount int) catalog.Manifest {
	localize := func(text string) api.LocalizedString { return api.LocalizedString{Ar: text, Fr: text, En: text} }
	manifest := catalog.Manifest{FormatVersion: catalog.FormatVersion}
	for id, minGrade := range map[string]int{"mathematics": 0, "philosophy": 10} {
		manifest.Subjects = append(manifest.Subjects, api.Subject{
			ID: id, Key: id, Names: localize(id), ShortNames: localize(id), MinGrade: minGrade, MaxGrade: 12, Pathway: api.SubjectPathwayCurriculum,
		})
	}
	addActivity := func(summary api.ActivitySummary, itemCount int) {
		activity := catalog.ManifestActivity{ActivitySummary: summary}
		for index := range itemCount {
			activity.Items = append(activity.Items, catalog.Item{
				ID: GetItemID(summary.ID, index), Kind: api.ItemKindChoice, Answer: []string{CorrectAnswer},
				PromptText: fmt.Sprintf("Question %d", index), OptionTexts: []string{"A", "B", "C"},
			})
		}
		manifest.Activities = append(manifest.Activities, activity)
	}
	languages := []api.Language{api.LanguageFr, api.LanguageAr}
	for index := range skillCount {
		skill := api.Skill{ID: GetSkillID(index), SubjectID: "mathematics", Grade: 2, Order: index + 1, Titles: localize(fmt.Sprint("Skill ", index))}
		if index > 0 {
			skill.PrerequisiteIds = []string{GetSkillID(index - 1)}
		}
		manifest.Skills = append(manifest.Skills, skill)
		for _, language := range languages {
			addActivity(api.ActivitySummary{ID: skill.ID + "." + string(language), Type: api.ActivityTypeExercise, SkillID: &skill.ID, Language: &language}, itemCount)
		}
	}
	for _, language := range languages {
		addActivity(api.ActivitySummary{ID: "story." + string(language), Type: api.ActivityTypeStory, StoryID: new("story"), Language: &language}, 3)
	}
	for _, activityType := range []api.ActivityType{api.ActivityTypeGame, api.ActivityTypeColoring, api.ActivityTypeCalm, api.ActivityTypeQuran} {
		addActivity(api.ActivitySummary{ID: string(activityType), Type: activityType}, 0)
	}
	for criteriaType, thresholds := range map[api.BadgeCriteriaType][]int{
		api.BadgeCriteriaTypePoints:         {100, 500, 1000, 5000, 10000, 50000},
		api.BadgeCriteriaTypeStreak:         {3, 7, 14, 30, 60, 100},
		api.BadgeCriteriaTypeMasteredSkills: {1, 5, 10, 25, 50, 100},
		api.BadgeCriteriaTypeStoriesRead:    {1, 2, 3, 5, 8, 12},
	} {
		for _, threshold := range thresholds {
			key := fmt.Sprintf("%s_%d", criteriaType, threshold)
			manifest.Badges = append(manifest.Badges, api.Badge{ID: key, Key: key, Names: localize(key), Criteria: api.BadgeCriteria{Type: criteriaType, Threshold: threshold}})
		}
	}
	return manifest
}

// NewBuild returns manifest as a content build, with a file for each activity that has items.
func NewBuild(manifest catalog.Manifest) fstest.MapFS {
	build := fstest.MapFS{}
	for index, activity := range manifest.Activities {
		if len(activity.Items) == 0 {
			continue
		}
		content := EncodeJSON(map[string]any{"id": activity.ID, "items": activity.Items, "pages": make([]struct{}, StoryPageCount)})
		hash := sha256.Sum256(content)
		manifest.Activities[index].ContentHash, manifest.Activities[index].ByteSize = new(hex.EncodeToString(hash[:])), new(len(content))
		build["activities/"+activity.ID+".json"] = &fstest.MapFile{Data: content}
	}
	build["catalog.json"] = &fstest.MapFile{Data: EncodeJSON(manifest)}
	return build
}

// NewAttempt returns a one-minute attempt whose responses have the given outcomes.
func NewAttempt(activityID string, outcomes learning.Outcomes, finishedAt time.Time) api.Attempt {
	attempt := api.Attempt{
		ID: uuid.New(), ActivityID: activityID, StartedAt: finishedAt.Add(-time.Minute), FinishedAt: finishedAt,
		DifficultyServed: 1, Responses: []api.ItemResponse{},
	}
	for index, outcome := range outcomes {
		// An outcome character is also an option index, and "1" is CorrectAnswer.
		attempt.Responses = append(attempt.Responses, api.ItemResponse{ItemID: GetItemID(activityID, index), Answer: []string{string(outcome)}})
	}
	return attempt
}

// NewLesson returns an attempt at the French exercise of a generated skill.
func NewLesson(skillIndex int, outcomes learning.Outcomes, finishedAt time.Time) api.Attempt {
	return NewAttempt(GetSkillID(skillIndex)+".fr", outcomes, finishedAt)
}

// NewBatch returns the body of POST /attempts/batch.
func NewBatch(attempts ...api.Attempt) api.AttemptBatch {
	return api.AttemptBatch{SentAt: time.Now(), Attempts: api.MapSlice(attempts, func(attempt api.Attempt) json.RawMessage { return EncodeJSON(attempt) })}
}

// EncodeJSON panics for a value that has no JSON form.
func EncodeJSON(value any) []byte {
	content, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return content
}

// NewTone returns a WAV file with sampleCount samples of a 400 Hz square wave.
func NewTone(sampleCount int) []byte {
	content := []byte("RIFF\xff\xff\xff\xffWAVEfmt \x10\x00\x00\x00\x01\x00\x01\x00\x40\x1f\x00\x00\x40\x1f\x00\x00\x01\x00\x08\x00data\xff\xff\xff\xff")
	for index := range sampleCount {
		content = append(content, []byte{96, 160}[index/10%2])
	}
	return content
}
