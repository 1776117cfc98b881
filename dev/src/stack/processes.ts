import { setTimeout as sleep } from 'node:timers/promises'

import { execa } from 'execa'

import { REPOSITORY_DIRECTORY } from './paths'

const SHUTDOWN_TIMEOUT_MS = 5000
const STARTUP_TIMEOUT_MS = 120_000
const RETAINED_LINE_COUNT = 40

export interface CommandOptions {
  cwd?: string
  env?: Record<string, string>
}

export interface BackgroundProcess {
  /** Resolves when the process exits, with a description that includes its last output. */
  exited: Promise<string>
  /** Ends the process and all its descendants. */
  stop(): Promise<void>
}

/** Runs a command to completion and returns its stdout. A failure's message includes the output. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options: CommandOptions = {},
): Promise<string> {
  const { stdout } = await execa(command, commandArguments, {
    cwd: REPOSITORY_DIRECTORY,
    preferLocal: true,
    stdin: 'ignore',
    ...options,
  })
  return stdout
}

/** Starts a command in a process group of its own, because Metro leaves its children running. */
export function startProcess(
  command: string,
  commandArguments: string[],
  { onLine, ...options }: CommandOptions & { onLine?: (line: string) => void } = {},
): BackgroundProcess {
  const subprocess = execa(command, commandArguments, {
    preferLocal: true,
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    ...options,
  })
  const signalGroup = (signal: NodeJS.Signals): void => {
    try {
      if (subprocess.pid !== undefined) process.kill(-subprocess.pid, signal)
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error
    }
  }
  const killGroup = (): void => signalGroup('SIGKILL')
  process.once('exit', killGroup)

  const readOutput = async (): Promise<string> => {
    const lastLines: string[] = []
    for await (const line of subprocess.iterable({ from: 'all' })) {
      onLine?.(line)
      if (lastLines.push(line) > RETAINED_LINE_COUNT) lastLines.shift()
    }
    const { shortMessage, escapedCommand } = await subprocess
    return [shortMessage ?? `${escapedCommand} exited`, ...lastLines].join('\n')
  }
  const exited = readOutput()

  return {
    exited,
    async stop() {
      signalGroup('SIGTERM')
      await Promise.race([exited, sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })])
      killGroup()
      process.off('exit', killGroup)
    },
  }
}

/** Polls `url` until it answers 2xx. Rejects with the output of `server` when that exits first. */
export async function waitUntilReady(url: string, server: BackgroundProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => undefined)
    if (response?.ok) return
    const exitDescription = await Promise.race([server.exited, sleep(100)])
    if (exitDescription) throw new Error(exitDescription)
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`)
}
