// Package recordings attaches the operator's uploads to items, story pages and verses.
package recordings

import (
	"context"
	"encoding/json"
	"io"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/catalog"
	"fanous/server/internal/media"
	"fanous/server/internal/quran"
)

// Service manages recordings.
type Service struct {
	DB      *gorm.DB
	Catalog *catalog.Store
	Media   media.Store
}

// Upload stores content and makes it the recording of targetID, replacing any earlier one.
func (s *Service) Upload(ctx context.Context, targetID string, content io.Reader) (api.Recording, error) {
	exists, err := s.hasTarget(ctx, targetID)
	if err != nil {
		return api.Recording{}, err
	}
	if !exists {
		return api.Recording{}, api.NewInvalidFieldError("targetId",
			"must be an item id, <storyActivityId>/<pageNumber> or quran/<reading>/<surah>/<verse>")
	}
	file, err := s.Media.Save(content)
	if err != nil {
		return api.Recording{}, err
	}
	return api.Recording{TargetID: targetID, URL: file.GetURL(), ByteSize: file.ByteSize}, s.DB.WithContext(ctx).Exec(`
		INSERT INTO recordings (target_id, file_name, byte_size) VALUES (?, ?, ?)
		ON CONFLICT (target_id) DO UPDATE SET file_name = excluded.file_name, byte_size = excluded.byte_size`,
		targetID, file.Name, file.ByteSize).Error
}

// List returns every recording, by target id.
func (s *Service) List(ctx context.Context) (api.RecordingList, error) {
	type recordingRow struct {
		TargetID string
		FileName string
		ByteSize int
	}
	var rows []recordingRow
	err := s.DB.WithContext(ctx).Table("recordings").Order("target_id").Find(&rows).Error
	return api.RecordingList{Recordings: api.MapSlice(rows, func(row recordingRow) api.Recording {
		return api.Recording{TargetID: row.TargetID, URL: media.File{Name: row.FileName}.GetURL(), ByteSize: row.ByteSize}
	})}, err
}

func (s *Service) hasTarget(ctx context.Context, targetID string) (bool, error) {
	if _, isVerse := quran.ParseVerseTarget(targetID); isVerse {
		return true, nil
	}
	snapshot, err := s.Catalog.GetLatestSnapshot(ctx)
	if err != nil {
		return false, err
	}
	if _, isItem := snapshot.AnswerKeys[targetID]; isItem {
		return true, nil
	}
	activityID, pageText, _ := strings.Cut(targetID, "/")
	pageNumber, _ := strconv.Atoi(pageText)
	if snapshot.Activities[activityID].Type != api.ActivityTypeStory || pageNumber < 1 || strconv.Itoa(pageNumber) != pageText {
		return false, nil
	}
	pageCount, err := s.countPages(ctx, activityID)
	return pageNumber <= pageCount, err
}

func (s *Service) countPages(ctx context.Context, activityID string) (int, error) {
	document, err := s.Catalog.GetActivityFile(ctx, activityID)
	if err != nil {
		return 0, err
	}
	content, err := document.Open()
	if err != nil {
		return 0, err
	}
	var story struct {
		Pages []json.RawMessage `json:"pages"`
	}
	err = json.NewDecoder(content).Decode(&story)
	return len(story.Pages), err
}
