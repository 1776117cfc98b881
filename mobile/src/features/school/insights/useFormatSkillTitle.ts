import type { Schemas } from '@fanous/api-client'

import { formatGrade } from '@/i18n/format'
import { useInterfaceLanguage } from '@/i18n/useMessages'

/** Titles repeat across grades, so the title of a skill outside `classGrade` names its grade. */
export function useFormatSkillTitle(
  classGrade: number,
): (skill: Schemas['SkillReference']) => string {
  const language = useInterfaceLanguage()
  return ({ titles, grade }) =>
    grade === classGrade
      ? titles[language]
      : `${titles[language]} (${formatGrade(grade, language)})`
}
