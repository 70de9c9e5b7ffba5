import {
  countPixels,
  enter,
  expect,
  field,
  goBack,
  keepScreenshot,
  newProject,
  pickFile,
  pictureOf,
  type PixelTest,
  press,
  sharedFile,
  test,
  viewport,
} from './support';

const isGreen: PixelTest = (red, green, blue) => green > 90 && green > 2 * red && green > blue + 30;

test('a material’s colour and values show at once, and undo one at a time', async ({ page }) => {
  await newProject(page);
  await press(page, 'Material');
  const green = async () => countPixels(await pictureOf(viewport(page)), isGreen);
  await page.getByRole('group', { name: 'Colour' }).getByLabel('Green').tap();
  await expect.poll(green).toBeGreaterThan(10_000);
  await enter(page, 'Roughness', 0.2);
  await keepScreenshot(page, 'material');
  await press(page, 'Undo');
  await expect(field(page, 'Roughness')).toHaveValue('0.5');
  await press(page, 'Undo');
  await expect.poll(green).toBeLessThan(500);
});

test('an HDR image becomes the sky of the render, and a bad one is refused', async ({ page }) => {
  const sky = sharedFile('samples/hdr/rooitou_park_1k.hdr');
  await newProject(page);
  await press(page, 'Environment');
  await pickFile(page, 'Choose HDR image', {
    name: 'sky.hdr',
    mimeType: 'text/plain',
    buffer: Buffer.from('no picture'),
  });
  await expect(page.getByText(/^Could not read file: /)).toBeVisible();
  await pickFile(page, 'Choose HDR image', sky);
  await expect(page.getByText('Using a 1024 × 512 image')).toBeVisible();
  await keepScreenshot(page, 'environment');
  await goBack(page);
  await press(page, 'Render', '256 × 256');
  await enter(page, 'Samples', 2);
  await press(page, 'Start render');
  await expect(page.getByTestId('render-state')).toHaveText('Complete', { timeout: 120_000 });
  const isGrass: PixelTest = (_red, green, blue) => green > blue + 25;
  await expect
    .poll(async () => countPixels(await pictureOf(page.getByTestId('render-preview')), isGrass))
    .toBeGreaterThan(10_000);
  await keepScreenshot(page, 'environment-render');
});
