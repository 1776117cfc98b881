import { BalooBhaijaan2_700Bold } from '@expo-google-fonts/baloo-bhaijaan-2/700Bold'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { SKILL_NODE_DRAWINGS } from '@/components/composites/skillNodeDrawings.gen'
import { useRuntime } from '@/hooks/useRuntime'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { createFileName } from '../fileName'
import { type CodeSheet, renderCodeSheet } from './codeSheet'
import { codeMessages } from './messages'

/** Sends the sheet, in the administrator's language, to the print dialog or the share sheet. */
export function usePrintCodeSheet(
  content: Pick<CodeSheet, 'schoolName' | 'className' | 'cards'>,
): UseMutationResult<void, Error, 'printer' | 'pdf'> {
  const t = useMessages(codeMessages)
  const language = useInterfaceLanguage()
  const { files, documents } = useRuntime().device
  return useMutation({
    meta: { showsOwnError: true },
    async mutationFn(output) {
      const fontBase64 = await files.readAssetAsBase64(BalooBhaijaan2_700Bold)
      const html = renderCodeSheet({
        ...content,
        language,
        fontBase64,
        logoSvg: SKILL_NODE_DRAWINGS.logo,
      })
      if (output === 'printer') await documents.printHtml(html)
      else await documents.sharePdf(html, createFileName([t('title'), content.className], 'pdf'))
    },
  })
}
