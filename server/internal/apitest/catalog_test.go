package apitest

import (
	"net/http"
	"strings"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/api"
	"fanous/server/internal/catalog"
	"fanous/server/internal/media"
	"fanous/server/internal/quran"
	"fanous/server/internal/testsupport"
)

var (
	firstExerciseID = testsupport.GetSkillID(0) + ".fr"
	firstItemID     = testsupport.GetItemID(firstExerciseID, 0)
)

func TestSubjectsAreFilteredByGrade(t *testing.T) {
	anonymous := startServer(t).newClient("")
	assert.Len(t, decode[api.SubjectList](anonymous.get("/catalog/subjects?grade=9")).Subjects, 1)
	assert.Len(t, decode[api.SubjectList](anonymous.get("/catalog/subjects?grade=10")).Subjects, 2)
}

func TestActivityFileIsServedUnchanged(t *testing.T) {
	anonymous := startServer(t).newClient("")
	expected := testsupport.NewBuild(testsupport.NewManifest(skillCount, itemCount))["activities/"+firstExerciseID+".json"].Data
	compressed := anonymous.get("/catalog/activities/" + firstExerciseID)

	assert.True(t, compressed.Uncompressed, "the response was not gzip-encoded")
	assert.Equal(t, expected, compressed.Content)
	assert.Equal(t, expected, anonymous.withHeader("Accept-Encoding", "identity").get("/catalog/activities/"+firstExerciseID).Content)
	contentHash := *decode[api.CatalogIndex](anonymous.get("/catalog/index")).Activities[0].ContentHash
	assert.Equal(t, `"`+contentHash+`"`, compressed.Header.Get("ETag"))
}

func TestCatalogRoutesHonorETags(t *testing.T) {
	anonymous := startServer(t).newClient("")
	for _, path := range []string{"/catalog/index", "/catalog/activities/story.fr", "/catalog/recordings", "/catalog/quran"} {
		etag := anonymous.get(path).Header.Get("ETag")
		assert.Equal(t, http.StatusNotModified, anonymous.withHeader("If-None-Match", "W/"+etag).get(path).StatusCode, path)
	}
}

func TestRetiredContentIsUnlistedButStillAccepted(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	s.importCatalog(testsupport.NewManifest(1, 2))

	waitUntil(t, "the server reloads", func() bool { return len(decode[api.CatalogIndex](learner.get("/catalog/index")).Skills) == 1 })
	learner.finishLessons(0, "11111111")
	assert.Equal(t, 200, learner.finishLessons(2, "11111111").Points)
}

func TestNewContentIsAcceptedRightAfterItsImport(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	learner.finishLessons(0, "1")
	s.importCatalog(testsupport.NewManifest(skillCount+1, itemCount))
	assert.Equal(t, api.AttemptResultStatusAccepted, learner.submit(testsupport.NewLesson(skillCount, "1", time.Now())).Results[0].Status)
}

func TestFailedImportChangesNothing(t *testing.T) {
	s := startServer(t)
	build := testsupport.NewBuild(testsupport.NewManifest(1, 2))
	build["activities/"+firstExerciseID+".json"].Data = []byte("{}")

	_, err := catalog.Import(t.Context(), s.DB, build)
	require.ErrorContains(t, err, firstExerciseID+".json has SHA-256")
	assert.Equal(t, skillCount, s.countRows("skills WHERE NOT retired"))
}

func TestItemReportsCountEachChildOnce(t *testing.T) {
	s := startServer(t)
	parent, first := s.createFamily()
	for _, reporter := range []child{first, first, s.addChild(parent)} {
		reporter.post("/item-reports", api.ItemReport{ItemID: firstItemID, Reason: api.ItemReportReasonWrongAnswer}).requireSuccess()
	}
	first.post("/item-reports", api.ItemReport{ItemID: "unknown", Reason: api.ItemReportReasonUnclear}).requireError(api.ErrorCodeNotFound)

	actual, err := s.Catalog.ListItemReports(t.Context())
	require.NoError(t, err)
	expected := catalog.ItemReportCount{ItemID: firstItemID, ActivityID: firstExerciseID, Reason: "wrong_answer", ReportCount: 2, PromptText: "Question 0"}
	assert.Equal(t, []catalog.ItemReportCount{expected}, actual)
}

func (c client) upload(targetID string, content []byte) response {
	c.t.Helper()
	body, contentType, err := testsupport.EncodeUpload(targetID, content)
	require.NoError(c.t, err)
	return c.withHeader("Content-Type", contentType).post("/catalog/recordings", body)
}

