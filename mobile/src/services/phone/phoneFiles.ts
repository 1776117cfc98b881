import { Asset } from 'expo-asset'
import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

import type { FileStorage } from '@/services/deviceServices'

/** Fills a temporary file and then moves it, so that an interrupted write leaves no partial file. */
async function writeAtomically(
  path: string,
  fill: (temporaryFile: File) => unknown,
): Promise<void> {
  const destination = new File(Paths.document, path)
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`)
  try {
    await fill(temporaryFile)
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    await temporaryFile.move(destination, { overwrite: true })
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete()
    throw error
  }
}

function writeContent(file: File, content: string | Uint8Array): void {
  file.write(content)
  // On Android, a write of bytes that fills the disk is cut short without an error.
  if (typeof content !== 'string' && file.size !== content.length)
    throw new Error(`Wrote ${file.size} of ${content.length} bytes to ${file.name}`)
}

export const phoneFiles: FileStorage = {
  async readText(path) {
    const file = new File(Paths.document, path)
    return file.exists ? file.text() : null
  },
  write: (path, content) => writeAtomically(path, (file) => writeContent(file, content)),
  download: (url, path) => writeAtomically(path, (file) => File.downloadFileAsync(url, file)),
  async getUri(path) {
    const file = new File(Paths.document, path)
    return file.exists ? file.uri : null
  },
  async list(path) {
    const directory = new Directory(Paths.document, path)
    if (!directory.exists) return []
    return directory.list().flatMap((entry) => (entry instanceof File ? entry.name : []))
  },
  async remove(path) {
    const uri = Paths.join(Paths.document, path)
    const { exists, isDirectory } = Paths.info(uri)
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete()
  },
  async readAssetAsBase64(moduleId) {
    const asset = await Asset.fromModule(moduleId).downloadAsync()
    return new File(asset.localUri ?? asset.uri).base64()
  },
}
