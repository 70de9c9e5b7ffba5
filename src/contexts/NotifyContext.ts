import { createContext, useContext } from 'react';

export type NoticeKind = 'info' | 'success' | 'warning' | 'error';

export interface ToastAction {
  readonly label: string;
  /** Asked when it is tapped, since things may have changed while the toast showed. */
  isAvailable(): boolean;
  run(): void;
}

export type Notify = (message: string, kind?: NoticeKind, action?: ToastAction) => void;

export const NotifyContext = createContext<Notify | null>(null);

/** Shows a toast. The function never changes, so effects may depend on it. */
export function useNotify(): Notify {
  const notify = useContext(NotifyContext);
  if (!notify) throw new Error('useNotify needs a ToastHost above it.');
  return notify;
}
