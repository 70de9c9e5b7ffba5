import type { Page } from '@playwright/test';
import {
  button,
  showPanel,
  enter,
  expect,
  field,
  keepScreenshot,
  newProject,
  pointIn,
  press,
  test,
  viewport,
} from './support';

const valueOf = async (page: Page, name: string) => Number(await field(page, name).inputValue());

test.beforeEach(async ({ page }) => {
  await newProject(page);
  await keepScreenshot(page, 'scene-new');
  await showPanel(page, 'Properties');
});

test('selects by tap, and transforms by gizmo and by number', async ({ page, touch }) => {
  await touch.tap(await pointIn(viewport(page)));
  await expect(field(page, 'Position Y')).toHaveValue('0');
  await keepScreenshot(page, 'scene-selected');
  const dragUpwardHandle = async () => {
    const { x, y } = await pointIn(viewport(page));
    await touch.drag({ x, y: y - 55 }, { x, y: y - 110 });
  };

  await dragUpwardHandle();
  await expect.poll(() => valueOf(page, 'Position Y')).toBeGreaterThan(0.1);
  await expect(field(page, 'Position X')).toHaveValue('0');
  await press(page, 'Undo');
  await expect(field(page, 'Position Y')).toHaveValue('0');

  await press(page, 'Scale');
  await dragUpwardHandle();
  await expect.poll(() => valueOf(page, 'Scale Y')).toBeGreaterThan(1.2);
  await expect(field(page, 'Scale X')).toHaveValue('1');

  await press(page, 'Rotate');
  await enter(page, 'Rotation X', 120);
  await expect(field(page, 'Rotation X')).toHaveValue('120');
  await expect(field(page, 'Rotation Y')).toHaveValue('0');
  await press(page, '2');
  await keepScreenshot(page, 'scene-rotate');
});

test('adds, duplicates and deletes objects', async ({ page }) => {
  await press(page, 'Add');
  await keepScreenshot(page, 'scene-add');
  await press(page, 'Add Torus', 'Duplicate');
  await showPanel(page, 'Layers');
  await press(page, 'Select Torus (2)');
  await showPanel(page, 'Properties');
  await press(page, 'Delete');
  await showPanel(page, 'Layers');
  await expect(button(page, 'Select Torus')).toBeVisible();
  await expect(button(page, 'Select Torus (2)')).toBeHidden();
  await keepScreenshot(page, 'scene-list');

  await press(page, 'Edit');
  await expect(page.getByText('Tap the object that you want to work on first.')).toBeVisible();
});

test('sets up lights and cameras', async ({ page }) => {
  await press(page, 'Add', 'Add Spot light');
  await enter(page, 'Cone angle', 70);
  await keepScreenshot(page, 'scene-light');
  await press(page, 'Undo');
  await expect(field(page, 'Cone angle')).toHaveValue('45');

  await press(page, 'Add', 'Add Camera');
  await enter(page, 'Focal length', 85);
  await press(page, 'Make active camera');
  await showPanel(page, 'Layers');
  await press(page, 'Select Camera');
  await showPanel(page, 'Properties');
  await expect(field(page, 'Focal length')).toHaveValue('35');
  await expect(button(page, 'Make active camera')).toBeVisible();
});

test('opens the Modeler on a double tap', async ({ page, touch }) => {
  await touch.doubleTap(await pointIn(viewport(page)));
  await expect(page.getByText('6 polygons')).toBeVisible();
  await press(page, 'Done');
  await expect(button(page, 'Render')).toBeVisible();
});
