import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  button,
  countPixels,
  decodePicture,
  enter,
  expect,
  goBack,
  isRed,
  keepScreenshot,
  newProject,
  pictureOf,
  pointIn,
  press,
  test,
  viewport,
} from './support';

test('a cube is modeled, painted, rendered and saved, and is there after a reload', async ({
  page,
  touch,
}) => {
  const shows = (text: string | RegExp) =>
    expect(page.getByText(text, { exact: true })).toBeVisible();
  const redInView = async () => countPixels(await pictureOf(viewport(page)), isRed);
  const polygons = page.getByText(/^\d+ polygons$/);

  await shows('No projects yet');
  await newProject(page);

  await press(page, 'Edit');
  await shows('6 polygons');
  await touch.tap(await pointIn(viewport(page), 0.45, 0.55));
  await press(page, 'Extrude');
  await enter(page, 'Distance', 1);
  await press(page, 'Apply');
  await shows('10 polygons');
  await press(page, 'Undo');
  await shows('6 polygons');
  await press(page, 'Redo', 'Select all', 'Bevel');
  await expect(polygons).not.toHaveText('10 polygons');
  await press(page, 'Apply');
  const beveled = await polygons.innerText();
  await keepScreenshot(page, 'job-model');
  await press(page, 'Done', 'Paint');

  await expect(button(page, 'Red')).toBeVisible();
  await press(page, 'Blue', 'Red');
  const unpainted = await redInView();
  await touch.drag(
    await pointIn(viewport(page), 0.42, 0.55),
    await pointIn(viewport(page), 0.6, 0.48),
  );
  await expect.poll(redInView).toBeGreaterThan(unpainted + 800);
  await keepScreenshot(page, 'job-paint');
  await goBack(page);

  await press(page, 'Render', '256 × 256');
  await enter(page, 'Samples', 16);
  await page.getByRole('switch', { name: 'Transparent background' }).tap();
  await page.getByRole('switch', { name: 'HDR file' }).tap();
  await press(page, 'Start render');
  await expect(page.getByTestId('render-state')).toHaveText('Complete', { timeout: 120_000 });
  await keepScreenshot(page, 'job-render');

  const downloads: Download[] = [];
  page.on('download', download => downloads.push(download));
  await press(page, 'Save');
  await expect.poll(() => downloads.length).toBe(2);
  const png = await decodePicture(await downloads[0].path());
  expect(countPixels(png, isRed)).toBeGreaterThan(150);
  expect(countPixels(png, (_red, _green, _blue, alpha) => alpha === 0)).toBeGreaterThan(20_000);
  expect(countPixels(png, (_red, _green, _blue, alpha) => alpha === 255)).toBeGreaterThan(4000);
  expect((await readFile(await downloads[1].path())).readUInt32LE(0)).toBe(20000630);

  // Without leaving the project first, so that it is autosave that kept the work.
  await page.reload();
  await press(page, 'Open Untitled');
  await expect.poll(redInView).toBeGreaterThan(unpainted + 400);
  await press(page, 'Edit');
  await shows(beveled);
});
