import type { Page } from '@playwright/test';
import {
  button,
  enter,
  expect,
  field,
  goBack,
  keepScreenshot,
  newProject,
  pointIn,
  press,
  test,
  type Touch,
  viewport,
} from './support';

async function openMaterial(page: Page, touch: Touch): Promise<void> {
  await touch.tap(await pointIn(viewport(page)));
  await press(page, 'Material');
  await field(page, 'Metallic').scrollIntoViewIfNeeded();
}

test('a slider drag is one undo step, and its field checks what is typed', async ({
  page,
  touch,
}) => {
  await newProject(page);
  await openMaterial(page, touch);
  const slider = page.getByRole('slider', { name: 'Metallic slider' });
  const metallic = field(page, 'Metallic');

  await touch.drag(await pointIn(slider, 0.1), await pointIn(slider, 0.99));
  await expect(metallic).toHaveValue('1');
  await touch.tap(await pointIn(slider));
  await expect(metallic).toHaveValue('0.5');
  await press(page, 'Undo');
  await expect(metallic).toHaveValue('1');
  await press(page, 'Undo');
  await expect(metallic).toHaveValue('0');
  await expect(button(page, 'Undo')).toBeDisabled();

  await enter(page, 'Metallic', '7');
  await expect(page.getByText('Enter 0 to 1.')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await keepScreenshot(page, 'controls');
  await enter(page, 'Metallic', '0,25');
  await expect(metallic).toHaveValue('0.25');

  await press(page, 'Fold panel');
  await expect(metallic).toBeHidden();
  await press(page, 'Unfold panel');
  await expect(metallic).toHaveValue('0.25');
});

test('a failed save stays on the screen, and Retry keeps the edit', async ({ page, touch }) => {
  await newProject(page);
  await openMaterial(page, touch);
  const freeStorage = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => (IDBObjectStore.prototype.put = put);
  });
  await enter(page, 'Metallic', 0.75);
  const failure = page.getByText(/^Your latest changes are not saved/);
  await expect(failure).toBeVisible();
  await goBack(page);
  await goBack(page);
  await expect(button(page, 'Import file')).toBeEnabled();
  await expect(failure).toBeVisible();
  await keepScreenshot(page, 'save-failure');

  await freeStorage.evaluate(restore => restore());
  await press(page, 'Retry');
  await expect(failure).toBeHidden();
  await page.reload();
  await press(page, 'Open Untitled');
  await expect(viewport(page)).toBeVisible();
  await openMaterial(page, touch);
  await expect(field(page, 'Metallic')).toHaveValue('0.75');
});
