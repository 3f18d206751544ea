import { getDisplaySpans, type DisplayWindow } from '../layout/displayWindow';
import { getCellPoint, type Viewport } from '../scene/viewport';
import type { Link } from './findLinks';

/** A row is far thinner than a finger, so a tap this near to a link, in dp, hits it. */
const TOUCH_TOLERANCE = 12;

export function findTappedLink(
  window: DisplayWindow,
  links: readonly Link[],
  viewport: Viewport,
  point: { x: number; y: number },
): Link | undefined {
  let nearest: { link?: Link; distance: number } = { distance: TOUCH_TOLERANCE };
  for (const link of links) {
    for (const span of link.ranges.flatMap(range => getDisplaySpans(window, range))) {
      const { x, y } = getCellPoint(viewport, {
        displayIndex: span.displayIndex,
        col: span.startCol,
      });
      const width = (span.endCol - span.startCol) * viewport.cellWidth;
      const distance = Math.hypot(
        Math.max(0, x - point.x, point.x - x - width),
        Math.max(0, y - point.y, point.y - y - viewport.cellHeight),
      );
      if (distance < nearest.distance) {
        nearest = { link, distance };
      }
    }
  }
  return nearest.link;
}
