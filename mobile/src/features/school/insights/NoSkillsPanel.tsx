import books from '@iconify-icons/fluent-emoji-flat/books'
import type { ReactElement } from 'react'

import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useMessages } from '@/i18n/useMessages'

import { insightMessages } from './messages'

export function NoSkillsPanel(): ReactElement {
  const t = useMessages(insightMessages)
  return <StatusPanel illustration={books} title={t('noSkillsTitle')} message={t('noSkillsBody')} />
}
