import { Cancelled } from './errors';

/** Long work that yields its progress, 0 to 1, at least every few milliseconds on Hermes. */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskControl {
  readonly signal?: { readonly aborted: boolean };
  readonly onProgress?: (fraction: number) => void;
}

// A React Native timer waits for the next frame, so shorter slices would mostly be waiting.
const SLICE_MS = 40;

export function throwIfCancelled({ signal }: TaskControl): void {
  if (signal?.aborted) throw new Cancelled();
}

export function runToEnd<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Lets the screen draw and take touches between slices. Rejects with Cancelled on abort. */
export async function runInSlices<Result>(
  task: Task<Result>,
  control: TaskControl = {},
): Promise<Result> {
  for (;;) {
    throwIfCancelled(control);
    const deadline = Date.now() + SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();
    if (step.done) return step.value;
    control.onProgress?.(step.value);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
}

/** Runs a task as the part of a larger one between two fractions. */
export function* asPart<Result>(task: Task<Result>, from: number, to: number): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** The same for asynchronous work. */
export function controlPart(control: TaskControl, from: number, to: number): TaskControl {
  return {
    signal: control.signal,
    onProgress: fraction => control.onProgress?.(from + (to - from) * fraction),
  };
}
