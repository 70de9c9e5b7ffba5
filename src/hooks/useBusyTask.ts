import { useCallback, useRef, useState } from 'react';
import { useNotify } from '@/contexts';
import { Cancelled, messageOf } from '@/utils/errors';
import type { TaskControl } from '@/utils/task';

export interface BusyState {
  readonly title: string;
  /** Null until the work reports any. */
  readonly progress: number | null;
  readonly onCancel?: () => void;
}

interface RunOptions {
  readonly cancellable?: boolean;
  /** Takes the place of the error toast. */
  readonly onError?: (message: string) => void;
}

export interface BusyTask {
  /** Spread into a BusyOverlay while it is not null. */
  readonly busy: BusyState | null;
  /** Never rejects. A call made while other work runs, as by a double tap, is dropped. */
  run(
    title: string,
    work: (control: TaskControl) => Promise<unknown>,
    options?: RunOptions,
  ): Promise<void>;
}

export function useBusyTask(): BusyTask {
  const notify = useNotify();
  const [busy, setBusy] = useState<BusyState | null>(null);
  const running = useRef(false);

  const run = useCallback<BusyTask['run']>(
    async (title, work, { cancellable = true, onError } = {}) => {
      if (running.current) return;
      running.current = true;
      const abort = new AbortController();
      const onCancel = cancellable ? () => abort.abort() : undefined;
      setBusy({ title, progress: null, onCancel });
      try {
        await work({
          signal: abort.signal,
          onProgress: progress => setBusy(current => current && { ...current, progress }),
        });
      } catch (error) {
        if (error instanceof Cancelled) return;
        if (onError) onError(messageOf(error));
        else notify(messageOf(error), 'error');
      } finally {
        running.current = false;
        setBusy(null);
      }
    },
    [notify],
  );

  return { busy, run };
}
