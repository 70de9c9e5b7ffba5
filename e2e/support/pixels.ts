import { type Locator, type Page, test } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

export interface Picture {
  width: number;
  height: number;
  /** RGBA, top row first. */
  data: Buffer;
}

export type PixelTest = (red: number, green: number, blue: number, alpha: number) => boolean;

export const isRed: PixelTest = (red, green, blue) => red > 90 && red > 2 * Math.max(green, blue);

/** From a PNG's bytes or path. */
export async function decodePicture(png: Buffer | string): Promise<Picture> {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export async function pictureOf(target: Page | Locator): Promise<Picture> {
  return decodePicture(await target.screenshot());
}

export function countPixels({ data }: Picture, matches: PixelTest): number {
  let count = 0;
  for (let at = 0; at < data.length; at += 4) {
    if (matches(data[at], data[at + 1], data[at + 2], data[at + 3])) count++;
  }
  return count;
}

/** How many pixels differ visibly between two pictures of one size. */
export function countChanged(before: Picture, after: Picture): number {
  let count = 0;
  for (let at = 0; at < before.data.length; at += 4) {
    const differs = (channel: number) =>
      Math.abs(before.data[at + channel] - after.data[at + channel]) > 12;
    if (differs(0) || differs(1) || differs(2)) count++;
  }
  return count;
}

/** Keeps .out/screenshots/NAME-phone.png or NAME-tablet.png for a person to look at. */
export async function keepScreenshot(page: Page, name: string): Promise<void> {
  const file = `${name}-${test.info().project.name}.png`;
  const folder = path.join(__dirname, '../../.out/screenshots');
  await page.screenshot({ path: path.join(folder, file), animations: 'disabled' });
}
