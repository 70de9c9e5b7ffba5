import { test as base, expect } from '@playwright/test';
import { Touch } from './touch';

export * from './app';
export * from './pixels';
export * from './sharedFiles';
export * from './touch';
export { expect };

const GPU_COMPLAINT = /WGSL|\[Invalid |While (calling|validating|encoding)/;

/** Starts in an empty Library, and fails on any uncaught error or WebGPU validation message. */
export const test = base.extend<{ touch: Touch }>({
  page: async ({ page }, run) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' || GPU_COMPLAINT.test(message.text())) {
        faults.push(message.text());
      }
    });
    await page.goto('/');
    await run(page);
    expect(faults.slice(0, 5)).toEqual([]);
  },
  touch: async ({ page }, run) => run(await Touch.on(page)),
});
