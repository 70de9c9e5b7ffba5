import type { Page } from '@playwright/test';
import {
  button,
  countChanged,
  enter,
  expect,
  keepScreenshot,
  newProject,
  pictureOf,
  pointIn,
  press,
  test,
  viewport,
} from './support';

const shows = (page: Page, text: string) =>
  expect(page.getByText(text, { exact: true })).toBeVisible();

test.beforeEach(async ({ page }) => {
  await newProject(page);
  await press(page, 'Edit');
  await shows(page, '6 polygons');
});

test('extrudes a tapped face with a live preview, as one undo step', async ({ page, touch }) => {
  await touch.tap(await pointIn(viewport(page), 0.45, 0.55));
  await shows(page, '1 selected');
  await keepScreenshot(page, 'modeler');

  await press(page, 'Extrude');
  await shows(page, '10 polygons');
  await press(page, 'Cancel');
  await shows(page, '6 polygons');
  await expect(button(page, 'Undo')).toBeDisabled();

  await press(page, 'Extrude');
  await enter(page, 'Distance', 1);
  await press(page, 'Apply', 'Undo');
  await shows(page, '6 polygons');
  await expect(button(page, 'Undo')).toBeDisabled();
  await press(page, 'Redo');
  await shows(page, '10 polygons');

  await press(page, 'Bevel');
  await expect(page.getByText('10 polygons')).toBeHidden();
  await keepScreenshot(page, 'modeler-bevel');
  await press(page, 'Undo');
  await shows(page, '10 polygons');
  await expect(button(page, 'Apply')).toBeHidden();

  await press(page, 'Inset', 'Done', 'Edit');
  await shows(page, '14 polygons');
});

test('says why a tool will not run, and runs it once it can', async ({ page, touch }) => {
  await press(page, 'Edge', 'Extrude');
  await shows(page, 'Extrude works on polygons.');
  await expect(button(page, 'Apply')).toBeDisabled();
  await keepScreenshot(page, 'modeler-refusal');
  await press(page, 'Polygon');
  await shows(page, 'Select polygons first.');
  await touch.tap(await pointIn(viewport(page), 0.45, 0.55));
  await shows(page, '10 polygons');
});

test('boxes what is in sight, and moves the selection by its gizmo', async ({ page, touch }) => {
  const view = viewport(page);
  await press(page, 'Point', 'Box');
  await touch.send('touchStart', [await pointIn(view, 0.02, 0.98)]);
  await touch.send('touchMove', [await pointIn(view)]);
  await touch.send('touchMove', [await pointIn(view, 0.95, 0.1)]);
  // The finger rests before it lifts: after a flick, Chromium spends the next tap on stopping it.
  await page.waitForTimeout(200);
  await keepScreenshot(page, 'modeler-box');
  await touch.send('touchEnd', []);
  await shows(page, '7 selected');
  await press(page, 'Edge');
  await shows(page, '9 selected');
  await press(page, 'Select none');
  await shows(page, 'Drag around edges to select');
  await press(page, 'Box', 'Select all');
  await shows(page, '12 selected');

  const before = await pictureOf(view);
  const { x, y } = await pointIn(view);
  await touch.drag({ x, y: y - 55 }, { x, y: y - 130 });
  await expect(button(page, 'Undo')).toBeEnabled();
  await expect.poll(async () => countChanged(before, await pictureOf(view))).toBeGreaterThan(2000);
  await press(page, 'Undo');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('shows the progress of long work, and Cancel leaves the mesh alone', async ({ page }) => {
  await press(page, 'Subdivide');
  await enter(page, 'Levels', 4);
  await press(page, 'Apply');
  await shows(page, '1,536 polygons');
  await press(page, 'Subdivide');
  // Keeps the work going for long enough to be seen on any machine.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await enter(page, 'Levels', 5);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await press(page, 'Cancel');
  await shows(page, '1,536 polygons');
  await expect(page.getByRole('progressbar')).toBeHidden();
});
