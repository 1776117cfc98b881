import type { Schemas } from '@fanous/api-client'
import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'

import { type LiveActivity, type LiveStatus, useLiveUpdates } from '@/hooks/useLiveUpdates'

import { getClassKey } from '../queries'

const FEED_LENGTH = 3

export interface LiveClass {
  status: LiveStatus
  /** The latest activities since the screen opened, newest first. */
  feed: LiveActivity[]
}

/** Applies each finished activity to the student table at once; the other reports follow by refetch. */
export function useLiveClass(classId: string): LiveClass {
  const queryClient = useQueryClient()
  const [feed, setFeed] = useState<LiveActivity[]>([])
  const status = useLiveUpdates({
    classId,
    onRefetch: () => queryClient.invalidateQueries({ queryKey: getClassKey(classId) }),
    onActivity(event) {
      const { childId, summary, activity } = event
      setFeed((events) =>
        [event, ...events.filter((other) => other.activity.attemptId !== activity.attemptId)].slice(
          0,
          FEED_LENGTH,
        ),
      )
      queryClient.setQueryData<Schemas['ClassReport']>(
        getClassKey(classId, 'report'),
        (report) =>
          report && {
            ...report,
            students: report.students.map((student) =>
              student.id === childId ? { ...student, summary } : student,
            ),
          },
      )
    },
  })
  return { status, feed }
}
