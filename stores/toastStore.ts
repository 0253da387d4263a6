// The toast to show. It waits here, since the toast library drops what it gets before it mounts.
import { create } from 'zustand';

export interface ToastMessage {
  tone: 'good' | 'quiet' | 'wrong';
  text: string;
  undo?: () => unknown;
}

export const useLatestToast = create<{ toast?: ToastMessage }>(() => ({}));

export function showToast(toast: ToastMessage): void {
  useLatestToast.setState({ toast });
}
