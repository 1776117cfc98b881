import { File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import type { Documents } from '@/services/deviceServices'

const A4_SIZE_IN_POINTS = { width: 595, height: 842 }

/** iOS rejects with this code when the print dialog is dismissed. */
const PRINT_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE'

export const phoneDocuments: Documents = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_SIZE_IN_POINTS })
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_DISMISSED_CODE) throw error
    }
  },
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS })
    const file = new File(Paths.cache, fileName)
    await new File(uri).move(file, { overwrite: true })
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName)
    file.write(text)
    await shareAsync(file.uri, { mimeType })
  },
}
