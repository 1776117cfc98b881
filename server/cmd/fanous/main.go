// Command fanous is the server, its worker and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"gorm.io/gorm"

	"fanous/server/internal/config"
	"fanous/server/internal/database"
)

const usageExitCode = 2

// invocation is what every command receives.
type invocation struct {
	settings  config.Config
	db        *gorm.DB
	arguments []string
}

type command struct {
	name      string
	arguments string
	summary   string
	run       func(ctx context.Context, input invocation) error
}

var commands = []command{
	{"serve", "", "answer HTTP requests", runServer},
	{"worker", "", "send mail, purge deleted data and recompute progress", runWorker},
	{"migrate", "", "apply pending database migrations", runMigrations},
	{"import-catalog", "<directory>", "load a content build", importCatalog},
	{"import-quran", "<flags>", "load a Warsh text or recordings; -h lists the flags", importQuran},
	{"recompute-progress", "", "queue a replay of every child's attempts", recomputeProgress},
	{"list-item-reports", "", "print the items that children reported", listItemReports},
}

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	index := slices.IndexFunc(commands, func(candidate command) bool { return len(os.Args) > 1 && candidate.name == os.Args[1] })
	if index < 0 || (commands[index].arguments == "") != (len(os.Args) == 2) {
		printUsage()
		os.Exit(usageExitCode)
	}
	if err := runCommand(commands[index], os.Args[2:]); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintf(os.Stderr, "fanous %s: %v\n", commands[index].name, err)
		os.Exit(1)
	}
}

func printUsage() {
	fmt.Fprintln(os.Stderr, "Usage: fanous <command>")
	for _, listed := range commands {
		fmt.Fprintf(os.Stderr, "  %-28s%s\n", listed.name+" "+listed.arguments, listed.summary)
	}
	fmt.Fprintln(os.Stderr, "Settings are environment variables, starting with DATABASE_URL.")
}

func runCommand(selected command, arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	if selected.name != "migrate" {
		err = database.CheckSchema(ctx, db)
	}
	if err == nil {
		err = selected.run(ctx, invocation{settings: settings, db: db, arguments: arguments})
	}
	return errors.Join(err, database.Close(db))
}
