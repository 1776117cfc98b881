//go:build faults

package faulttest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/database"
	"fanous/server/internal/testsupport"
)

const (
	databaseName = "postgres"
	skillCount   = 5
)

// deployment is two servers and a worker, with their own PostgreSQL and Redis.
type deployment struct {
	*testsupport.Sandbox
	t       *testing.T
	db      *gorm.DB
	servers []*testsupport.Process
}

func startDeployment(t *testing.T) *deployment {
	sandbox, err := testsupport.StartSandbox(t.Context())
	t.Cleanup(func() { assert.NoError(t, sandbox.Close()) })
	require.NoError(t, err)
	d := &deployment{Sandbox: sandbox, t: t}
	require.NoError(t, testsupport.PrepareDatabase(t.Context(), d.GetDatabaseURL(databaseName), testsupport.NewManifest(skillCount, 8)))
	d.db, err = database.Open(d.GetDatabaseURL(databaseName), 2)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(d.db)) })

	for range 2 {
		server, err := d.StartServer(t.Context(), databaseName)
		require.NoError(t, err)
		d.servers = append(d.servers, server)
	}
	_, err = d.StartWorker(t.Context(), databaseName)
	require.NoError(t, err)
	return d
}

// newClient calls the first server directly.
func (d *deployment) newClient(token string) testsupport.Client {
	return testsupport.Client{BaseURL: "http://" + d.servers[0].Address, Token: token}
}

func (d *deployment) createChildren(count int) (tokens []string) {
	ctx := d.t.Context()
	var parent api.AdultSession
	signUp := api.SignUpRequest{Email: "parent@example.test", Password: "correct horse", Role: api.RoleParent, Locale: api.LanguageFr, Consent: true}
	require.NoError(d.t, d.newClient("").Call(ctx, http.MethodPost, "/auth/signup", signUp, &parent))
	for range count {
		request := api.CreateChildRequest{ID: uuid.New(), IdempotencyKey: uuid.NewString(), DisplayName: "Child", Grade: 2, ContentLanguage: api.LanguageFr}
		require.NoError(d.t, d.newClient(parent.Token).Call(ctx, http.MethodPost, "/children", request, nil))
		var session api.ChildSession
		require.NoError(d.t, d.newClient(parent.Token).Call(ctx, http.MethodPost, "/children/"+request.ID.String()+"/session", nil, &session))
		tokens = append(tokens, session.Token)
	}
	return tokens
}

func (d *deployment) queryInteger(query string) (value int) {
	require.NoError(d.t, d.db.Raw(query).Scan(&value).Error)
	return value
}

// readProgressTables returns every derived row as text, without the write counter.
func (d *deployment) readProgressTables() (rows []string) {
	require.NoError(d.t, d.db.Raw(`
		SELECT (to_jsonb(p) - 'version')::text FROM child_progress p
		UNION ALL SELECT to_jsonb(d)::text FROM child_progress_details d ORDER BY 1`).Scan(&rows).Error)
	return rows
}

// recomputeProgress runs the command and waits until the worker has rewritten every child's row.
func (d *deployment) recomputeProgress() {
	const sumVersions = "SELECT sum(version) FROM child_progress"
	expected := d.queryInteger(sumVersions) + d.queryInteger("SELECT count(*) FROM children")
	_, err := testsupport.RunCommand(d.NewServerCommand(databaseName, "recompute-progress"))
	require.NoError(d.t, err)
	waitUntil(d.t, "every replay ends", func() bool { return d.queryInteger(sumVersions) == expected })
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 50*time.Millisecond, description)
}
