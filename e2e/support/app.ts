import { expect, type Locator, type Page } from '@playwright/test';

type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Screens lower in the stack stay in the page, hidden, so these look at visible things only. */
export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function viewport(page: Page): Locator {
  return page.getByTestId('viewport').filter({ visible: true });
}

/** Taps each button in turn. */
export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(page, name).tap();
}

export async function enter(page: Page, name: string, value: string | number): Promise<void> {
  await field(page, name).tap();
  await field(page, name).fill(String(value));
  await field(page, name).press('Enter');
  await expect(field(page, name).and(page.locator(':focus'))).toHaveCount(0);
}

export async function goBack(page: Page): Promise<void> {
  await page
    .getByLabel(/(^Go |, )back$/)
    .filter({ visible: true })
    .tap();
}

/** Taps a button that opens the system's picker, and picks the file. */
export async function pickFile(page: Page, buttonName: string, file: PickedFile): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles(file);
}

/** From the Library to the Scene of a new project. */
export async function newProject(page: Page): Promise<void> {
  await press(page, 'New project');
  await expect(viewport(page)).toBeVisible();
}

/** On a phone the Scene's panel starts folded and has tabs; docked, it shows both parts. */
export async function showPanel(page: Page, tab: 'Layers' | 'Properties'): Promise<void> {
  if (await button(page, 'Unfold panel').isVisible()) await press(page, 'Unfold panel');
  if (await button(page, tab).isVisible()) await press(page, tab);
}
