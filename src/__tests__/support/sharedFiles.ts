import { existsSync, readFileSync, realpathSync } from 'node:fs';
import { resolve } from 'node:path';

const SHARED = resolve(__dirname, '../../../../shared');

// Without links: a script there tells that it is the main one by comparing paths.
const REAL = existsSync(SHARED) ? realpathSync(SHARED) : SHARED;

export const sharedPath = (path: string) => resolve(REAL, path);
export const readShared = (path: string) => new Uint8Array(readFileSync(sharedPath(path)));

/** Public test files live beside the checkout; without them these suites are reported as skipped. */
export const describeWithShared = existsSync(SHARED) ? describe : describe.skip;
