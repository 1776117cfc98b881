import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'

import pg from 'pg'

export const DEVELOPMENT_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///fanous_development'

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp']

/** Returns the URL of another database on the server that `databaseUrl` names. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl)
  url.pathname = `/${databaseName}`
  return url.href
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
}

/** The Go driver reads a URL without host or user as the local socket and the current user; pg does not. */
function addConnectionDefaults(databaseUrl: string): string {
  const url = new URL(databaseUrl)
  if (!url.hostname && !url.searchParams.has('host') && !process.env.PGHOST) {
    url.searchParams.set('host', SOCKET_DIRECTORIES.find(existsSync) ?? 'localhost')
  }
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username)
  }
  return url.href
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: addConnectionDefaults(databaseUrl),
    connectionTimeoutMillis: 10_000,
  })
  await client.connect()
  try {
    return (await client.query<Row>(statement, parameters)).rows
  } finally {
    await client.end()
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres')
  const databaseName = getDatabaseName(databaseUrl)
  const rows = await runQuery(maintenanceUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName,
  ])
  if (rows.length > 0) return
  await runQuery(
    maintenanceUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
  )
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  )
}
