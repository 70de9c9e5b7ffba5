import type { Page } from '@playwright/test';
import {
  button,
  countChanged,
  countPixels,
  enter,
  expect,
  goBack,
  isRed,
  keepScreenshot,
  newProject,
  pickFile,
  pictureOf,
  type PixelTest,
  pointIn,
  press,
  sharedFile,
  test,
  type Touch,
  viewport,
} from './support';

const isViolet: PixelTest = (red, green, blue) =>
  blue > 110 && blue > 2 * green && red > green + 15;
const shown = async (page: Page, matches: PixelTest) =>
  countPixels(await pictureOf(viewport(page)), matches);

/** A place near the viewport's middle, in shares of its shorter side. */
async function nearMiddle(page: Page, right: number, down: number) {
  const { x, y, width, height } = (await viewport(page).boundingBox())!;
  const side = Math.min(width, height);
  return { x: x + width / 2 + right * side, y: y + height / 2 + down * side };
}

async function strokeAcross(page: Page, touch: Touch, down: number) {
  await touch.drag(await nearMiddle(page, -0.12, down), await nearMiddle(page, 0.15, down));
}

async function paintWhatIsInTheMiddle(page: Page, touch: Touch) {
  await expect(viewport(page)).toBeVisible();
  await touch.tap(await nearMiddle(page, -0.05, 0));
  await press(page, 'Paint');
  await expect(button(page, 'Metallic')).toBeVisible();
}

test('strokes show while drawn, undo one at a time and are saved', async ({ page, touch }) => {
  await newProject(page);
  await paintWhatIsInTheMiddle(page, touch);
  // The grid's X axis is red too.
  const unpainted = await shown(page, isRed);
  const redPaint = async () => (await shown(page, isRed)) - unpainted;

  await test.step('a second finger cancels the stroke', async () => {
    const [from, to] = [await nearMiddle(page, -0.1, 0), await nearMiddle(page, 0.1, 0)];
    await touch.send('touchStart', [from]);
    await touch.send('touchMove', [to]);
    await expect.poll(redPaint).toBeGreaterThan(1000);
    await touch.send('touchStart', [to, from]);
    await touch.send('touchEnd', []);
    await expect.poll(redPaint).toBeLessThan(50);
    await expect(button(page, 'Undo')).toBeDisabled();
  });

  await strokeAcross(page, touch, -0.02);
  await press(page, 'Mix a colour');
  await enter(page, 'Hue', 265);
  await press(page, 'Mix a colour');
  await strokeAcross(page, touch, 0.12);
  await expect.poll(() => shown(page, isViolet)).toBeGreaterThan(1000);
  await keepScreenshot(page, 'paint');

  await press(page, 'Undo');
  await expect.poll(() => shown(page, isViolet)).toBeLessThan(50);
  expect(await redPaint()).toBeGreaterThan(1000);
  await press(page, 'Undo');
  await expect.poll(redPaint).toBeLessThan(50);
  await press(page, 'Redo');

  await goBack(page);
  await expect(button(page, 'Paint')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Import file')).toBeEnabled();
  await page.reload();
  await press(page, /^Open /);
  await expect.poll(redPaint).toBeGreaterThan(1000);
});

test('a drag that starts off the model orbits, and paints nothing', async ({ page, touch }) => {
  await newProject(page);
  await paintWhatIsInTheMiddle(page, touch);
  const before = await pictureOf(viewport(page));
  await touch.drag(await pointIn(viewport(page), 0.04, 0.9), await pointIn(viewport(page)));
  await expect
    .poll(async () => countChanged(before, await pictureOf(viewport(page))))
    .toBeGreaterThan(3000);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('an imported model takes paint over its texture', async ({ page, touch }) => {
  await pickFile(page, 'Import file', sharedFile('samples/glb/CesiumMilkTruck.glb'));
  await expect(viewport(page).or(button(page, 'Continue'))).toBeVisible();
  if (await button(page, 'Continue').isVisible()) await press(page, 'Continue');
  await paintWhatIsInTheMiddle(page, touch);
  const unpainted = await shown(page, isRed);
  await strokeAcross(page, touch, 0);
  await expect(button(page, 'Undo')).toBeEnabled();
  await expect.poll(() => shown(page, isRed)).toBeGreaterThan(unpainted + 1000);
  await keepScreenshot(page, 'paint-truck');

  await goBack(page);
  await press(page, 'Render', '256 × 256');
  await enter(page, 'Samples', 8);
  await press(page, 'Start render');
  await expect(page.getByTestId('render-state')).toHaveText('Complete', { timeout: 120_000 });
  const rendered = async (matches: PixelTest) =>
    countPixels(await pictureOf(page.getByTestId('render-preview')), matches);
  const isLogoBlue: PixelTest = (red, green, blue) => blue > red + 50 && green > red + 20;
  await expect.poll(() => rendered(isRed)).toBeGreaterThan(300);
  expect(await rendered(isLogoBlue)).toBeGreaterThan(200);
  await keepScreenshot(page, 'render-truck');
});
