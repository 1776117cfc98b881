import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { promisify } from 'node:util'

export interface LocalHttpServer {
  url: string
  stop(): Promise<void>
}

/** Listens on loopback. A `port` of 0 takes any free port. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
): Promise<LocalHttpServer> {
  const server = createServer(listener).listen(port, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.closeAllConnections()
      await promisify(server.close.bind(server))()
    },
  }
}
