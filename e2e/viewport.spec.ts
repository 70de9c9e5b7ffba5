import type { Page } from '@playwright/test';
import {
  button,
  countChanged,
  countPixels,
  expect,
  keepScreenshot,
  newProject,
  pictureOf,
  pointIn,
  press,
  test,
  viewport,
} from './support';

const isCube = (red: number, green: number, blue: number) =>
  red > 100 && Math.abs(red - green) < 8 && Math.abs(red - blue) < 12;
const cubeArea = async (page: Page) => countPixels(await pictureOf(viewport(page)), isCube);
const submissions = (page: Page) => page.evaluate(() => globalThis.gpuLog.submissions);

/** Runs the action and waits until the picture is a different one. */
async function expectChange(page: Page, action: () => Promise<void>): Promise<void> {
  const before = await pictureOf(viewport(page));
  await action();
  await expect
    .poll(async () => countChanged(before, await pictureOf(viewport(page))))
    .toBeGreaterThan(3000);
}

test.use({ colorScheme: 'dark' });

test.beforeEach(async ({ page }) => {
  await page.evaluate(() => {
    const log = (globalThis.gpuLog = { submissions: 0, device: null });
    const { submit } = GPUQueue.prototype;
    GPUQueue.prototype.submit = function (commands) {
      log.submissions++;
      submit.call(this, commands);
    };
    const { configure } = GPUCanvasContext.prototype;
    GPUCanvasContext.prototype.configure = function (options) {
      log.device = options.device;
      configure.call(this, options);
    };
  });
  await newProject(page);
  await expect.poll(() => cubeArea(page)).toBeGreaterThan(15_000);
});

test('fingers and the wheel move the view, and Frame brings the model back', async ({
  page,
  touch,
}) => {
  const at = (across: number, down: number) => pointIn(viewport(page), across, down);
  const area = await cubeArea(page);
  await touch.pinch(await at(0.5, 0.5), 200, 80);
  await expect.poll(() => cubeArea(page)).toBeLessThan(area / 2);
  await expectChange(page, async () =>
    touch.dragFingers([
      [await at(0.3, 0.8), await at(0.3, 0.6)],
      [await at(0.6, 0.8), await at(0.6, 0.6)],
    ]),
  );
  await press(page, 'Frame selection');
  await expect.poll(() => cubeArea(page)).toBeGreaterThan(0.9 * area);
  await expectChange(page, async () => touch.drag(await at(0.2, 0.85), await at(0.4, 0.85)));

  for (const name of ['Perspective', 'Top', 'Front']) await press(page, `View: ${name}`);
  await expect(button(page, 'View: Right')).toBeVisible();
  await keepScreenshot(page, 'viewport-right');

  const centre = await at(0.5, 0.5);
  await page.mouse.move(centre.x, centre.y);
  await page.mouse.wheel(0, 900);
  await expect.poll(() => cubeArea(page)).toBeLessThan(area / 3);
});

test('a drag through the camera is one step, which taps undo and redo', async ({ page, touch }) => {
  const at = (across: number) => pointIn(viewport(page), across, 0.85);
  await expectChange(page, () => press(page, 'Look through camera'));
  await expectChange(page, async () => touch.drag(await at(0.2), await at(0.5)));
  await keepScreenshot(page, 'viewport-camera');
  await expect(button(page, 'Undo')).toBeEnabled();
  await touch.tap(await at(0.3), await at(0.5));
  await expect(button(page, 'Undo')).toBeDisabled();
  await touch.tap(await at(0.3), await at(0.5), await at(0.7));
  await expect(button(page, 'Undo')).toBeEnabled();
});

test('it draws nothing while idle, and draws again on a new device', async ({ page }) => {
  await page.waitForTimeout(1000);
  const idle = await submissions(page);
  await page.waitForTimeout(1000);
  expect(await submissions(page)).toBe(idle);

  await page.evaluate(() => globalThis.gpuLog.device.destroy());
  await expect.poll(() => submissions(page)).toBeGreaterThan(idle);
  await expect.poll(() => cubeArea(page)).toBeGreaterThan(15_000);
  await expectChange(page, () => press(page, 'View: Perspective'));
});
