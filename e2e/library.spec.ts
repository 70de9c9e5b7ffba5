import type { Page } from '@playwright/test';
import {
  button,
  countPixels,
  expect,
  field,
  goBack,
  keepScreenshot,
  newProject,
  pickFile,
  pictureOf,
  press,
  sharedFile,
  test,
  viewport,
} from './support';

const cards = (page: Page) => page.getByTestId('project');

async function backToLibrary(page: Page): Promise<void> {
  await goBack(page);
  await expect(button(page, 'Import file')).toBeEnabled();
}

async function brightThumbnailPixels(page: Page): Promise<number> {
  const picture = await pictureOf(page.getByTestId('thumbnail').first());
  return countPixels(picture, (red, green, blue) => Math.min(red, green, blue) > 110);
}

test('projects are made, renamed, duplicated, filtered and deleted', async ({ page }) => {
  await expect(page.getByText('No projects yet')).toBeVisible();
  await keepScreenshot(page, 'library-empty');
  await newProject(page);
  await backToLibrary(page);
  await expect.poll(() => brightThumbnailPixels(page)).toBeGreaterThan(500);

  await press(page, 'Actions for Untitled');
  await keepScreenshot(page, 'library-actions');
  await press(page, 'Rename');
  for (const [name, complaint] of [
    ['  ', 'Enter a name.'],
    ['x'.repeat(61), 'Use at most 60 characters.'],
  ]) {
    await field(page, 'Name').fill(name);
    await press(page, 'Rename');
    await expect(page.getByText(complaint)).toBeVisible();
  }
  await keepScreenshot(page, 'library-rename');
  await field(page, 'Name').fill('Robot');
  await press(page, 'Rename', 'Actions for Robot', 'Duplicate', 'Actions for Robot (2)');
  await press(page, 'Set status');
  await page.getByRole('dialog').getByRole('button', { name: 'Finished' }).tap();
  await expect(cards(page).filter({ hasText: 'Finished' })).toHaveCount(1);

  await page.reload();
  await expect(cards(page)).toHaveCount(2);
  await keepScreenshot(page, 'library');
  await press(page, 'Finished');
  await expect(cards(page)).toHaveText([/Robot \(2\)/]);
  await press(page, 'Template');
  await expect(page.getByText('Nothing is marked Template')).toBeVisible();

  await press(page, 'All', 'Actions for Robot', 'Delete', 'Cancel');
  await expect(cards(page)).toHaveCount(2);
  await press(page, 'Actions for Robot', 'Delete', 'Delete');
  await expect(cards(page)).toHaveText([/Robot \(2\)/]);
  await press(page, 'Open Robot (2)');
  await expect(viewport(page)).toBeVisible();
});

test('a GLB becomes a project, and a second import gets a name of its own', async ({ page }) => {
  const truck = sharedFile('samples/glb/CesiumMilkTruck.glb');
  for (const name of ['CesiumMilkTruck', 'CesiumMilkTruck (2)']) {
    await pickFile(page, 'Import file', truck);
    await expect(viewport(page).or(button(page, 'Continue'))).toBeVisible();
    if (await button(page, 'Continue').isVisible()) await press(page, 'Continue');
    await backToLibrary(page);
    await expect(button(page, `Open ${name}`)).toBeVisible();
  }
  await expect.poll(() => brightThumbnailPixels(page)).toBeGreaterThan(500);
  await keepScreenshot(page, 'library-imported');
});

test('a file that cannot be read gives its cause and changes nothing', async ({ page }) => {
  const buffer = Buffer.from('This is a shopping list, not a model.');
  await pickFile(page, 'Import file', { name: 'list.glb', mimeType: 'model/gltf-binary', buffer });
  await expect(page.getByText(/^Could not read file: \w/)).toBeVisible();
  await keepScreenshot(page, 'library-unreadable');
  await press(page, 'OK');
  await page.reload();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('the light appearance lasts through a reload', async ({ page }) => {
  const isLight = async () => {
    const picture = await pictureOf(page);
    return countPixels(picture, red => red > 240) > (picture.width * picture.height) / 2;
  };
  await newProject(page);
  await backToLibrary(page);
  expect(await isLight()).toBe(false);
  await press(page, 'Appearance', 'Light');
  await expect.poll(isLight).toBe(true);
  await page.reload();
  await expect(cards(page)).toHaveCount(1);
  await expect.poll(isLight).toBe(true);
  await keepScreenshot(page, 'library-light');
});
