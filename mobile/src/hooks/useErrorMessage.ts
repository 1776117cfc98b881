import { addFrenchSpacing } from '@/i18n/defineMessages'
import { getErrorMessage } from '@/i18n/systemMessages'
import { useInterfaceLanguage } from '@/i18n/useMessages'

/** Returns the text for a failed request, or undefined when `error` is null or undefined. */
export function useErrorMessage(error: unknown): string | undefined {
  const language = useInterfaceLanguage()
  return error ? addFrenchSpacing(getErrorMessage(error)[language]) : undefined
}
