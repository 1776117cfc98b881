package quran

import (
	"fmt"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/api"
	"fanous/server/internal/media"
	"fanous/server/internal/testsupport"
)

func TestVerseCountsOfBothNumberings(t *testing.T) {
	for numbering, expected := range map[api.Reading]int{api.ReadingHafs: 571, api.ReadingWarsh: 573} {
		actual := 0
		for _, surah := range surahNumbers {
			actual += countVerses(numbering, surah)
		}
		assert.Equal(t, expected, actual, numbering)
	}
}

func TestHafsVersesMapToWarsh(t *testing.T) {
	for hafs, expected := range map[verseReference][2]int{
		{1, 1}: {0, 0}, {1, 2}: {1, 1}, {1, 7}: {6, 7}, {79, 37}: {37, 37}, {79, 38}: {37, 37}, {89, 16}: {17, 18},
		{89, 23}: {25, 26}, {89, 29}: {32, 32}, {89, 30}: {32, 32}, {103, 2}: {1, 1}, {103, 3}: {2, 3}, {112, 4}: {4, 4},
	} {
		firstVerse, lastVerse := mapHafsToWarsh(hafs.surah, hafs.verse)
		assert.Equal(t, expected, [2]int{firstVerse, lastVerse}, "%v", hafs)
	}
}

// newMushaf has the shape of the real file, with the words "<surah>:<verse>" and "end" per verse.
func newMushaf() map[string]any {
	words := []string{"b1", "b2", "b3", "b4"}
	var surahStarts, ayahStarts []int
	var surahs []map[string]any
	for _, number := range surahNumbers {
		verseCount := countVerses(api.ReadingWarsh, number)
		surahStarts = append(surahStarts, len(words))
		surahs = append(surahs, map[string]any{"number": number, "name_ar": "سورة", "ayah_count": verseCount, "first_ayah": len(ayahStarts)})
		for verse := 1; verse <= verseCount; verse++ {
			ayahStarts, words = append(ayahStarts, len(words)), append(words, fmt.Sprintf("%d:%d", number, verse), "end")
		}
	}
	return map[string]any{
		"mushaf": map[string]string{"key": "warsh"}, "words": words, "surah_starts": surahStarts, "ayah_starts": ayahStarts, "surahs": surahs,
		"marks": [][2]int{{4, 1}, {5, 0}}, "mark_types": []map[string]string{{"side": "after", "sign": "۩"}, {"side": "before", "sign": "۞"}},
	}
}

func TestWarshTextIsCutIntoVerses(t *testing.T) {
	actual, err := ParseWarshText(testsupport.EncodeJSON(newMushaf()))
	require.NoError(t, err)
	require.Len(t, actual.Surahs, 38)
	assert.Equal(t, "b1 b2 b3 b4", actual.Surahs[0].Basmala)
	assert.Equal(t, "1:1 end۩", actual.Surahs[0].Verses[0])
	assert.Equal(t, "1:7 end", actual.Surahs[0].Verses[6])
	assert.Equal(t, "114:6 end", actual.Surahs[37].Verses[5])
}

func TestWarshTextNamesTheProblem(t *testing.T) {
	for expected, corrupt := range map[string]func(map[string]any){
		`mushaf.key is "hafs"`:        func(m map[string]any) { m["mushaf"] = map[string]string{"key": "hafs"} },
		"unnumbered basmala":          func(m map[string]any) { m["ayah_starts"].([]int)[0] = 0 },
		"surah 78: ayah_count is 41":  func(m map[string]any) { m["surahs"].([]map[string]any)[1]["ayah_count"] = 41 },
		"surah 1: missing":            func(m map[string]any) { m["surahs"] = nil },
		"invalid word range":          func(m map[string]any) { m["words"] = m["words"].([]string)[:10] },
		"mark [-1 0] is out of range": func(m map[string]any) { m["marks"] = [][2]int{{-1, 0}} },
	} {
		source := newMushaf()
		corrupt(source)
		_, err := ParseWarshText(testsupport.EncodeJSON(source))
		assert.ErrorContains(t, err, expected)
	}
}

func newAudioFiles(names ...string) fstest.MapFS {
	files := fstest.MapFS{}
	for index, name := range names {
		files[name] = &fstest.MapFile{Data: testsupport.NewTone(100 + index)}
	}
	return files
}

