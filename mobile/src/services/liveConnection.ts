import type { Schemas } from '@fanous/api-client'

export type LiveEvent = Schemas['LiveEvent']

const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 30_000
const READY_TIMEOUT_MS = 15_000
/** The server sends a heartbeat every 25 seconds. A router can drop a socket without closing it. */
const HEARTBEAT_TIMEOUT_MS = 60_000
/** The token was revoked, or the class no longer exists. */
const REFUSAL_CLOSE_CODES = [4401, 4404]

export interface LiveConnectionOptions {
  apiUrl: string
  /** Read on each connection, because the token is renewed in use. */
  getSubscription: () => Schemas['LiveSubscription']
  onEvent: (event: LiveEvent) => void
  onDisconnect: (isRefused: boolean) => void
}

/** Keeps a socket to `GET /live` open, reconnecting with back-off. Returns the function that closes it. */
export function openLiveConnection({
  apiUrl,
  getSubscription,
  onEvent,
  onDisconnect,
}: LiveConnectionOptions): () => void {
  let socket: WebSocket
  let timer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  function disconnect(): void {
    clearTimeout(timer)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }

  function reconnect(isRefused = false): void {
    disconnect()
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS)
    // Jitter spreads the reconnections that follow a server restart.
    restartTimer(connect, delayMs * (0.5 + Math.random() / 2))
    onDisconnect(isRefused)
  }

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`)
    restartTimer(reconnect, READY_TIMEOUT_MS)
    socket.onopen = () => socket.send(JSON.stringify(getSubscription()))
    socket.onclose = ({ code }) => reconnect(REFUSAL_CLOSE_CODES.includes(code))
    socket.onmessage = ({ data }) => {
      failureCount = 0
      restartTimer(reconnect, HEARTBEAT_TIMEOUT_MS)
      onEvent(JSON.parse(data))
    }
  }

  connect()
  return disconnect
}
