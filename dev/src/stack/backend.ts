import { mkdir } from 'node:fs/promises'

import { createDatabaseIfMissing } from './database'
import { CATALOG_DIRECTORY, SERVER_BINARY, SERVER_DIRECTORY } from './paths'
import { runCommand, startProcess, waitUntilReady } from './processes'
import { REDIS_URL } from './redis'

export interface BackendSettings {
  databaseUrl: string
  redisNamespace: string
  listenHost: string
  port: number
  smtpPort: number
  mediaDirectory: string
  /** The origin of the browser preview. */
  allowedOrigin: string
}

export interface Backend {
  apiUrl: string
  /** Resolves with a description when the server or the worker exits. */
  exited: Promise<string>
  stop(): Promise<void>
}

export const OPERATOR = {
  name: 'Fanous (development)',
  email: 'privacy@fanous.test',
  token: 'development-operator-token-0123456789abcdef',
}

function printErrorLine(line: string): void {
  if (line.includes('"ERROR"')) console.error(`[server] ${line}`)
}

/** Builds the server binary and the catalog, except those that the environment supplies prebuilt. */
export async function buildBackend(): Promise<void> {
  await Promise.all([
    process.env.FANOUS_SERVER_BINARY ??
      runCommand('go', ['build', '-o', SERVER_BINARY, './cmd/fanous'], { cwd: SERVER_DIRECTORY }),
    process.env.FANOUS_CATALOG_DIRECTORY ?? runCommand('npm', ['run', 'content:build']),
  ])
}

/** Creates and migrates the database, imports the catalog, and starts the server and the worker. */
export async function startBackend(settings: BackendSettings): Promise<Backend> {
  const apiUrl = `http://127.0.0.1:${settings.port}`
  const env = {
    DATABASE_URL: settings.databaseUrl,
    // Several runs may share one PostgreSQL, whose default limit is 100 connections.
    DATABASE_MAX_CONNECTIONS: '6',
    REDIS_URL,
    REDIS_NAMESPACE: settings.redisNamespace,
    HTTP_ADDRESS: `${settings.listenHost}:${settings.port}`,
    PUBLIC_URL: apiUrl,
    ALLOWED_ORIGINS: settings.allowedOrigin,
    // Fixed secrets keep sessions and the demo access codes valid across restarts.
    TOKEN_SECRET: 'development-token-secret-0123456789abcdef',
    ACCESS_CODE_SECRET: 'development-access-code-secret-0123456789abcdef',
    SMTP_URL: `smtp://127.0.0.1:${settings.smtpPort}`,
    MEDIA_DIRECTORY: settings.mediaDirectory,
    OPERATOR_NAME: OPERATOR.name,
    OPERATOR_EMAIL: OPERATOR.email,
    OPERATOR_TOKEN: OPERATOR.token,
  }
  await mkdir(settings.mediaDirectory, { recursive: true })
  await createDatabaseIfMissing(settings.databaseUrl)
  await runCommand(SERVER_BINARY, ['migrate'], { env })
  await runCommand(SERVER_BINARY, ['import-catalog', CATALOG_DIRECTORY], { env })

  const server = startProcess(SERVER_BINARY, ['serve'], { env, onLine: printErrorLine })
  const worker = startProcess(SERVER_BINARY, ['worker'], { env, onLine: printErrorLine })
  const stop = async (): Promise<void> => {
    await Promise.all([server.stop(), worker.stop()])
  }
  try {
    await waitUntilReady(`${apiUrl}/health/live`, server)
  } catch (error) {
    await stop()
    throw error
  }
  return { apiUrl, exited: Promise.race([server.exited, worker.exited]), stop }
}
