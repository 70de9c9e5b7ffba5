import type { Page } from '@playwright/test';
import {
  button,
  countChanged,
  enter,
  expect,
  field,
  goBack,
  keepScreenshot,
  newProject,
  pickFile,
  pictureOf,
  pointIn,
  press,
  sharedFile,
  showPanel,
  test,
  viewport,
} from './support';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
const layerNames = (page: Page) => page.getByTestId('layers').getByLabel(/^Select /);

test('a Library project is appended beside the scene, undone, redone and kept', async ({
  page,
}) => {
  await newProject(page);
  await press(page, 'Add', 'Add Torus');
  await goBack(page);
  await newProject(page);
  await showPanel(page, 'Layers');
  const before = await pictureOf(viewport(page));

  await press(page, 'Add', 'Append project');
  await expect(page.getByText('This project')).toBeVisible();
  await keepScreenshot(page, 'append-list');
  await enter(page, 'Search', '(2');
  await expect(button(page, 'Choose Untitled')).toBeHidden();
  await enter(page, 'Search', 'unt');
  await press(page, 'Choose Untitled');
  await expect(page.getByLabel('Objects: 2')).toBeVisible();
  await expect(page.getByText('Its environment stays behind.')).toBeVisible();
  for (const name of ['Place beside the scene', 'Hide its sun', 'Extend the timeline to fit']) {
    await expect(toggle(page, name)).toBeChecked();
  }
  await keepScreenshot(page, 'append-summary');
  await press(page, 'Append');

  const toastUndo = page.getByRole('alert').getByRole('button', { name: 'Undo' });
  await toastUndo.tap();
  await expect(layerNames(page)).toHaveText(['Cube', 'Camera', 'Sun']);
  await press(page, 'Redo');
  await expect(button(page, 'Select Untitled')).toHaveAttribute('aria-selected', 'true');
  await expect
    .poll(async () => countChanged(before, await pictureOf(viewport(page))))
    .toBeGreaterThan(3000);
  await press(page, 'Unfold Untitled');
  await expect(button(page, 'Show Sun')).toBeVisible();
  await keepScreenshot(page, 'append-done');

  // Into itself, and reloaded at once: success means that it is on disk.
  await press(page, 'Add', 'Append project', 'Choose Untitled (2)');
  await expect(page.getByLabel('Objects: 3')).toBeVisible();
  await press(page, 'Append');
  await expect(toastUndo).toBeVisible();
  await page.reload();
  await press(page, 'Open Untitled (2)');
  await expect(viewport(page)).toBeVisible();
  await showPanel(page, 'Layers');
  await expect(layerNames(page)).toHaveText(['Cube', 'Camera', 'Sun', 'Untitled', 'Untitled (2)']);
});

test('a picked model is appended, and an unreadable file changes nothing', async ({ page }) => {
  const truck = sharedFile('samples/glb/CesiumMilkTruck.glb');
  await newProject(page);
  await press(page, 'Add', 'Append project');
  await pickFile(page, 'Choose a file', {
    name: 'notes.glb',
    mimeType: 'text/plain',
    buffer: Buffer.from('not a model'),
  });
  await expect(page.getByText(/^Could not read file: /)).toBeVisible();
  await pickFile(page, 'Choose a file', truck);
  await expect(page.getByLabel('Textures: 1')).toBeVisible();
  await press(page, 'Append');
  await expect(page.getByText('Appended “CesiumMilkTruck”')).toBeVisible();
  await keepScreenshot(page, 'append-truck');
});

test('layers are dragged, grouped, locked, renamed and deleted', async ({ page, touch }) => {
  await newProject(page);
  await showPanel(page, 'Layers');
  const drag = async (name: string, onto: string, down: number) => {
    await button(page, `Drag ${name}`).scrollIntoViewIfNeeded();
    await touch.drag(
      await pointIn(button(page, `Drag ${name}`)),
      await pointIn(button(page, `Drag ${onto}`), 0.5, down),
    );
  };
  const hold = async (name: string) => {
    await touch.send('touchStart', [await pointIn(button(page, `Select ${name}`))]);
    await expect(button(page, 'Rename')).toBeVisible();
    await touch.send('touchEnd', []);
  };

  await drag('Sun', 'Cube', 0.1);
  await expect(layerNames(page)).toHaveText(['Sun', 'Cube', 'Camera']);
  await drag('Camera', 'Sun', 0.5);
  await expect(layerNames(page)).toHaveText(['Sun', 'Camera', 'Cube']);
  await press(page, 'Fold Sun');
  await expect(layerNames(page)).toHaveText(['Sun', 'Cube']);

  await press(page, 'Several', 'Select Sun', 'Select Cube', 'Group');
  await expect(layerNames(page)).toHaveText(['Group', 'Sun', 'Cube']);
  await keepScreenshot(page, 'layers');
  await press(page, 'Lock Group', 'Ungroup', 'Unlock Sun');
  await expect(button(page, 'Unlock Cube')).toBeVisible();

  await hold('Sun');
  await press(page, 'Rename');
  await field(page, 'Name').fill('Солнце');
  await press(page, 'Rename');
  await expect(layerNames(page)).toHaveText(['Солнце', 'Cube']);
  await hold('Солнце');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(layerNames(page)).toHaveText(['Cube']);
});
