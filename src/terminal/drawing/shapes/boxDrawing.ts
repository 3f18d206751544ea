import type { SkRect } from '@shopify/react-native-skia';

import { createRect, type CellBox, type CellShape } from './cellShape';

const NONE = 0;
const LIGHT = 1;
const HEAVY = 2;
const DOUBLE = 3;

/** Each character, followed by the weights of its up, right, down and left arms. */
const ARM_TABLE = `
  ─0101 ━0202 │1010 ┃2020 ┌0110 ┍0210 ┎0120 ┏0220 ┐0011 ┑0012 ┒0021 ┓0022 └1100 ┕1200 ┖2100 ┗2200
  ┘1001 ┙1002 ┚2001 ┛2002 ├1110 ┝1210 ┞2110 ┟1120 ┠2120 ┡2210 ┢1220 ┣2220 ┤1011 ┥1012 ┦2011 ┧1021
  ┨2021 ┩2012 ┪1022 ┫2022 ┬0111 ┭0112 ┮0211 ┯0212 ┰0121 ┱0122 ┲0221 ┳0222 ┴1101 ┵1102 ┶1201 ┷1202
  ┸2101 ┹2102 ┺2201 ┻2202 ┼1111 ┽1112 ┾1211 ┿1212 ╀2111 ╁1121 ╂2121 ╃2112 ╄2211 ╅1122 ╆1221 ╇2212
  ╈1222 ╉2122 ╊2221 ╋2222 ═0303 ║3030 ╒0310 ╓0130 ╔0330 ╕0013 ╖0031 ╗0033 ╘1300 ╙3100 ╚3300 ╛1003
  ╜3001 ╝3003 ╞1310 ╟3130 ╠3330 ╡1013 ╢3031 ╣3033 ╤0313 ╥0131 ╦0333 ╧1303 ╨3101 ╩3303 ╪1313 ╫3131
  ╬3333 ╴0001 ╵1000 ╶0100 ╷0010 ╸0002 ╹2000 ╺0200 ╻0020 ╼0201 ╽1020 ╾0102 ╿2010 ⎿1100`;

type Arms = [up: number, right: number, down: number, left: number];

const ARMS = new Map(
  ARM_TABLE.trim()
    .split(/\s+/)
    .map(entry => [entry[0]!, Array.from(entry.slice(1), Number) as Arms]),
);

/** In groups of 2, 3 and 4 dashes: light and heavy horizontal, then light and heavy vertical. */
const DASHED_LINES = '╌╍╎╏┄┅┆┇┈┉┊┋';

/** One stroke of an arm, measured from the light line through the cell's middle. */
interface Rail {
  readonly offset: number;
  readonly thickness: number;
  /** How far it runs past the crossing light line. Negative if it stops short. */
  readonly reach: number;
}

function getCenterStart(length: number, stroke: number): number {
  return Math.floor((length - stroke) / 2);
}

/** How far a line of `weight` extends on each side of a light line. */
function getSpread(weight: number, stroke: number): number {
  return [0, 0, Math.ceil(stroke / 2), stroke][weight]!;
}

/** `before` and `after` are the weights of the two arms that cross this one. */
function getRails(
  weight: number,
  opposite: number,
  before: number,
  after: number,
  stroke: number,
): Rail[] {
  if (weight === NONE) {
    return [];
  }
  if (weight === DOUBLE) {
    const getReach = (near: number, far: number): number =>
      near === DOUBLE ? -stroke : getSpread(far, stroke);
    return [
      { offset: -stroke, thickness: stroke, reach: getReach(before, after) },
      { offset: stroke, thickness: stroke, reach: getReach(after, before) },
    ];
  }
  const endsAtDoubleLine = before === DOUBLE && after === DOUBLE && opposite === NONE;
  const spread = getSpread(weight, stroke);
  const reach = endsAtDoubleLine ? -stroke : getSpread(Math.max(before, after), stroke);
  return [{ offset: -spread, thickness: stroke + 2 * spread, reach }];
}

function getArmRects([up, right, down, left]: Arms, { width, height, stroke }: CellBox): SkRect[] {
  const x = getCenterStart(width, stroke);
  const y = getCenterStart(height, stroke);
  return [
    ...getRails(up, down, left, right, stroke).map(({ offset, thickness, reach }) =>
      createRect(x + offset, 0, x + offset + thickness, y + stroke + reach),
    ),
    ...getRails(down, up, left, right, stroke).map(({ offset, thickness, reach }) =>
      createRect(x + offset, y - reach, x + offset + thickness, height),
    ),
    ...getRails(left, right, up, down, stroke).map(({ offset, thickness, reach }) =>
      createRect(0, y + offset, x + stroke + reach, y + offset + thickness),
    ),
    ...getRails(right, left, up, down, stroke).map(({ offset, thickness, reach }) =>
      createRect(x - reach, y + offset, width, y + offset + thickness),
    ),
  ];
}

function getDashRects(tableIndex: number, { width, height, stroke }: CellBox): SkRect[] {
  const dashCount = 2 + Math.floor(tableIndex / 4);
  const isVertical = tableIndex % 4 >= 2;
  const spread = getSpread(tableIndex % 2 === 0 ? LIGHT : HEAVY, stroke);
  const period = (isVertical ? height : width) / dashCount;
  const near = getCenterStart(isVertical ? width : height, stroke) - spread;
  const far = near + stroke + 2 * spread;
  return Array.from({ length: dashCount }, (_, dashIndex) => {
    const start = (dashIndex + 0.2) * period;
    const end = (dashIndex + 0.8) * period;
    return isVertical ? createRect(near, start, far, end) : createRect(start, near, end, far);
  });
}

function getCurvePath(character: string, { width, height, stroke }: CellBox): string | undefined {
  const x = getCenterStart(width, stroke) + stroke / 2;
  const y = getCenterStart(height, stroke) + stroke / 2;
  const createCorner = (edgeX: number, edgeY: number): string => {
    const curveStartY = y + Math.sign(edgeY - y) * Math.abs(edgeX - x);
    return `M${x} ${edgeY}L${x} ${curveStartY}Q${x} ${y} ${edgeX} ${y}`;
  };
  const rising = `M0 ${height}L${width} 0`;
  const falling = `M0 0L${width} ${height}`;
  const paths: Record<string, string> = {
    '╭': createCorner(width, height),
    '╮': createCorner(0, height),
    '╯': createCorner(0, 0),
    '╰': createCorner(width, 0),
    '╱': rising,
    '╲': falling,
    '╳': rising + falling,
  };
  return paths[character];
}

export function getBoxDrawingShape(character: string, box: CellBox): CellShape | null {
  const arms = ARMS.get(character);
  if (arms) {
    return { rects: getArmRects(arms, box) };
  }
  if (DASHED_LINES.includes(character)) {
    return { rects: getDashRects(DASHED_LINES.indexOf(character), box) };
  }
  const strokedPath = getCurvePath(character, box);
  return strokedPath ? { strokedPath } : null;
}
