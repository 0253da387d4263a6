// The toast to show, and the removals that can still be undone.
import { create } from 'zustand';

const TOAST_MS = 4000;
/** Counts from the latest removal or Undo. */
export const UNDO_MS = 10_000;

export interface ToastMessage {
  tone: 'good' | 'quiet' | 'error';
  text: string;
  /** False if it failed. The Undo button then stays. */
  undo?: () => unknown;
}

interface ToastState {
  /** It follows the player from screen to screen until `endsAt`, in `performance.now()` time. */
  toast?: ToastMessage & { endsAt: number };
  /** The latest comes first. */
  removals: ToastMessage[];
}

export const useLatestToast = create<ToastState>(() => ({ removals: [] }));
let undoTimer: ReturnType<typeof setTimeout> | undefined;

function offerUndo(removals: ToastMessage[]): void {
  clearTimeout(undoTimer);
  if (removals.length > 0) undoTimer = setTimeout(endUndo, UNDO_MS);
  useLatestToast.setState({ removals });
}

export function endUndo(): void {
  offerUndo([]);
}

export function endToasts(): void {
  endUndo();
  useLatestToast.setState({ toast: undefined });
}

/** A message with `undo` joins the earlier ones, and no other toast pushes it away. */
export function showToast(message: ToastMessage): void {
  const toast = message.undo ? undefined : { ...message, endsAt: performance.now() + TOAST_MS };
  useLatestToast.setState({ toast });
  if (message.undo) offerUndo([message, ...useLatestToast.getState().removals]);
}

export async function undoLatest(): Promise<void> {
  const [latest, ...earlier] = useLatestToast.getState().removals;
  offerUndo(earlier);
  if ((await latest?.undo?.()) === false) showToast(latest);
}
