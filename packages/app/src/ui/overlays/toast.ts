import { createStore } from "zustand";
import { getErrorMessage } from "../error-message";

const MAX_TOAST_COUNT = 3;

export interface ToastAction {
  label: string;
  run(): void;
}

export interface Toast {
  id: number;
  kind: "status" | "error";
  message: string;
  actions: ToastAction[];
}

interface ToastState {
  toasts: Toast[];
  openPanelCount: number;
  /** The distance from the window's top at which a page wants its toasts, or null for the bottom. */
  pinnedTop: number | null;
}

export const toastStore = createStore<ToastState>(() => ({
  toasts: [],
  openPanelCount: 0,
  pinnedTop: null,
}));

let lastToastId = 0;

function addToast(toast: Omit<Toast, "id">): void {
  lastToastId += 1;
  const otherToasts = toastStore
    .getState()
    .toasts.filter(({ message }) => message !== toast.message);
  toastStore.setState({
    toasts: [...otherToasts, { ...toast, id: lastToastId }].slice(-MAX_TOAST_COUNT),
  });
}

export function showToast(message: string, ...actions: (ToastAction | undefined)[]): void {
  addToast({ kind: "status", message, actions: actions.filter((action) => action !== undefined) });
}

/** Takes an error or a user-facing message. */
export function showErrorToast(error: unknown): void {
  addToast({ kind: "error", message: getErrorMessage(error), actions: [] });
}

export function dismissToast(id: number): void {
  toastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

/** For a page that the previous page's confirmations would cover. Error toasts stay. */
export function dismissStatusToasts(): void {
  toastStore.setState(({ toasts }) => ({ toasts: toasts.filter(({ kind }) => kind === "error") }));
}

/** Shows toasts `top` points from the window's top, until the returned function is called. */
export function pinToastsAt(top: number): () => void {
  toastStore.setState({ pinnedTop: top });
  return () => toastStore.setState({ pinnedTop: null });
}

/** Moves toasts to the top, clear of a bottom panel, until the returned function is called. */
export function registerOpenPanel(): () => void {
  const adjustCount = (delta: number): void =>
    toastStore.setState(({ openPanelCount }) => ({ openPanelCount: openPanelCount + delta }));
  adjustCount(1);
  return () => adjustCount(-1);
}
