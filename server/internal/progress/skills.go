package progress

import (
	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/database"
	"fanous/server/internal/learning"
)

// storedSkill is a learning.SkillState in child_progress_details.skills. An array avoids repeating
// field names for each skill. The order of its elements is part of the stored format.
type storedSkill [6]int

func encodeSkills(skills map[string]learning.SkillState) map[string]storedSkill {
	stored := make(map[string]storedSkill, len(skills))
	for skillID, skill := range skills {
		stored[skillID] = storedSkill{
			int(skill.Mastery), int(skill.PeakMastery), skill.Attempts,
			skill.CurrentDifficulty, int(skill.LastPracticedDate), skill.ReviewCount,
		}
	}
	return stored
}

func decodeSkills(content []byte) (map[string]learning.SkillState, error) {
	var stored map[string]storedSkill
	if err := json.Unmarshal(content, &stored); err != nil {
		return nil, err
	}
	skills := make(map[string]learning.SkillState, len(stored))
	for skillID, fields := range stored {
		skills[skillID] = learning.SkillState{
			Mastery: learning.Mastery(fields[0]), PeakMastery: learning.Mastery(fields[1]), Attempts: fields[2],
			CurrentDifficulty: fields[3], LastPracticedDate: learning.Date(fields[4]), ReviewCount: fields[5],
		}
	}
	return skills, nil
}

// LoadSkills returns, by child id and then skill id, the attempted skills of children whom the caller
// has already authorized.
func LoadSkills(db *gorm.DB, childIDs []uuid.UUID) (map[uuid.UUID]map[string]learning.SkillState, error) {
	var rows []struct {
		ChildID uuid.UUID
		Skills  []byte
	}
	err := db.Table("child_progress_details").Select("child_id, skills").
		Where("child_id = ANY(?)", database.UUIDArray(childIDs)).Find(&rows).Error
	if err != nil {
		return nil, err
	}
	skillsByChild := make(map[uuid.UUID]map[string]learning.SkillState, len(rows))
	for _, row := range rows {
		if skillsByChild[row.ChildID], err = decodeSkills(row.Skills); err != nil {
			return nil, err
		}
	}
	return skillsByChild, nil
}
