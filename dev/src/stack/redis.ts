import { createClient } from 'redis'

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379'

type RedisClient = ReturnType<typeof createClient>

async function runWithRedis(operation: (client: RedisClient) => Promise<unknown>): Promise<void> {
  const client: RedisClient = createClient({ url: REDIS_URL, socket: { reconnectStrategy: false } })
  // A connection error also rejects the pending command; without a listener it would end the process.
  client.on('error', () => {})
  await client.connect()
  try {
    await operation(client)
  } finally {
    client.destroy()
  }
}

/** Rejects when Redis does not answer at `REDIS_URL`. */
export function pingRedis(): Promise<void> {
  return runWithRedis((client) => client.ping())
}

/** Deletes the keys and asynq queues whose names contain `namespace`. */
export function deleteRedisNamespace(namespace: string): Promise<void> {
  return runWithRedis(async (client) => {
    for await (const keys of client.scanIterator({ MATCH: `*${namespace}*`, COUNT: 1000 })) {
      if (keys.length > 0) await client.del(keys)
    }
    const queueNames = await client.sMembers('asynq:queues')
    const ownQueueNames = queueNames.filter((queueName) => queueName.includes(namespace))
    if (ownQueueNames.length > 0) await client.sRem('asynq:queues', ownQueueNames)
  })
}
