// Package recordings attaches the operator's uploads to items, story pages and verses.
package recordings

import (
	"context"
	"encoding/json"
	"io"
	"strconv"
	"strings"
	"sync"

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

	cacheMutex     sync.Mutex
	cachedRevision int64
	cached         Documents
}

// Documents holds the responses that list recordings.
type Documents struct {
	Recordings catalog.Document
	Quran      catalog.Document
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

// GetDocuments returns the current documents. Every device polls them, so they are built again only
// after an upload or an import.
func (s *Service) GetDocuments(ctx context.Context) (Documents, error) {
	var revision int64
	if err := s.DB.WithContext(ctx).Raw("SELECT revision FROM media_revision").Scan(&revision).Error; err != nil {
		return Documents{}, err
	}
	s.cacheMutex.Lock()
	defer s.cacheMutex.Unlock()
	if revision != s.cachedRevision {
		documents, err := s.buildDocuments(ctx)
		if err != nil {
			return Documents{}, err
		}
		s.cached, s.cachedRevision = documents, revision
	}
	return s.cached, nil
}

func (s *Service) buildDocuments(ctx context.Context) (documents Documents, err error) {
	list, err := s.listRecordings(ctx)
	if err != nil {
		return documents, err
	}
	if documents.Recordings, err = catalog.EncodeDocument(list); err != nil {
		return documents, err
	}
	loaded, err := quran.Load(ctx, s.DB, list.Recordings)
	if err != nil {
		return documents, err
	}
	documents.Quran, err = catalog.EncodeDocument(loaded)
	return documents, err
}

func (s *Service) listRecordings(ctx context.Context) (api.RecordingList, error) {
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
