/** `npm run dev`: starts the whole development stack and stops it on Ctrl-C. */
import { networkInterfaces } from 'node:os'
import path from 'node:path'

import getPort, { portNumbers } from 'get-port'

import { startMailCatcher } from '../mail/mailCatcher'
import { loadDemoData } from '../seed/demoData'
import { buildBackend, startBackend } from '../stack/backend'
import { DEVELOPMENT_DATABASE_URL } from '../stack/database'
import { copyCanvasKit, EXPO_ENVIRONMENT } from '../stack/expo'
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, STATE_DIRECTORY } from '../stack/paths'
import { checkGo, checkPostgres, checkRedis, requirePrerequisites } from '../stack/prerequisites'
import { startProcess, waitUntilReady, type BackgroundProcess } from '../stack/processes'

const services: { stop(): Promise<void> }[] = []
let isShuttingDown = false

async function shutDown(exitCode: number, reason?: string): Promise<void> {
  if (isShuttingDown) return
  isShuttingDown = true
  if (reason) console.error(`\n${reason}`)
  await Promise.all(services.map((service) => service.stop()))
  process.exit(exitCode)
}

function superviseProcess(service: BackgroundProcess): void {
  services.push(service)
  void service.exited.then((description) => shutDown(1, description))
}

/** Takes the next free port when another program, or another `npm run dev`, has the usual one. */
function findPort(preferredPort: number): Promise<number> {
  return getPort({ port: portNumbers(preferredPort, preferredPort + 100) })
}

/** Returns the address at which a phone on the same network reaches this machine. */
function getNetworkHost(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? address?.address ?? '127.0.0.1'
}

async function startExpo(
  label: string,
  projectDirectory: string,
  port: number,
  env: Record<string, string>,
): Promise<void> {
  const expo = startProcess('expo', ['start', '--port', String(port)], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, ...env },
    onLine: (line) => line.trim() && console.log(`[${label}] ${line}`),
  })
  superviseProcess(expo)
  await waitUntilReady(`http://127.0.0.1:${port}/status`, expo)
}

async function startStack(): Promise<void> {
  await requirePrerequisites([checkGo, checkPostgres])
  const redisProblem = await checkRedis()
  const networkHost = getNetworkHost()

  console.log('Building the server and the catalog…')
  await Promise.all([buildBackend(), copyCanvasKit()])

  console.log('Migrating the database and importing the catalog…')
  const apiPort = await findPort(8080)
  const phonePort = await findPort(8081)
  const previewPort = await findPort(8082)
  const previewUrl = `http://localhost:${previewPort}`
  const mailCatcher = await startMailCatcher({ smtpPort: 0, inboxPort: await findPort(8025) })
  services.push(mailCatcher)
  const backend = await startBackend({
    databaseUrl: DEVELOPMENT_DATABASE_URL,
    redisNamespace: 'fanous_development',
    listenHost: '0.0.0.0',
    port: apiPort,
    smtpPort: mailCatcher.smtpPort,
    mediaDirectory: path.join(STATE_DIRECTORY, 'media'),
    allowedOrigin: `${previewUrl},http://127.0.0.1:${previewPort}`,
  })
  superviseProcess(backend)

  console.log('Loading the demo data…')
  const logins = await loadDemoData(backend.apiUrl)

  // One after the other: loading either Metro configuration truncates NativeWind's shared files.
  await startExpo('phone', MOBILE_DIRECTORY, phonePort, {
    EXPO_PUBLIC_API_URL: `http://${networkHost}:${apiPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: networkHost,
  })
  await startExpo('preview', PREVIEW_DIRECTORY, previewPort, {
    EXPO_PUBLIC_API_URL: backend.apiUrl,
  })

  console.log(`
Fanous is running. Ctrl-C stops it.

  Browser preview   ${previewUrl}
  Phone             http://${networkHost}:${phonePort} (open it in a development build)
  API               ${backend.apiUrl}
  Mail              ${mailCatcher.inboxUrl}

${logins.map((login) => `  ${login}`).join('\n')}
`)
  if (redisProblem) {
    console.warn(
      `${redisProblem}\nReset mail, deletion purges and live updates are waiting for it.\n`,
    )
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(0))
await startStack().catch((error: Error) => shutDown(1, error.message))
