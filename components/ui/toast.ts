import { create } from 'zustand';

import { getErrorMessage } from '@/lib/api/errors';

interface ToastOptions {
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface ToastContent extends ToastOptions {
  id: number;
  message: string;
}

/** The latest toast. ToastHost displays it. */
export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState(({ toast }) => ({
    toast: { id: (toast?.id ?? 0) + 1, message, ...options },
  }));
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { action: { label: 'Deshacer', onPress: onUndo } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'danger' });
}
