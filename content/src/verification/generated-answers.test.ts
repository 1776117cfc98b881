import { describe, expect, it } from 'vitest'

import { expandItem } from '../source/expand-item'
import { itemSchema } from '../source/schema'
import { listSkillFiles, loadSkillSource } from '../source/skill-files'
import { localizeText } from '../text/localize'
import { findFalseStatements, verifyItem } from './verify-item'

describe.each(listSkillFiles().filter(({ isGenerated }) => isGenerated))('$path', (file) => {
  it('has answers and steps that mathjs recomputes', async () => {
    const skill = await loadSkillSource(file)
    const items = skill.items
      .flatMap((item) => expandItem(item, {}))
      .map((variant) => itemSchema.parse(variant.localize('en')))

    const actual = items.flatMap((item) => {
      const { errors, isRecomputed } = verifyItem(item)
      // An answer that is read from a picture has no calculation to repeat.
      const isUnverifiable = item.number !== undefined && !item.picture && !isRecomputed
      return [...errors, ...(isUnverifiable ? ['number needs a check'] : [])].map(
        (error) => `${error}: ${item.prompt}`,
      )
    })

    expect([...findFalseStatements(localizeText(skill.example, 'en')), ...actual]).toEqual([])
  })
})
