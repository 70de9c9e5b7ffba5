import type { Size } from '@/types/geometry';
import { clamp } from '@/utils/math';
import { WORKGROUP_SIDE } from './wgsl/integrator.wgsl';

// A phone resets a GPU that stays busy for long, and the screen is drawn between dispatches.
const DISPATCH_MS = 60;
// The preview and the counter move on after each pass.
const PASS_MS = 400;
const MAX_SAMPLES_PER_PASS = 16;
const FIRST_PATHS_PER_MS = 250;

/** Sizes the work from how long it has been taking. */
export class Pacer {
  private pathsPerMs = FIRST_PATHS_PER_MS;

  constructor(private readonly size: Size) {}

  /** Several samples at once keep the GPU's lanes full. The first few come singly, to show early. */
  beginPass(samplesDone: number, samplesTarget: number): number {
    const affordable = Math.floor((this.pathsPerMs * PASS_MS) / this.size.width / this.size.height);
    const most = Math.min(MAX_SAMPLES_PER_PASS, samplesDone, samplesTarget - samplesDone);
    return Math.max(1, Math.min(affordable, most));
  }

  rowsPerTile(sampleCount: number): number {
    const rows = (this.pathsPerMs * DISPATCH_MS) / this.size.width / sampleCount;
    return Math.max(1, Math.round(rows / WORKGROUP_SIDE)) * WORKGROUP_SIDE;
  }

  /** Speeds up only by steps, since rows of empty sky say little about the rows below them. */
  record(rows: number, sampleCount: number, milliseconds: number): void {
    const measured = (rows * this.size.width * sampleCount) / Math.max(milliseconds, 1);
    this.pathsPerMs = clamp(measured, this.pathsPerMs / 4, this.pathsPerMs * 1.5);
  }
}
