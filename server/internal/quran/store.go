package quran

import (
	"cmp"
	"context"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fanous/server/internal/api"
)

type quranText struct {
	Reading api.Reading `gorm:"primaryKey"`
	Credit  string
	Surahs  []api.QuranSurah `gorm:"serializer:json"`
}

type recitation struct {
	Reading  api.Reading `gorm:"primaryKey"`
	Surah    int         `gorm:"primaryKey;autoIncrement:false"`
	Reciter  string
	Segments []api.RecitationSegment `gorm:"serializer:json"`
}

// SaveText replaces the text of its reading.
func SaveText(ctx context.Context, db *gorm.DB, text api.QuranText) error {
	row := quranText{Reading: text.Reading, Credit: text.Credit, Surahs: text.Surahs}
	return db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// SaveRecitations replaces the recitations of the same reading and surah, in one statement.
func SaveRecitations(ctx context.Context, db *gorm.DB, recitations []api.Recitation) error {
	rows := api.MapSlice(recitations, func(entry api.Recitation) recitation {
		return recitation{Reading: entry.Reading, Surah: entry.Surah, Reciter: entry.Reciter, Segments: entry.Segments}
	})
	return db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}

// Load returns the imported texts and recitations, with the verse recordings among uploads merged
// in. It withholds Warsh audio until the Warsh text is imported, so that audio is only ever paired
// with text of its own reading.
func Load(ctx context.Context, db *gorm.DB, uploads []api.Recording) (api.Quran, error) {
	var texts []quranText
	var recitations []recitation
	if err := db.WithContext(ctx).Order("reading").Find(&texts).Error; err != nil {
		return api.Quran{}, err
	}
	if err := db.WithContext(ctx).Find(&recitations).Error; err != nil {
		return api.Quran{}, err
	}
	for _, upload := range uploads {
		if target, isVerse := ParseVerseTarget(upload.TargetID); isVerse {
			recitations = mergeUpload(recitations, target, upload)
		}
	}
	slices.SortFunc(recitations, func(a, b recitation) int { return cmp.Or(cmp.Compare(a.Reading, b.Reading), a.Surah-b.Surah) })

	defaultReading := api.ReadingWarsh
	if !slices.ContainsFunc(texts, func(text quranText) bool { return text.Reading == api.ReadingWarsh }) {
		defaultReading = api.ReadingHafs
		recitations = slices.DeleteFunc(recitations, func(row recitation) bool { return row.Reading == api.ReadingWarsh })
	}
	return api.Quran{
		DefaultReading: defaultReading,
		Texts: api.MapSlice(texts, func(row quranText) api.QuranText {
			return api.QuranText{Reading: row.Reading, Credit: row.Credit, Surahs: row.Surahs}
		}),
		Recitations: api.MapSlice(recitations, func(row recitation) api.Recitation {
			return api.Recitation{Reading: row.Reading, Surah: row.Surah, Reciter: row.Reciter, Segments: row.Segments}
		}),
	}, nil
}

// mergeUpload replaces the segments of exactly the target's verse. It keeps an imported segment that
// spans several verses instead, since the upload would repeat part of it.
func mergeUpload(recitations []recitation, target VerseTarget, upload api.Recording) []recitation {
	index := slices.IndexFunc(recitations, func(row recitation) bool { return row.Reading == target.Reading && row.Surah == target.Surah })
	if index < 0 {
		index, recitations = len(recitations), append(recitations, recitation{Reading: target.Reading, Surah: target.Surah})
	}
	segments := slices.DeleteFunc(recitations[index].Segments, func(segment api.RecitationSegment) bool {
		return segment.FirstVerse == target.Verse && segment.LastVerse == target.Verse
	})
	isCovered := slices.ContainsFunc(segments, func(segment api.RecitationSegment) bool {
		return segment.FirstVerse <= target.Verse && target.Verse <= segment.LastVerse
	})
	if !isCovered {
		segments = append(segments, api.RecitationSegment{FirstVerse: target.Verse, LastVerse: target.Verse, URL: upload.URL, ByteSize: upload.ByteSize})
		slices.SortStableFunc(segments, func(a, b api.RecitationSegment) int { return a.FirstVerse - b.FirstVerse })
	}
	recitations[index].Segments = segments
	return recitations
}
