import type { Task } from '@/utils/task';

const RANGE_LENGTH = 256;

/** Visits the numbers below a count in short ranges, as the part of a task between two fractions. */
export function* inRanges(
  count: number,
  from: number,
  to: number,
  visit: (first: number, end: number) => void,
): Task<void> {
  for (let first = 0; first < count; first += RANGE_LENGTH) {
    const end = Math.min(count, first + RANGE_LENGTH);
    visit(first, end);
    yield from + ((to - from) * end) / count;
  }
}

/** The same one number at a time, where a call for each costs little beside the work. */
export function inSteps(
  count: number,
  from: number,
  to: number,
  visit: (index: number) => void,
): Task<void> {
  return inRanges(count, from, to, (first, end) => {
    for (let index = first; index < end; index++) visit(index);
  });
}
