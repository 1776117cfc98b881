import { findDuplicateIndexes, isNameTooLong, normalizeName } from '@fanous/domain'
import { useCallback, useState } from 'react'

import { useRequestId } from '@/hooks/useRequestId'
import { useRuntime } from '@/hooks/useRuntime'

export interface DraftStudent {
  /** Drawn once per row, so that a retried request creates nobody twice. */
  id: string
  displayName: string
}

export interface DraftRow extends DraftStudent {
  issue?: 'tooLong' | 'duplicate'
}

export interface RosterDraft {
  idempotencyKey: string
  rows: DraftRow[]
  /** The rows that have a name, normalized. */
  students: DraftStudent[]
  replaceNames(names: string[]): void
  appendRow(): void
  rename(id: string, displayName: string): void
  remove(id: string): void
}

/** The editable list of names to add. `enrolledStudents` are checked for duplicates too. */
export function useRosterDraft(
  initialNames: string[],
  enrolledStudents: DraftStudent[],
): RosterDraft {
  const { crypto } = useRuntime().device
  const createRow = (displayName: string): DraftStudent => ({
    id: crypto.createUuid(),
    displayName,
  })
  const [drafts, setDrafts] = useState(() => initialNames.map(createRow))
  const [idempotencyKey] = useRequestId()

  const others = enrolledStudents.filter(({ id }) => !drafts.some((draft) => draft.id === id))
  const duplicateIndexes = findDuplicateIndexes(
    [...others, ...drafts].map(({ displayName }) => displayName),
  )
  const findIssue = (name: string, index: number): DraftRow['issue'] => {
    if (isNameTooLong(normalizeName(name))) return 'tooLong'
    return duplicateIndexes.includes(others.length + index) ? 'duplicate' : undefined
  }

  return {
    idempotencyKey,
    rows: drafts.map((draft, index) => ({ ...draft, issue: findIssue(draft.displayName, index) })),
    students: drafts
      .map(({ id, displayName }) => ({ id, displayName: normalizeName(displayName) }))
      .filter(({ displayName }) => displayName !== ''),
    replaceNames: (names) => setDrafts(names.map(createRow)),
    appendRow: () => setDrafts([...drafts, createRow('')]),
    rename: useCallback(
      (id, displayName) =>
        setDrafts((rows) => rows.map((row) => (row.id === id ? { id, displayName } : row))),
      [],
    ),
    remove: useCallback((id) => setDrafts((rows) => rows.filter((row) => row.id !== id)), []),
  }
}
