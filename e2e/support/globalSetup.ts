import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { exportPreview, startHttpServer, startTestBackend, type LocalHttpServer } from '@fanous/dev'
import sirv from 'sirv'

import { setTestEnvironment } from './environment'

/** Serves a release build of the preview, unless `E2E_PREVIEW_URL` names a running one. */
async function startPreview(): Promise<LocalHttpServer> {
  if (process.env.E2E_PREVIEW_URL) return { url: process.env.E2E_PREVIEW_URL, stop: async () => {} }

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fanous-preview-'))
  await exportPreview(outputDirectory)
  const server = await startHttpServer(sirv(outputDirectory, { single: true, maxAge: 3600 }), 0)
  return {
    url: server.url,
    async stop() {
      await server.stop()
      await rm(outputDirectory, { recursive: true })
    },
  }
}

export default async function setUpStack(): Promise<() => Promise<void>> {
  const preview = await startPreview()
  const backend = await startTestBackend({ allowedOrigin: new URL(preview.url).origin })
  const { apiUrl, databaseUrl, inboxUrl, mediaDirectory } = backend
  setTestEnvironment({ previewUrl: preview.url, apiUrl, databaseUrl, inboxUrl, mediaDirectory })
  return async () => {
    await Promise.all([backend.stop(), preview.stop()])
  }
}
