package privacy

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"fanous/server/internal/api"
	"fanous/server/internal/assignments"
	"fanous/server/internal/auth"
	"fanous/server/internal/children"
	"fanous/server/internal/learning"
	"fanous/server/internal/schools"
)

const exportFormatVersion = 1

// Export writes the caller's api.AccountExport to output as JSON. It holds one child in memory at a
// time, since a school's export can be large.
func (s *Service) Export(ctx context.Context, caller auth.Principal, output io.Writer) error {
	header, err := s.loadExportHeader(ctx, caller)
	if err != nil {
		return err
	}
	records, err := children.FindRecords(s.DB.WithContext(ctx), caller)
	if err != nil {
		return err
	}
	// The outer field hides the embedded one, so the object lacks "children" until it is appended.
	headerJSON, err := json.Marshal(struct {
		api.AccountExport
		Children *struct{} `json:"children,omitempty"`
	}{AccountExport: header})
	if err != nil {
		return err
	}
	if _, err := fmt.Fprintf(output, `%s,"children":[`, headerJSON[:len(headerJSON)-1]); err != nil {
		return err
	}
	separator := ""
	for _, record := range records {
		child, err := s.loadChildExport(ctx, caller, record)
		if err != nil {
			return err
		}
		childJSON, err := json.Marshal(child)
		if err != nil {
			return err
		}
		if _, err := fmt.Fprintf(output, "%s\n%s", separator, childJSON); err != nil {
			return err
		}
		separator = ","
	}
	_, err = io.WriteString(output, "]}\n")
	return err
}

func (s *Service) loadExportHeader(ctx context.Context, caller auth.Principal) (api.AccountExport, error) {
	guardian, err := s.Accounts.LoadGuardian(ctx, caller)
	header := api.AccountExport{
		FormatVersion: exportFormatVersion, ExportedAt: time.Now(), Account: guardian.Describe(),
		ConsentedAt: guardian.ConsentedAt, NoticeVersion: guardian.NoticeVersion, Classes: []api.Class{},
	}
	if err != nil || guardian.SchoolID == nil {
		return header, err
	}
	db := s.DB.WithContext(ctx)
	school, err := schools.LoadSchool(db, caller)
	if err != nil {
		return header, err
	}
	header.School = &school
	err = db.Scopes(caller.ScopeClasses).Order("grade, name").Find(&header.Classes).Error
	return header, err
}

type exportedAttempt struct {
	learning.Attempt
	ActivityID string
	StartedAt  time.Time
	Responses  []api.ItemResponse `gorm:"serializer:json"`
}

func (s *Service) loadChildExport(ctx context.Context, caller auth.Principal, record children.Record) (child api.ChildExport, err error) {
	db := s.DB.WithContext(ctx)
	state, err := s.Progress.LoadState(ctx, record.ID)
	if err != nil {
		return child, err
	}
	child.Child, child.Progress = record.Describe(learning.DateOf(time.Now().UTC())), state.Describe()
	if child.Assignments, err = assignments.FindTargets(db.Where("s.child_id = ?", record.ID), caller); err != nil {
		return child, err
	}
	if err = db.Where("child_id = ?", record.ID).Order("reported_at").Find(&child.ItemReports).Error; err != nil {
		return child, err
	}
	var attempts []exportedAttempt
	err = db.Table("attempts").Where("child_id = ?", record.ID).Order("finished_at, id").Find(&attempts).Error
	child.Attempts = api.MapSlice(attempts, func(attempt exportedAttempt) api.StoredAttempt {
		return api.StoredAttempt{
			ID: attempt.ID, ActivityID: attempt.ActivityID, StartedAt: attempt.StartedAt, FinishedAt: attempt.FinishedAt,
			LocalDate: attempt.LocalDate, DifficultyServed: attempt.DifficultyServed,
			Correct: attempt.Outcomes.CountCorrect(), Total: len(attempt.Outcomes), Responses: attempt.Responses,
		}
	})
	return child, err
}
