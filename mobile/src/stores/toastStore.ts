import type { LocalizedString } from '@fanous/domain'
import { createStore, type StoreApi } from 'zustand'

export interface Toast {
  /** A `LocalizedString` is shown in the interface language of the moment. */
  message: string | LocalizedString
  tone?: 'success' | 'warning'
  onRetry?: () => void
}

export interface ToastState {
  toast: Toast | null
  showToast(toast: Toast): void
  dismissToast(): void
}

export type ToastStore = StoreApi<ToastState>

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
  }))
}
