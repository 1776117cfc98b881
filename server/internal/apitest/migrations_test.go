package apitest

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/api"
	"fanous/server/internal/database"
	"fanous/server/internal/testsupport"
	"fanous/server/migrations"
)

func TestProgressSurvivesTheMigrationFromOneRowPerSkill(t *testing.T) {
	s := startServer(t)
	parent, learner := s.createFamily()
	newcomer := s.addChild(parent)
	for day := 8; day > 0; day-- {
		learner.submit(testsupport.NewLesson(0, "11111111", getNoon(day)))
	}
	learner.finishLessons(1, "11", "00")
	expected := []api.Progress{learner.getState().Progress, newcomer.getState().Progress}
	pool, err := s.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 4)
	require.NoError(t, err)
	require.Equal(t, 1, s.countRows("skill_masteries WHERE attempts = 8 AND review_count > 0 AND current_difficulty > 1"))

	_, err = database.Migrate(t.Context(), s.DB)
	require.NoError(t, err)
	assert.Equal(t, expected, []api.Progress{learner.getState().Progress, newcomer.getState().Progress})
}
