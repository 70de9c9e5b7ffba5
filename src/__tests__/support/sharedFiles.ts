import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const SHARED = resolve(__dirname, '../../../../shared');

export const sharedPath = (path: string) => resolve(SHARED, path);
export const readShared = (path: string) => new Uint8Array(readFileSync(sharedPath(path)));

/** Public test files live beside the checkout; without them these suites are reported as skipped. */
export const describeWithShared = existsSync(SHARED) ? describe : describe.skip;
