import { useCallback, useEffect, useRef, useState } from 'react';
import { runInSlices, type Task } from '@/utils/task';

interface Outcome<Result> {
  onDone(result: Result): void;
  onError(error: unknown): void;
}

export interface SlicedWork {
  /** Null unless the work has outlasted its first slice. */
  readonly progress: number | null;
  /** Takes over from any work still running, whose outcome is then never reported. */
  start<Result>(task: Task<Result>, outcome: Outcome<Result>): void;
  stop(): void;
}

export function useSlicedWork(): SlicedWork {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef({ aborted: false });

  const stop = useCallback(() => {
    running.current.aborted = true;
    setProgress(null);
  }, []);

  const start = useCallback(<Result>(task: Task<Result>, outcome: Outcome<Result>) => {
    running.current.aborted = true;
    const signal = { aborted: false };
    running.current = signal;
    const finish = (report: () => void) => {
      if (signal.aborted) return;
      setProgress(null);
      report();
    };
    runInSlices(task, { signal, onProgress: setProgress }).then(
      result => finish(() => outcome.onDone(result)),
      error => finish(() => outcome.onError(error)),
    );
  }, []);

  useEffect(() => stop, [stop]);
  return { progress, start, stop };
}