func TestWarshRecordingCutByHafsVerses(t *testing.T) {
	actual, err := BuildRecitations(AudioSource{
		Files:  newAudioFiles("103001.wav", "103002.wav", "103003.wav", "bismillah.wav"),
		Layout: LayoutVerse, Reading: api.ReadingWarsh, Numbering: api.ReadingHafs, BasmalaFile: "bismillah.wav",
	}, media.Store{Directory: t.TempDir()})
	require.NoError(t, err)
	require.Len(t, actual, 1)
	verseRanges := api.MapSlice(actual[0].Segments, func(segment api.RecitationSegment) [2]int { return [2]int{segment.FirstVerse, segment.LastVerse} })
	assert.Equal(t, [][2]int{{0, 0}, {1, 1}, {1, 1}, {2, 3}}, verseRanges)
}

const validTimings = `[{"ayah":0,"start_time":0,"end_time":10},{"ayah":1,"start_time":10,"end_time":20},
	{"ayah":2,"start_time":25,"end_time":30},{"ayah":3,"start_time":30,"end_time":40}]`

func TestSurahRecordingKeepsItsTimingsAndOpening(t *testing.T) {
	files := newAudioFiles("108.wav", "bismillah.wav")
	files["108.json"] = &fstest.MapFile{Data: []byte(validTimings)}
	actual, err := BuildRecitations(AudioSource{
		Files: files, Layout: LayoutSurah, Reading: api.ReadingHafs, Numbering: api.ReadingHafs, BasmalaFile: "bismillah.wav",
	}, media.Store{Directory: t.TempDir()})
	require.NoError(t, err)
	segments := actual[0].Segments
	require.Len(t, segments, 4)
	assert.Equal(t, api.RecitationSegment{FirstVerse: 2, LastVerse: 2, URL: segments[0].URL, ByteSize: segments[0].ByteSize, StartMs: 25, EndMs: new(30)}, segments[2])
}

func TestRecordingsNameTheProblem(t *testing.T) {
	notAudio := newAudioFiles("108001.wav", "108002.wav")
	notAudio["108003.mp3"] = &fstest.MapFile{Data: []byte("<html>404</html>")}
	for expected, files := range map[string]fstest.MapFS{
		"holds no recording":                 newAudioFiles("002001.wav"),
		"surah 108: verses [2] have no file": newAudioFiles("108001.wav", "108003.wav"),
		"108004.wav is beyond":               newAudioFiles("108001.wav", "108002.wav", "108003.wav", "108004.wav"),
		"108003.mp3: file must be MP3":       notAudio,
	} {
		_, err := BuildRecitations(AudioSource{Files: files, Layout: LayoutVerse, Reading: api.ReadingHafs, Numbering: api.ReadingHafs}, media.Store{Directory: t.TempDir()})
		assert.ErrorContains(t, err, expected)
	}
}

func TestTimingsNameTheProblem(t *testing.T) {
	for expected, content := range map[string]string{
		"end at verse 1, expected 2": `[{"ayah":1,"start_time":0,"end_time":10}]`,
		"where verse 1 is expected":  `[{"ayah":2,"start_time":0,"end_time":10}]`,
		"verse 1 is empty":           `[{"ayah":1,"start_time":5,"end_time":5}]`,
		"before 10 ms":               `[{"ayah":1,"start_time":0,"end_time":10},{"ayah":2,"start_time":9,"end_time":20}]`,
	} {
		_, err := parseTimings([]byte(content), 2)
		assert.ErrorContains(t, err, expected)
	}
}

func FuzzParseTimings(f *testing.F) {
	f.Add([]byte(validTimings))
	f.Fuzz(func(t *testing.T, content []byte) {
		timings, err := parseTimings(content, 3)
		if err != nil {
			return
		}
		require.Equal(t, 3, timings[len(timings)-1].Verse)
		require.IsIncreasing(t, api.MapSlice(timings, func(timing verseTiming) int { return timing.StartMs }))
	})
}

func FuzzParseWarshText(f *testing.F) {
	f.Add(testsupport.EncodeJSON(newMushaf()))
	f.Fuzz(func(t *testing.T, content []byte) {
		text, err := ParseWarshText(content)
		if err != nil {
			return
		}
		for _, surah := range text.Surahs {
			require.Len(t, surah.Verses, countVerses(api.ReadingWarsh, surah.Number))
			require.NotContains(t, surah.Verses, "")
			require.NotContains(t, fmt.Sprint(surah), "\x00")
		}
	})
}