func TestUploadReplacesARecordingAndIsServedInRanges(t *testing.T) {
	s := startServer(t)
	operator, anonymous, tone := s.newClient(testsupport.OperatorToken), s.newClient(""), testsupport.NewTone(800)
	operator.upload(firstItemID, testsupport.NewTone(400)).requireSuccess()
	anonymous.get("/catalog/recordings").requireSuccess()
	recording := decode[api.Recording](operator.upload(firstItemID, tone))

	assert.Equal(t, []api.Recording{recording}, decode[api.RecordingList](anonymous.get("/catalog/recordings")).Recordings)
	actual := anonymous.withHeader("Range", "bytes=10-19").get(recording.URL)
	assert.Equal(t, http.StatusPartialContent, actual.StatusCode)
	assert.Equal(t, "audio/wav", actual.Header.Get("Content-Type"))
	assert.Equal(t, tone[10:20], actual.Content)
}

func TestUploadChecksItsTarget(t *testing.T) {
	operator := startServer(t).newClient(testsupport.OperatorToken)
	for _, targetID := range []string{"story.fr/1", "story.fr/6", "quran/hafs/112/4", "quran/warsh/1/0"} {
		operator.upload(targetID, testsupport.NewTone(100)).requireSuccess()
	}
	for _, targetID := range []string{"", "\x00", "a\xffb", strings.Repeat("9", 10000), "story.fr/99999999999999999999", "unknown", "story.fr/0", "story.fr/01", "story.fr/7", "game/1", "quran/hafs/112/5", "quran/hafs/1/0", "quran/hafs/2/1"} {
		assert.Equal(t, "targetId", *operator.upload(targetID, testsupport.NewTone(100)).requireError(api.ErrorCodeInvalidRequest).Field)
	}
}

func TestUploadChecksTypeAndSize(t *testing.T) {
	operator := startServer(t).newClient(testsupport.OperatorToken)
	operator.upload(firstItemID, []byte("<html></html>")).requireError(api.ErrorCodeUnsupportedMediaType)
	operator.upload(firstItemID, nil).requireError(api.ErrorCodeUnsupportedMediaType)
	operator.post("/catalog/recordings", object{}).requireError(api.ErrorCodeInvalidRequest)
	assert.Equal(t, media.MaxFileBytes, *operator.upload(firstItemID, testsupport.NewTone(media.MaxFileBytes)).requireError(api.ErrorCodeBodyTooLarge).Limit)
}

func importRecitation(s *testServer, reading api.Reading) {
	s.t.Helper()
	files := fstest.MapFS{}
	for index, name := range []string{"108001.wav", "108002.wav", "108003.wav"} {
		files[name] = &fstest.MapFile{Data: testsupport.NewTone(100 + index)}
	}
	recitations, err := quran.BuildRecitations(quran.AudioSource{Files: files, Layout: quran.LayoutVerse, Reading: reading, Numbering: reading}, s.Recordings.Media)
	require.NoError(s.t, err)
	require.NoError(s.t, quran.SaveRecitations(s.t.Context(), s.DB, recitations))
}

func TestWarshAudioIsWithheldUntilItsTextIsImported(t *testing.T) {
	s := startServer(t)
	importRecitation(s, api.ReadingWarsh)
	expected := api.Quran{DefaultReading: api.ReadingHafs, Texts: []api.QuranText{}, Recitations: []api.Recitation{}}
	assert.Equal(t, expected, decode[api.Quran](s.newClient("").get("/catalog/quran")))

	require.NoError(t, quran.SaveText(t.Context(), s.DB, api.QuranText{Reading: api.ReadingWarsh, Surahs: []api.QuranSurah{}}))
	actual := decode[api.Quran](s.newClient("").get("/catalog/quran"))
	assert.Equal(t, api.ReadingWarsh, actual.DefaultReading)
	assert.Equal(t, testsupport.NewTone(102), s.newClient("").get(actual.Recitations[0].Segments[2].URL).Content)
}

func TestUploadedVerseReplacesItsImportedSegment(t *testing.T) {
	s := startServer(t)
	importRecitation(s, api.ReadingHafs)
	recording := decode[api.Recording](s.newClient(testsupport.OperatorToken).upload("quran/hafs/108/2", testsupport.NewTone(500)))

	actual := decode[api.Quran](s.newClient("").get("/catalog/quran")).Recitations[0].Segments
	require.Len(t, actual, 3)
	assert.Equal(t, api.RecitationSegment{FirstVerse: 2, LastVerse: 2, URL: recording.URL, ByteSize: recording.ByteSize}, actual[1])
}
