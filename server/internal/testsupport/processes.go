package testsupport

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"slices"
	"strconv"
	"syscall"
	"time"
)

const startTimeout = 2 * time.Minute

// Sandbox runs private PostgreSQL, Redis and server processes on loopback, in a temporary directory.
// PostgreSQL keeps its default settings.
type Sandbox struct {
	Directory string
	Postgres  *Process
	Redis     *Process

	serverBinary string
	processes    []*Process
}

// Process is a child process that can be stopped and started again on the same address.
type Process struct {
	Address string
	LogPath string

	newCommand func() *exec.Cmd
	isReady    func(ctx context.Context) bool
	command    *exec.Cmd
}

// StartSandbox builds the server and starts PostgreSQL and Redis. The caller must call Close, also
// after an error.
func StartSandbox(ctx context.Context) (sandbox *Sandbox, err error) {
	sandbox = &Sandbox{}
	if sandbox.Directory, err = os.MkdirTemp("", "fanous-sandbox-"); err != nil {
		return sandbox, err
	}
	sandbox.serverBinary = filepath.Join(sandbox.Directory, "fanous")
	if _, err := RunCommand(exec.CommandContext(ctx, "go", "build", "-o", sandbox.serverBinary, "fanous/server/cmd/fanous")); err != nil {
		return sandbox, err
	}
	if err := sandbox.startPostgres(ctx); err != nil {
		return sandbox, err
	}
	sandbox.Redis, err = sandbox.start(ctx, "redis", func(port string) *exec.Cmd {
		return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", sandbox.Directory)
	}, func(ctx context.Context, port string) bool {
		return exec.CommandContext(ctx, "redis-cli", "-e", "-p", port, "ping").Run() == nil
	})
	return sandbox, err
}

// Close stops every process and removes the directory.
func (s *Sandbox) Close() error {
	for _, process := range slices.Backward(s.processes) {
		signal := syscall.SIGKILL
		if process == s.Postgres {
			// An immediate shutdown, which also ends the backends.
			signal = syscall.SIGQUIT
		}
		// The exit status of a killed process is always a failure.
		_ = process.Stop(signal)
	}
	return os.RemoveAll(s.Directory)
}

// GetDatabaseURL returns the address of a database of the sandbox's PostgreSQL.
func (s *Sandbox) GetDatabaseURL(name string) string {
	return fmt.Sprintf("postgres://postgres@%s/%s?sslmode=disable", s.Postgres.Address, name)
}

// NewServerCommand returns a command of the fanous binary, which runs outside the checkout.
func (s *Sandbox) NewServerCommand(databaseName string, arguments ...string) *exec.Cmd {
	command := exec.Command(s.serverBinary, arguments...)
	command.Dir = s.Directory
	command.Env = BuildEnvironment(s.GetDatabaseURL(databaseName), "redis://"+s.Redis.Address, databaseName)
	return command
}

// StartServer runs `fanous serve` and waits until it is ready.
func (s *Sandbox) StartServer(ctx context.Context, databaseName string) (*Process, error) {
	return s.start(ctx, "server", func(port string) *exec.Cmd {
		command := s.NewServerCommand(databaseName, "serve")
		command.Env = append(command.Env, "HTTP_ADDRESS=127.0.0.1:"+port)
		return command
	}, func(ctx context.Context, port string) bool {
		return Client{BaseURL: "http://127.0.0.1:" + port}.Call(ctx, http.MethodGet, "/health/ready", nil, nil) == nil
	})
}

// StartWorker runs `fanous worker`.
func (s *Sandbox) StartWorker(ctx context.Context, databaseName string) (*Process, error) {
	return s.start(ctx, "worker", func(string) *exec.Cmd { return s.NewServerCommand(databaseName, "worker") },
		func(context.Context, string) bool { return true })
}

