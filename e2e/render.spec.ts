import type { Download, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  button,
  countPixels,
  decodePicture,
  enter,
  expect,
  goBack,
  keepScreenshot,
  newProject,
  pictureOf,
  press,
  test,
} from './support';

const state = (page: Page) => page.getByTestId('render-state');
const samplesDone = async (page: Page) =>
  parseInt(await page.getByTestId('render-samples').innerText(), 10);

/** react-native-web takes its AppState from the page's visibility. */
async function setVisibility(page: Page, value: 'hidden' | 'visible'): Promise<void> {
  await page.evaluate(visibility => {
    Object.defineProperty(document, 'visibilityState', { value: visibility, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test.beforeEach(async ({ page }) => {
  await newProject(page);
  await press(page, 'Render', '256 × 256');
});

test('a render is previewed, then saved as a PNG with alpha and an EXR', async ({ page }) => {
  await expect(button(page, 'Save')).toBeDisabled();
  await keepScreenshot(page, 'render-ready');
  await enter(page, 'Samples', 5000);
  await expect(page.getByText(/4096/)).toBeVisible();
  await enter(page, 'Samples', 8);
  await page.getByRole('switch', { name: 'Transparent background' }).tap();
  await page.getByRole('switch', { name: 'HDR file' }).tap();
  await press(page, 'Start render');
  await expect(state(page)).toHaveText('Complete', { timeout: 120_000 });
  await expect(page.getByText('8 / 8 samples')).toBeVisible();
  await expect(page.getByText('Slower on this device')).toBeVisible();
  const preview = page.getByTestId('render-preview');
  await expect
    .poll(async () => countPixels(await pictureOf(preview), red => red > 140))
    .toBeGreaterThan(1000);
  await keepScreenshot(page, 'render-complete');

  const downloads: Download[] = [];
  page.on('download', download => downloads.push(download));
  await press(page, 'Save');
  await expect.poll(() => downloads.length).toBe(2);
  const [pngPath, exrPath] = await Promise.all(downloads.map(download => download.path()));
  const png = await decodePicture(pngPath);
  expect([png.width, png.height, png.data[3]]).toEqual([256, 256, 0]);
  expect(countPixels(png, (_red, _green, _blue, alpha) => alpha === 255)).toBeGreaterThan(2000);
  expect((await readFile(exrPath)).readUInt32LE(0)).toBe(20000630);
});

test('a render pauses in the background, resumes with its samples and stops', async ({ page }) => {
  await enter(page, 'Samples', 4096);
  await press(page, 'Start render');
  await expect.poll(() => samplesDone(page), { timeout: 120_000 }).toBeGreaterThan(0);
  await keepScreenshot(page, 'render-running');

  await setVisibility(page, 'hidden');
  await expect(state(page)).toHaveText('Paused');
  // A tile that was already on the GPU may still finish its pass.
  await page.waitForTimeout(2000);
  const kept = await samplesDone(page);
  await page.waitForTimeout(1500);
  expect(await samplesDone(page)).toBe(kept);

  await setVisibility(page, 'visible');
  await expect.poll(() => samplesDone(page)).toBeGreaterThan(kept);
  await press(page, 'Stop');
  await expect(state(page)).toHaveText('Stopped');
  await expect(button(page, 'Save')).toBeEnabled();

  await goBack(page);
  await press(page, 'Cancel');
  await expect(button(page, 'Save')).toBeEnabled();
  await goBack(page);
  await press(page, 'Discard');
  await expect(button(page, 'Paint')).toBeVisible();
});
