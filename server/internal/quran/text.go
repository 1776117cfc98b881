package quran

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"

	"fanous/server/internal/api"
)

const (
	warshAttribution = "King Fahd Glorious Quran Printing Complex; quran-ws/quran-text (CC BY 4.0)"
	basmalaWordCount = 4
)

// mushaf is the "quran-mushaf" format of the quran-ws/quran-text project. Positions are indexes
// into Words.
type mushaf struct {
	Mushaf struct {
		Key string `json:"key"`
	} `json:"mushaf"`
	Words       []string `json:"words"`
	SurahStarts []int    `json:"surah_starts"`
	AyahStarts  []int    `json:"ayah_starts"`
	Surahs      []struct {
		Number    int    `json:"number"`
		Name      string `json:"name_ar"`
		AyahCount int    `json:"ayah_count"`
		FirstAyah int    `json:"first_ayah"`
	} `json:"surahs"`
	// Each mark is a word index and an index into MarkTypes.
	Marks     [][2]int `json:"marks"`
	MarkTypes []struct {
		Side string `json:"side"`
		Sign string `json:"sign"`
	} `json:"mark_types"`
}

// ParseWarshText extracts the selected surahs from a mushaf file. Words are copied as they are,
// never normalized, with their pause and prostration signs.
func ParseWarshText(content []byte) (api.QuranText, error) {
	var source mushaf
	if err := json.Unmarshal(content, &source); err != nil {
		return api.QuranText{}, err
	}
	if source.Mushaf.Key != string(api.ReadingWarsh) {
		return api.QuranText{}, fmt.Errorf("mushaf.key is %q, expected \"warsh\"", source.Mushaf.Key)
	}
	// Surah 1 has seven verses in both numberings; only the position of its first one tells them apart.
	if len(source.AyahStarts) == 0 || source.AyahStarts[0] != basmalaWordCount || len(source.Words) < basmalaWordCount {
		return api.QuranText{}, errors.New("ayah_starts must begin after the unnumbered basmala, at word 4")
	}
	basmala := strings.Join(source.Words[:basmalaWordCount], " ")
	if err := source.attachMarks(); err != nil {
		return api.QuranText{}, err
	}
	if slices.ContainsFunc(source.Words, func(word string) bool { return word == "" || strings.ContainsRune(word, 0) }) {
		return api.QuranText{}, errors.New("words has an empty word or a NUL character")
	}
	text := api.QuranText{Reading: api.ReadingWarsh, Credit: warshAttribution}
	for _, number := range surahNumbers {
		surah, err := source.extractSurah(number)
		if err != nil {
			return api.QuranText{}, fmt.Errorf("surah %d: %w", number, err)
		}
		surah.Basmala = basmala
		text.Surahs = append(text.Surahs, surah)
	}
	return text, nil
}

// attachMarks omits the signs that precede a word, which divide a printed volume.
func (m *mushaf) attachMarks() error {
	for _, mark := range m.Marks {
		wordIndex, typeIndex := mark[0], mark[1]
		if wordIndex < 0 || wordIndex >= len(m.Words) || typeIndex < 0 || typeIndex >= len(m.MarkTypes) {
			return fmt.Errorf("mark %v is out of range", mark)
		}
		if markType := m.MarkTypes[typeIndex]; markType.Side == "after" {
			m.Words[wordIndex] += markType.Sign
		}
	}
	return nil
}

func (m *mushaf) extractSurah(number int) (api.QuranSurah, error) {
	for index, entry := range m.Surahs {
		if entry.Number != number {
			continue
		}
		if expected := countVerses(api.ReadingWarsh, number); entry.AyahCount != expected {
			return api.QuranSurah{}, fmt.Errorf("ayah_count is %d, expected %d", entry.AyahCount, expected)
		}
		if entry.FirstAyah < 0 || entry.FirstAyah > len(m.AyahStarts)-entry.AyahCount {
			return api.QuranSurah{}, fmt.Errorf("first_ayah %d is out of range", entry.FirstAyah)
		}
		surahEnd := len(m.Words)
		if index+1 < len(m.SurahStarts) {
			surahEnd = m.SurahStarts[index+1]
		}
		boundaries := append(slices.Clone(m.AyahStarts[entry.FirstAyah:entry.FirstAyah+entry.AyahCount]), surahEnd)
		surah := api.QuranSurah{Number: number, Name: entry.Name}
		for verse := 1; verse <= entry.AyahCount; verse++ {
			start, end := boundaries[verse-1], boundaries[verse]
			if start < 0 || start >= end || end > len(m.Words) {
				return api.QuranSurah{}, fmt.Errorf("verse %d has the invalid word range %d to %d", verse, start, end)
			}
			surah.Verses = append(surah.Verses, strings.Join(m.Words[start:end], " "))
		}
		return surah, nil
	}
	return api.QuranSurah{}, errors.New("missing from surahs")
}
