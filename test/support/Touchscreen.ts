import type { CDPSession, Locator, Page } from '@playwright/test';

export type Point = [x: number, y: number];

const DRAG_STEP_COUNT = 12;

/** Multi-touch gestures, which Playwright's own touchscreen lacks. Needs `hasTouch`. */
export class Touchscreen {
  private constructor(private readonly session: CDPSession) {}

  static async attachToPage(page: Page): Promise<Touchscreen> {
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  /** Moves one finger from each of `startPoints` to the entry of `endPoints` at the same index. */
  async dragFingers(startPoints: Point[], endPoints: Point[]): Promise<void> {
    await this.sendTouch('touchStart', startPoints);
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const interpolateCoordinate = (start: number, end: number) =>
        start + ((end - start) * step) / DRAG_STEP_COUNT;
      await this.sendTouch(
        'touchMove',
        startPoints.map(([x, y], index) => [
          interpolateCoordinate(x, endPoints[index]![0]),
          interpolateCoordinate(y, endPoints[index]![1]),
        ]),
      );
    }
    await this.sendTouch('touchEnd', []);
  }

  /** Holds a finger near the start of `target` until `result` is visible. */
  async pressUntilVisible(target: Locator, result: Locator): Promise<void> {
    const { x, y, height } = (await target.boundingBox())!;
    await this.sendTouch('touchStart', [[x + 20, y + height / 2]]);
    await result.waitFor();
    await this.sendTouch('touchEnd', []);
  }

  private async sendTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
