import { getBody, type Schemas } from '@fanous/api-client'
import { LIMITS, parseRoster } from '@fanous/domain'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactElement, useMemo, useState } from 'react'

import { QuranSwitch } from '@/components/composites/ChildProfileFields'
import { childProfileMessages } from '@/components/composites/childProfileMessages'
import { DiscardChangesSheet } from '@/components/composites/DiscardChangesSheet'
import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { LanguagePicker } from '@/components/composites/LanguagePicker'
import { Button } from '@/components/foundation/Button'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { TextField } from '@/components/foundation/TextField'
import { usePendingCodes } from '@/hooks/usePendingCodes'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { splitIntoCodeBatches } from '../codes/codeBatches'
import { SectionHeading } from '../components/SectionHeading'
import { schoolMessages } from '../messages'
import { useClassId, useClassReport, useSchoolMutation } from '../queries'
import { DraftNameRow } from './DraftNameRow'
import { rosterMessages } from './messages'
import { type RosterDraft, useRosterDraft } from './useRosterDraft'

/** Far more than 200 rows of Massar; it bounds the parsing that each keystroke repeats. */
const MAX_LIST_LENGTH = 200_000

/** Adds students in two steps: paste a list, then correct its names. `mode=single` skips the first. */
export function AddStudentsScreen(): ReactElement {
  const isSingle = useLocalSearchParams<{ mode?: string }>().mode === 'single'
  const report = useClassReport(useClassId()).data
  const draft = useRosterDraft(isSingle ? [''] : [], report?.students ?? [])
  const [pastedText, setPastedText] = useState('')
  const [reviewedText, setReviewedText] = useState<string>()
  const [isReviewing, setIsReviewing] = useState(isSingle)

  function review(names: string[]): void {
    // An unchanged list keeps its corrections, and the ids that a failed request may have created.
    if (pastedText !== reviewedText) draft.replaceNames(names)
    setReviewedText(pastedText)
    setIsReviewing(true)
  }

  return (
    <>
      {isReviewing ? (
        <ReviewStep
          report={report}
          draft={draft}
          onBack={isSingle ? undefined : () => setIsReviewing(false)}
        />
      ) : (
        <PasteStep
          report={report}
          text={pastedText}
          onChangeText={setPastedText}
          onContinue={review}
        />
      )}
      <DiscardChangesSheet hasChanges={pastedText.trim() !== '' || draft.students.length > 0} />
    </>
  )
}

interface PasteStepProps {
  report?: Schemas['ClassReport']
  text: string
  onChangeText: (text: string) => void
  onContinue: (names: string[]) => void
}

function PasteStep({ report, text, onChangeText, onContinue }: PasteStepProps): ReactElement {
  const t = useMessages(rosterMessages)
  const tSchool = useMessages(schoolMessages)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const isTooLong = text.length > MAX_LIST_LENGTH
  const names = useMemo(() => (isTooLong ? [] : parseRoster(text).names), [isTooLong, text])
  const limit = LIMITS.studentsPerClass
  const free = limit - (report?.students.length ?? 0)

  function findError(): string | undefined {
    if (isTooLong) return tSchool('tooLong', { limit: MAX_LIST_LENGTH })
    if (names.length > free) return t('tooMany', { total: names.length, free, limit })
    return names.length === 0 ? t('noNames') : undefined
  }
  const errorMessage = findError()
  const label = names.length > 0 ? `${t('review')} (${names.length})` : t('review')

  return (
    <Screen
      testID="paste-roster"
      title={t('title')}
      subtitle={report?.class.name}
      footer={
        <Button
          testID="review-names"
          label={label}
          onPress={() => (errorMessage ? setHasSubmitted(true) : onContinue(names))}
        />
      }
    >
      <TextField
        testID="roster-text"
        multiline
        label={t('listLabel')}
        placeholder={t('listExample')}
        helpText={t('listHelp')}
        errorMessage={hasSubmitted ? errorMessage : undefined}
        value={text}
        onChangeText={onChangeText}
        autoComplete="off"
        autoCorrect={false}
        style={{ height: 240 }}
      />
      <Notice tone="success" icon="shield-halved" message={t('privacy')} />
    </Screen>
  )
}

interface ReviewStepProps {
  report?: Schemas['ClassReport']
  draft: RosterDraft
  onBack?: () => void
}

function ReviewStep({ report, draft, onBack }: ReviewStepProps): ReactElement {
  const t = useMessages(rosterMessages)
  const tProfile = useMessages(childProfileMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const id = useClassId()
  const { addCodes } = usePendingCodes()
  const classmate = report?.students[0]
  const [contentLanguage, setContentLanguage] = useState(classmate?.contentLanguage ?? language)
  const [quranEnabled, setQuranEnabled] = useState(classmate?.quranEnabled ?? false)
  const { rows, students, idempotencyKey } = draft
  const invalidNumbers = rows.flatMap(({ issue }, index) =>
    issue === 'tooLong' ? [index + 1] : [],
  )

  const creation = useSchoolMutation(async (api) => {
    for (const chunk of splitIntoCodeBatches(students)) {
      const body = { idempotencyKey, contentLanguage, quranEnabled, students: chunk }
      const { codes } = await getBody(
        api.POST('/classes/{id}/students/bulk', { params: { path: { id } }, body }),
      )
      await addCodes(codes)
    }
  })

  return (
    <Screen
      testID="review-roster"
      title={t('title')}
      subtitle={report?.class.name}
      onBack={onBack}
      footer={
        <>
          {invalidNumbers.length > 0 && rows.length > 1 && (
            <Notice
              testID="invalid-names"
              tone="danger"
              message={t('fixNames', {
                count: invalidNumbers.length,
                numbers: invalidNumbers.join(', '),
              })}
            />
          )}
          <ErrorNotice error={creation.error} />
          <Button
            testID="submit-students"
            label={students.length > 0 ? t('submit', { count: students.length }) : t('title')}
            isDisabled={students.length === 0 || invalidNumbers.length > 0}
            isLoading={creation.isPending}
            onPress={() =>
              creation.mutate(undefined, {
                onSuccess: () => router.replace(`/school/classes/${id}/codes`),
              })
            }
          />
        </>
      }
    >
      {onBack && <SectionHeading title={t('review')} description={t('reviewHelp')} />}
      {rows.map((row, index) => (
        <DraftNameRow
          key={row.id}
          {...row}
          number={index + 1}
          isOnly={rows.length === 1}
          onRename={draft.rename}
          onRemove={draft.remove}
        />
      ))}
      <Button
        testID="append-name"
        variant="text"
        icon="plus"
        label={t('addName')}
        onPress={draft.appendRow}
      />
      <LanguagePicker
        label={tProfile('contentLanguage')}
        value={contentLanguage}
        onChange={setContentLanguage}
      />
      <QuranSwitch isChecked={quranEnabled} onChange={setQuranEnabled} />
    </Screen>
  )
}
