/** A whole class can finish at once, so the changes within this delay share one refetch. */
const REFETCH_DELAY_MS = 700

export interface RefetchScheduler {
  schedule(): void
  stop(): void
}

/**
 * Runs one `refetch` at a time. A change during a refetch may be missing from its response, so it
 * schedules another; cancelling instead would keep a busy class on a slow network from refreshing.
 */
export function createRefetchScheduler(refetch: () => unknown): RefetchScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined
  let hasChanges = false

  async function runRefetch(): Promise<void> {
    hasChanges = false
    await refetch()
    timer = undefined
    if (hasChanges) schedule()
  }

  function schedule(): void {
    hasChanges = true
    timer ??= setTimeout(runRefetch, REFETCH_DELAY_MS)
  }

  function stop(): void {
    hasChanges = false
    clearTimeout(timer)
  }

  return { schedule, stop }
}
