import which from 'which'

import { DEVELOPMENT_DATABASE_URL, replaceDatabaseName, runQuery } from './database'
import { pingRedis } from './redis'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']

/** Each check resolves with a sentence that names the missing prerequisite, or with `undefined`. */
export type PrerequisiteCheck = () => Promise<string | undefined>

function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException
  return message || String(code)
}

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    undefined
  )
}

export const checkChromium: PrerequisiteCheck = async () =>
  findChromium()
    ? undefined
    : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome binary.'

export const checkGo: PrerequisiteCheck = async () =>
  (await which('go', { nothrow: true })) ? undefined : 'Go is not on PATH. See https://go.dev/dl/.'

export const checkPostgres: PrerequisiteCheck = async () => {
  try {
    const [role] = await runQuery<{ name: string; canCreateDatabases: boolean }>(
      replaceDatabaseName(DEVELOPMENT_DATABASE_URL, 'postgres'),
      `SELECT rolname AS name, rolcreatedb OR rolsuper AS "canCreateDatabases"
       FROM pg_roles WHERE rolname = current_user`,
    )
    return role?.canCreateDatabases
      ? undefined
      : `The PostgreSQL role ${role?.name} may not create databases. Run: ALTER ROLE "${role?.name}" CREATEDB;`
  } catch (error) {
    return `PostgreSQL is not reachable (${describeError(error)}). Start it, or set DATABASE_URL, such as postgres://user:password@127.0.0.1:5432/fanous_development.`
  }
}

export const checkRedis: PrerequisiteCheck = () =>
  pingRedis().then(
    () => undefined,
    (error) => `Redis is not reachable (${describeError(error)}). Start it, or set REDIS_URL.`,
  )

/** Rejects with one line per missing prerequisite. */
export async function requirePrerequisites(checks: PrerequisiteCheck[]): Promise<void> {
  const problems = (await Promise.all(checks.map((check) => check()))).filter(Boolean)
  if (problems.length > 0) throw new Error(['Missing prerequisites:', ...problems].join('\n- '))
}
