import type { LiveEvent } from '@/services/liveConnection'

/** The global `WebSocket` of every test. It stays silent until the test plays the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = []

  readonly sentMessages: unknown[] = []
  isClosed = false
  onopen: (() => void) | null = null
  onmessage: ((event: { data: string }) => void) | null = null
  onclose: ((event: { code: number }) => void) | null = null

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this)
  }

  static getLatest(): FakeWebSocket {
    return FakeWebSocket.instances[FakeWebSocket.instances.length - 1]!
  }

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text))
  }

  close(): void {
    this.isClosed = true
  }

  acceptSubscription(): void {
    this.onopen?.()
    this.emitEvent({ type: 'ready' })
  }

  emitEvent(event: LiveEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) })
  }

  emitClose(code: number): void {
    this.onclose?.({ code })
  }
}
