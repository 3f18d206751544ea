import { create } from 'zustand';

export interface Toast {
  message: string;
}

/** Each toast is a new object, so that repeating a message restarts its display. */
export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
