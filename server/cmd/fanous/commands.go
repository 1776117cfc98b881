package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strings"
	"text/tabwriter"

	"fanous/server/internal/app"
	"fanous/server/internal/catalog"
	"fanous/server/internal/database"
	"fanous/server/internal/httpapi"
	"fanous/server/internal/media"
	"fanous/server/internal/quran"
)

func runWithApp(input invocation, run func(application *app.App) error) error {
	application, err := app.New(input.settings, input.db)
	if err != nil {
		return err
	}
	return errors.Join(run(application), application.Close())
}

func runServer(ctx context.Context, input invocation) error {
	return runWithApp(input, func(application *app.App) error {
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", input.settings.HTTPAddress)
		if err != nil {
			return fmt.Errorf("HTTP_ADDRESS: %w", err)
		}
		return httpapi.Serve(ctx, application, listener)
	})
}

func runWorker(ctx context.Context, input invocation) error {
	return runWithApp(input, func(application *app.App) error {
		slog.Info("worker starting")
		return application.RunWorker(ctx)
	})
}

func runMigrations(ctx context.Context, input invocation) error {
	migrationCount, err := database.Migrate(ctx, input.db)
	if err == nil {
		fmt.Printf("Applied %d migrations.\n", migrationCount)
	}
	return err
}

func importCatalog(ctx context.Context, input invocation) error {
	if len(input.arguments) != 1 {
		return errors.New("expected one argument, the directory that holds catalog.json")
	}
	manifest, err := catalog.Import(ctx, input.db, os.DirFS(input.arguments[0]))
	if err != nil {
		return fmt.Errorf("%s: %w", input.arguments[0], err)
	}
	fmt.Printf("Imported %d subjects, %d skills, %d activities and %d badges.\n",
		len(manifest.Subjects), len(manifest.Skills), len(manifest.Activities), len(manifest.Badges))
	return nil
}

func importQuran(ctx context.Context, input invocation) error {
	flags := flag.NewFlagSet("import-quran", flag.ContinueOnError)
	textPath := flags.String("text", "", "Warsh text: the `file` data/mushaf/warsh.json of quran-ws/quran-text")
	audioDirectory := flags.String("audio", "", "`directory` of recordings")
	var source quran.AudioSource
	flags.StringVar((*string)(&source.Layout), "layout", "", "verse (SSSAAA.mp3) or surah (SSS.mp3 with SSS.json)")
	flags.StringVar((*string)(&source.Reading), "reading", "", "what is recited: hafs or warsh")
	flags.StringVar((*string)(&source.Numbering), "numbering", "", "how the files or timings number the verses: hafs or warsh")
	flags.StringVar(&source.BasmalaFile, "basmala", "", "`file` in the directory to play before a surah that lacks the basmala")
	flags.StringVar(&source.Reciter, "reciter", "", "`name` to credit in the app")
	if err := flags.Parse(input.arguments); err != nil {
		return err
	}
	if flags.NArg() > 0 || (*textPath == "" && *audioDirectory == "") {
		return errors.New("expected -text <file>, -audio <directory> or both, and no other argument")
	}
	if *textPath != "" {
		if err := importWarshText(ctx, input, *textPath); err != nil {
			return err
		}
	}
	if *audioDirectory == "" {
		return nil
	}
	source.Files = os.DirFS(*audioDirectory)
	recitations, err := quran.BuildRecitations(source, media.Store{Directory: input.settings.MediaDirectory})
	if err != nil {
		return fmt.Errorf("%s: %w", *audioDirectory, err)
	}
	if err := quran.SaveRecitations(ctx, input.db, recitations); err != nil {
		return err
	}
	fmt.Printf("Imported %s recordings of %d surahs.\n", source.Reading, len(recitations))
	return nil
}

func importWarshText(ctx context.Context, input invocation, path string) error {
	content, err := os.ReadFile(path) //nolint:gosec // The operator chooses the file.
	if err != nil {
		return err
	}
	text, err := quran.ParseWarshText(content)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	if err := quran.SaveText(ctx, input.db, text); err != nil {
		return err
	}
	fmt.Printf("Imported the Warsh text of %d surahs. Warsh is the default reading.\n", len(text.Surahs))
	return nil
}

func recomputeProgress(ctx context.Context, input invocation) error {
	return runWithApp(input, func(application *app.App) error {
		childCount, err := application.EnqueueRecomputations(ctx)
		if err == nil {
			fmt.Printf("Queued %d replays for the worker.\n", childCount)
		}
		return err
	})
}

func listItemReports(ctx context.Context, input invocation) error {
	reports, err := (&catalog.Store{DB: input.db}).ListItemReports(ctx)
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(os.Stdout, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "CHILDREN\tREASON\tACTIVITY\tITEM\tPROMPT")
	for _, report := range reports {
		prompt := strings.Join(strings.Fields(report.PromptText), " ")
		fmt.Fprintf(table, "%d\t%s\t%s\t%s\t%s\n", report.ReportCount, report.Reason, report.ActivityID, report.ItemID, prompt)
	}
	return table.Flush()
}
