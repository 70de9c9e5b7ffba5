import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** A place on an element, as shares of its width and height. The middle by default. */
export async function pointIn(locator: Locator, across = 0.5, down = 0.5): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on the screen.`);
  return { x: box.x + box.width * across, y: box.y + box.height * down };
}

/** Real touches, in page coordinates. */
export class Touch {
  private constructor(private readonly session: CDPSession) {}

  static async on(page: Page): Promise<Touch> {
    return new Touch(await page.context().newCDPSession(page));
  }

  /** Several points make a tap with several fingers. */
  async tap(...points: Point[]): Promise<void> {
    await this.tapTimes(1, points);
  }

  async doubleTap(point: Point): Promise<void> {
    await this.tapTimes(2, [point]);
  }

  async drag(from: Point, to: Point, steps = 10): Promise<void> {
    await this.dragFingers([[from, to]], steps);
  }

  /** Each finger goes from its first point to its second. */
  async dragFingers(fingers: [Point, Point][], steps = 10): Promise<void> {
    const at = (share: number) => fingers.map(([from, to]) => between(from, to, share));
    await this.send('touchStart', at(0));
    for (let step = 1; step <= steps; step++) await this.send('touchMove', at(step / steps));
    // The fingers rest before they lift: after a flick, Chromium spends the next tap on stopping it.
    await new Promise(resolve => setTimeout(resolve, 200));
    await this.send('touchEnd', []);
  }

  async pinch(centre: Point, fromGap: number, toGap: number): Promise<void> {
    const finger = (side: number): [Point, Point] => [
      { x: centre.x + (side * fromGap) / 2, y: centre.y },
      { x: centre.x + (side * toGap) / 2, y: centre.y },
    ];
    await this.dragFingers([finger(-1), finger(1)]);
  }

  async send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  // Sent without waiting in between, or a busy machine would turn a tap into a long press.
  private async tapTimes(count: number, points: Point[]): Promise<void> {
    const taps = Array.from({ length: count }, () => [
      this.send('touchStart', points),
      this.send('touchEnd', []),
    ]);
    await Promise.all(taps.flat());
  }
}
