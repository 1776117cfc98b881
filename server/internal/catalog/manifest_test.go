package catalog_test

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/catalog"
	"fanous/server/internal/testsupport"
)

func TestParseManifestNamesTheProblem(t *testing.T) {
	cases := map[string]func(*catalog.Manifest){
		"formatVersion is 2":   func(m *catalog.Manifest) { m.FormatVersion = 2 },
		"subjects is empty":    func(m *catalog.Manifest) { m.Subjects = nil },
		"is empty or repeated": func(m *catalog.Manifest) { m.Skills = append(m.Skills, m.Skills[0]) },
		"unknown subject":      func(m *catalog.Manifest) { m.Skills[0].SubjectID = "unknown" },
		"unknown prerequisite": func(m *catalog.Manifest) { m.Skills[1].PrerequisiteIds = []string{"unknown"} },
		"unknown skillId":      func(m *catalog.Manifest) { m.Activities[0].SkillID = nil },
		"does not match":       func(m *catalog.Manifest) { m.Activities[0].ID = "../catalog" },
		"no answer":            func(m *catalog.Manifest) { m.Activities[0].Items[0].Answer = nil },
		"has invalid criteria": func(m *catalog.Manifest) { m.Badges[0].Criteria.Threshold = 0 },
		"contains a NUL":       func(m *catalog.Manifest) { m.Skills[0].Titles.Fr = "\x00" },
		"has different answers": func(m *catalog.Manifest) {
			m.Activities[1].Items[0] = catalog.Item{ID: m.Activities[0].Items[0].ID, Kind: "choice", Answer: []string{"2"}}
		},
	}
	for expected, corrupt := range cases {
		manifest := testsupport.NewManifest(2, 1)
		corrupt(&manifest)
		_, err := catalog.ParseManifest(testsupport.EncodeJSON(manifest))
		assert.ErrorContains(t, err, expected)
	}
}

func FuzzParseManifest(f *testing.F) {
	seed := testsupport.NewManifest(2, 1)
	seed.Badges = seed.Badges[:1]
	f.Add(testsupport.EncodeJSON(seed))
	f.Fuzz(func(t *testing.T, content []byte) {
		manifest, err := catalog.ParseManifest(content)
		if err != nil {
			return
		}
		for _, activity := range manifest.Activities {
			require.True(t, fs.ValidPath("activities/"+activity.ID+".json"))
			require.NotPanics(t, func() { catalog.GetContentKey(activity.ActivitySummary) })
		}
		_, err = catalog.ParseManifest(testsupport.EncodeJSON(manifest))
		require.NoError(t, err)
	})
}
