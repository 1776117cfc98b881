import { FakeWebSocket } from '../../tests/fakeWebSocket'
import { openLiveConnection } from './liveConnection'

function connect() {
  jest.useFakeTimers()
  FakeWebSocket.instances = []
  let tokenCount = 0
  const callbacks = { onEvent: jest.fn(), onDisconnect: jest.fn() }
  const close = openLiveConnection({
    apiUrl: 'https://api.test',
    getSubscription: () => ({ token: `token-${++tokenCount}` }),
    ...callbacks,
  })
  const socket = FakeWebSocket.getLatest()
  socket.acceptSubscription()
  return { socket, close, ...callbacks }
}

test('sends the token in the first message, never in the address', () => {
  const { socket } = connect()
  expect(socket.url).toBe('wss://api.test/live')
  expect(socket.sentMessages).toEqual([{ token: 'token-1' }])
})

test('reconnects with the current token', () => {
  connect().socket.emitClose(1001)
  jest.advanceTimersByTime(1000)
  FakeWebSocket.getLatest().acceptSubscription()
  expect(FakeWebSocket.getLatest().sentMessages).toEqual([{ token: 'token-2' }])
})

test('backs off while the server keeps closing the socket', () => {
  connect()
  for (let second = 0; second < 60; second++) {
    FakeWebSocket.getLatest().emitClose(1013)
    jest.advanceTimersByTime(1000)
  }
  expect(FakeWebSocket.instances.length).toBeGreaterThan(4)
  expect(FakeWebSocket.instances.length).toBeLessThan(10)
})

test('replaces a socket whose heartbeat has stopped', () => {
  const { socket, onDisconnect } = connect()
  jest.advanceTimersByTime(61_000)
  expect(socket.isClosed).toBe(true)
  expect(onDisconnect).toHaveBeenCalledWith(false)
  expect(FakeWebSocket.instances).toHaveLength(2)
})

test('reports a revoked token as a refusal', () => {
  const { socket, onDisconnect } = connect()
  socket.emitClose(4401)
  expect(onDisconnect).toHaveBeenCalledWith(true)
})

test('stays closed once the caller has closed it', () => {
  const { socket, close } = connect()
  socket.emitClose(1006)
  close()
  jest.advanceTimersByTime(120_000)
  expect(FakeWebSocket.instances).toHaveLength(1)
})