func (s *Sandbox) startPostgres(ctx context.Context) error {
	attributes, err := s.preparePostgresUser()
	if err != nil {
		return err
	}
	dataDirectory := filepath.Join(s.Directory, "postgres")
	newCommand := func(program string, arguments ...string) *exec.Cmd {
		command := exec.Command(FindPostgresProgram(program), arguments...)
		command.Dir, command.SysProcAttr = s.Directory, attributes
		return command
	}
	if _, err := RunCommand(newCommand("initdb", "-D", dataDirectory, "-U", "postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync")); err != nil {
		return err
	}
	s.Postgres, err = s.start(ctx, "postgres", func(port string) *exec.Cmd {
		return newCommand("postgres", "-D", dataDirectory, "-h", "127.0.0.1", "-p", port, "-k", "")
	}, func(ctx context.Context, port string) bool {
		return exec.CommandContext(ctx, FindPostgresProgram("pg_isready"), "-h", "127.0.0.1", "-p", port).Run() == nil
	})
	return err
}

// preparePostgresUser hands the directory to the user postgres when the caller is root, as whom
// PostgreSQL refuses to run.
func (s *Sandbox) preparePostgresUser() (*syscall.SysProcAttr, error) {
	if os.Geteuid() != 0 {
		return &syscall.SysProcAttr{}, nil
	}
	account, err := user.Lookup("postgres")
	if err != nil {
		return nil, err
	}
	userID, userErr := strconv.Atoi(account.Uid)
	groupID, groupErr := strconv.Atoi(account.Gid)
	return &syscall.SysProcAttr{Credential: &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}},
		errors.Join(userErr, groupErr, os.Chown(s.Directory, userID, groupID))
}

// FindPostgresProgram also looks where Debian installs the server's programs, outside PATH.
func FindPostgresProgram(name string) string {
	if paths, _ := filepath.Glob("/usr/lib/postgresql/*/bin/" + name); len(paths) > 0 {
		return paths[len(paths)-1]
	}
	return name
}

func (s *Sandbox) start(ctx context.Context, name string, newCommand func(port string) *exec.Cmd, isReady func(ctx context.Context, port string) bool) (*Process, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	_, port, err := net.SplitHostPort(listener.Addr().String())
	if err := errors.Join(err, listener.Close()); err != nil {
		return nil, err
	}
	process := &Process{
		Address:    listener.Addr().String(),
		LogPath:    filepath.Join(s.Directory, name+"-"+port+".log"),
		newCommand: func() *exec.Cmd { return newCommand(port) },
		isReady:    func(ctx context.Context) bool { return isReady(ctx, port) },
	}
	s.processes = append(s.processes, process)
	return process, process.Start(ctx)
}

// Start starts the process and waits until it is ready.
func (p *Process) Start(ctx context.Context) error {
	log, err := os.OpenFile(p.LogPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	defer log.Close()
	command := p.newCommand()
	command.Stdout, command.Stderr = log, log
	if err := command.Start(); err != nil {
		return err
	}
	p.command = command
	for deadline := time.Now().Add(startTimeout); !p.isReady(ctx); time.Sleep(50 * time.Millisecond) {
		if ctx.Err() != nil || time.Now().After(deadline) {
			output, err := os.ReadFile(p.LogPath)
			return errors.Join(fmt.Errorf("%s did not become ready: %.2000s", command.Path, output), err)
		}
	}
	return nil
}

// Stop sends signal and waits for the process to end. It fails unless the exit status is 0.
func (p *Process) Stop(signal os.Signal) error {
	command := p.command
	if command == nil {
		return nil
	}
	p.command = nil
	return errors.Join(command.Process.Signal(signal), command.Wait())
}

// GetPID returns the id of the running process.
func (p *Process) GetPID() int {
	return p.command.Process.Pid
}

// RunCommand returns the output of command, which is also part of its error.
func RunCommand(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("%s: %w: %s", filepath.Base(command.Path), err, output)
	}
	return string(output), nil
}
