import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import getPort from 'get-port'

import { startMailCatcher } from '../mail/mailCatcher'
import { buildBackend, startBackend, type Backend, type BackendSettings } from './backend'
import { DEVELOPMENT_DATABASE_URL, dropDatabase, replaceDatabaseName } from './database'
import { deleteRedisNamespace } from './redis'

export interface TestBackend {
  apiUrl: string
  databaseUrl: string
  inboxUrl: string
  mediaDirectory: string
  /** Stops the processes and deletes the database, the Redis keys and the media files. */
  stop(): Promise<void>
}

/** Starts a server, a worker and a mail catcher that share nothing with any other run. */
export async function startTestBackend(
  settings: Pick<BackendSettings, 'allowedOrigin'>,
): Promise<TestBackend> {
  await buildBackend()
  const runName = `fanous_test_${randomBytes(6).toString('hex')}`
  const databaseUrl = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, runName)
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'fanous-media-'))
  const mailCatcher = await startMailCatcher({ smtpPort: 0, inboxPort: 0 })

  let backend: Backend | undefined
  const stop = async (): Promise<void> => {
    await backend?.stop()
    await Promise.all([
      mailCatcher.stop(),
      dropDatabase(databaseUrl),
      deleteRedisNamespace(runName),
      rm(mediaDirectory, { recursive: true, force: true }),
    ])
  }
  try {
    backend = await startBackend({
      ...settings,
      databaseUrl,
      redisNamespace: runName,
      listenHost: '127.0.0.1',
      port: await getPort({ host: '127.0.0.1' }),
      smtpPort: mailCatcher.smtpPort,
      mediaDirectory,
    })
  } catch (error) {
    await stop()
    throw error
  }
  return {
    apiUrl: backend.apiUrl,
    databaseUrl,
    inboxUrl: mailCatcher.inboxUrl,
    mediaDirectory,
    stop,
  }
}
