import type { CaughtMessage } from '@fanous/dev'
import { expect } from '@playwright/test'

import { getTestEnvironment } from './environment'

/** Waits until `recipient` has at least `messageCount` messages, and returns the newest. */
export async function waitForMail(recipient: string, messageCount = 1): Promise<CaughtMessage> {
  let messages: CaughtMessage[] = []
  await expect(async () => {
    const response = await fetch(`${getTestEnvironment().inboxUrl}/messages`)
    const allMessages = (await response.json()) as CaughtMessage[]
    messages = allMessages.filter(({ recipients }) => recipients.includes(recipient))
    expect(messages.length).toBeGreaterThanOrEqual(messageCount)
  }).toPass({ timeout: 60_000 })
  return messages[0]!
}
