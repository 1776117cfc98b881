import type { LocalizedString, Skill } from '@fanous/domain'

import type { SkillFile } from '../source/skill-files'
import { SUBJECTS } from '../subjects'

export interface UnlinkedSkill extends SkillFile {
  /** As authored: gaps are allowed. */
  order: number
  titles: LocalizedString
  remedialSkillId?: string
}

function isSameCourse(first: UnlinkedSkill, second: UnlinkedSkill): boolean {
  return first.subjectId === second.subjectId && first.grade === second.grade
}

/** Every link points to a strictly earlier skill, so the links cannot form a cycle. */
function findRemedialError(skill: UnlinkedSkill, skills: UnlinkedSkill[]): string | undefined {
  if (skill.remedialSkillId === undefined) return undefined
  const remedial = skills.find(({ id }) => id === skill.remedialSkillId)
  if (!remedial) return `remedial skill "${skill.remedialSkillId}" does not exist or has errors`
  const isEarlier =
    remedial.grade < skill.grade || (isSameCourse(remedial, skill) && remedial.order < skill.order)
  return isEarlier
    ? undefined
    : `remedial skill "${remedial.id}" is not earlier, which could form a cycle`
}

/** Sorts skills into display order, and makes each the prerequisite of the next in its grade. */
export function linkSkills(unlinked: UnlinkedSkill[]): { skills: Skill[]; errors: string[] } {
  const getSubjectIndex = (skill: UnlinkedSkill) =>
    SUBJECTS.findIndex(({ id }) => id === skill.subjectId)
  const sorted = unlinked.toSorted(
    (first, second) =>
      getSubjectIndex(first) - getSubjectIndex(second) ||
      first.grade - second.grade ||
      first.order - second.order,
  )
  const errors: string[] = []
  const skills = sorted.map((skill, index): Skill => {
    const earlier = sorted.slice(0, index).filter((other) => isSameCourse(other, skill))
    const previous = earlier.at(-1)
    if (previous?.order === skill.order)
      errors.push(`${skill.path}: order ${skill.order} is also that of ${previous.path}`)
    if (earlier.some(({ id }) => id === skill.id))
      errors.push(`${skill.path}: id ${skill.id} is already used`)
    const remedialError = findRemedialError(skill, sorted)
    if (remedialError) errors.push(`${skill.path}: ${remedialError}`)
    return {
      id: skill.id,
      subjectId: skill.subjectId,
      grade: skill.grade,
      order: earlier.length + 1,
      titles: skill.titles,
      prerequisiteIds: previous ? [previous.id] : [],
      remedialSkillId: remedialError ? undefined : skill.remedialSkillId,
    }
  })
  return { skills, errors }
}
