import type { Vec2 } from '@/types/geometry';

export interface Finger {
  readonly id: number;
  readonly x: number;
  readonly y: number;
}

export interface FingerDrag {
  move(point: Vec2): void;
  end(): void;
  cancel(): void;
}

export interface TouchActions {
  tap(point: Vec2): void;
  doubleTap(point: Vec2): void;
  fingersTap(count: number): void;
  beginDrag(point: Vec2): FingerDrag;
  /** The fingers' midpoint went from one place to another while their gap grew by a factor. */
  pinch(from: Vec2, to: Vec2, factor: number): void;
  /** No finger is down any more. */
  finish(): void;
}

export interface TouchRecognizer {
  down(changed: readonly Finger[]): void;
  move(changed: readonly Finger[]): void;
  up(changed: readonly Finger[]): void;
  cancel(): void;
}

const TAP_SLOP = 7;
const DOUBLE_TAP_SLOP = 32;
const DOUBLE_TAP_MS = 350;
const FINGERS_TAP_MS = 500;

const gap = (a: Vec2, b: Vec2): number => Math.hypot(a[0] - b[0], a[1] - b[1]);
const midpoint = (a: Vec2, b: Vec2): Vec2 => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];

/** One state machine for all fingers, since a second finger changes what the first one meant. */
export function createTouchRecognizer(
  actions: TouchActions,
  now: () => number = Date.now,
): TouchRecognizer {
  const fingers = new Map<number, { start: Vec2; point: Vec2 }>();
  let drag: FingerDrag | null = null;
  let pinched: readonly Vec2[] = [];
  let mostFingers = 0;
  let moved = false;
  let beganAt = 0;
  let lastTap: { point: Vec2; time: number } | null = null;

  const points = (): Vec2[] => Array.from(fingers.values(), finger => finger.point);

  function cancelDrag(): void {
    drag?.cancel();
    drag = null;
  }

  function tap(point: Vec2): void {
    const isSecond =
      lastTap !== null &&
      beganAt - lastTap.time < DOUBLE_TAP_MS &&
      gap(point, lastTap.point) < DOUBLE_TAP_SLOP;
    if (isSecond) actions.doubleTap(point);
    else actions.tap(point);
    lastTap = isSecond ? null : { point, time: now() };
  }

  function pinch(): void {
    const [a, b] = pinched;
    pinched = points();
    const [c, d] = pinched;
    actions.pinch(midpoint(a, b), midpoint(c, d), Math.max(gap(c, d), 1) / Math.max(gap(a, b), 1));
  }

  return {
    down(changed) {
      if (fingers.size === 0) {
        mostFingers = 0;
        moved = false;
        beganAt = now();
      }
      changed.forEach(({ id, x, y }) => fingers.set(id, { start: [x, y], point: [x, y] }));
      mostFingers = Math.max(mostFingers, fingers.size);
      pinched = points();
      if (mostFingers > 1) cancelDrag();
    },
    move(changed) {
      for (const { id, x, y } of changed) {
        const finger = fingers.get(id);
        if (!finger) continue;
        finger.point = [x, y];
        moved ||= gap(finger.start, finger.point) > TAP_SLOP;
        if (moved && mostFingers === 1) {
          drag ??= actions.beginDrag(finger.start);
          drag.move(finger.point);
        }
      }
      if (moved && fingers.size > 1) pinch();
    },
    up(changed) {
      const [first] = fingers.values();
      if (!first) return;
      changed.forEach(({ id }) => fingers.delete(id));
      pinched = points();
      if (fingers.size > 0) return;
      const ended = drag;
      drag = null;
      ended?.end();
      actions.finish();
      if (moved || mostFingers > 1) lastTap = null;
      if (moved) return;
      if (mostFingers === 1) tap(first.start);
      else if (now() - beganAt < FINGERS_TAP_MS) actions.fingersTap(mostFingers);
    },
    cancel() {
      if (fingers.size === 0) return;
      fingers.clear();
      cancelDrag();
      actions.finish();
    },
  };
}
