/** Everything that the app asks of the device. The entry point supplies one implementation. */
export interface DeviceServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string
  fetch: typeof fetch
  /** Language codes, most preferred first. */
  getPreferredLanguages(): string[]
  secureStorage: SecureStorage
  files: FileStorage
  gallery: Gallery
  documents: Documents
  speech: Speech
  audio: { createPlayer(): SoundPlayer }
  connectivity: Connectivity
  haptics: { play(pattern: HapticPattern): void }
  crypto: CryptoProvider
}

/** Keys may contain letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

/** Paths are relative to the app's private directory. A write is atomic and creates its parents. */
export interface FileStorage {
  readText(path: string): Promise<string | null>
  write(path: string, content: string | Uint8Array): Promise<void>
  download(url: string, path: string): Promise<void>
  /** Returns an address for an image view or a player, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>
  /** Returns the names of the files directly in `directory`. */
  list(directory: string): Promise<string[]>
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>
  readAssetAsBase64(moduleId: number): Promise<string>
}

export interface Gallery {
  /** Asks for write-only permission, then saves the image at `uri`. */
  saveImage(uri: string): Promise<'saved' | 'denied'>
}

export interface SharedTextFile {
  fileName: string
  mimeType: string
  text: string
}

export interface Documents {
  /** Opens the print dialog for an A4 page. Dismissing the dialog is not an error. */
  printHtml(html: string): Promise<void>
  sharePdf(html: string, fileName: string): Promise<void>
  shareTextFile(file: SharedTextFile): Promise<void>
}

export interface Voice {
  identifier: string
  /** A BCP 47 tag, such as `fr-FR`. */
  language: string
}

export interface Utterance {
  text: string
  /** A bare language code: Android reads a whole tag as one code. */
  language: string
  voiceIdentifier: string
  pitch: number
  rate: number
  /** Not every speech engine reports boundaries. */
  onBoundary?: (characterIndex: number) => void
}

export interface Speech {
  listVoices(): Promise<Voice[]>
  /** Resolves when the utterance ends or is stopped. Some engines never report either. */
  speak(utterance: Utterance): Promise<void>
  stop(): void
}

export type SoundStatus =
  { state: 'playing' | 'paused'; positionMs: number } | { state: 'loading' | 'finished' | 'failed' }

export interface SoundPlayer {
  /** Replaces the current sound with a bundled asset or an address, and plays it. */
  play(source: number | string, options?: { isLooping?: boolean; startMs?: number }): void
  pause(): void
  resume(): void
  seek(positionMs: number): void
  setVolume(volume: number): void
  /** Reports about ten times a second while playing. Returns the function that unsubscribes. */
  subscribe(listener: (status: SoundStatus) => void): () => void
  release(): void
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void
}

export type HapticPattern = 'selection' | 'success' | 'warning'

export interface CryptoProvider {
  createUuid(): string
  getRandomBytes(byteCount: number): Uint8Array
  /** Returns the digest of the UTF-8 encoding of `text`, in lowercase hex. */
  computeSha256(text: string): Promise<string>
}
