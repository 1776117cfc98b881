import type { Documents } from '@/services/deviceServices'

export function saveDownload(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click()
}

function saveText(text: string, type: string, fileName: string): void {
  saveDownload(URL.createObjectURL(new Blob([text], { type })), fileName)
}

/** Sharing becomes a download. A page cannot make a PDF, so that download is the HTML itself. */
export const browserDocuments: Documents = {
  async printHtml(html) {
    document.querySelector('#print-frame')?.remove()
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'print-frame',
      srcdoc: html,
      hidden: true,
    })
    frame.addEventListener('load', () => frame.contentWindow?.print())
    document.body.append(frame)
  },
  sharePdf: async (html, fileName) => saveText(html, 'text/html', `${fileName}.html`),
  shareTextFile: async ({ text, mimeType, fileName }) => saveText(text, mimeType, fileName),
}
