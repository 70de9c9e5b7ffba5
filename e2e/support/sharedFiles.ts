import { test } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** A public test file beside the checkout. Skips the test that asks for a missing one. */
export function sharedFile(name: string): string {
  const file = path.join(__dirname, '../../../shared', name);
  test.skip(!existsSync(file), `${name} is not beside this checkout.`);
  return file;
}
