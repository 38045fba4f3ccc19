import clamp from "lodash/clamp";
import minBy from "lodash/minBy";

export type Point = { x: number; y: number };
export type Rectangle = Point & { width: number; height: number };

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the shortest row length that needs no more rows for `tileCount` than `maxRowLength`. */
export function getEvenRowLength(tileCount: number, maxRowLength: number): number {
  const rowCount = Math.ceil(tileCount / clamp(maxRowLength, 1, tileCount));
  return Math.ceil(tileCount / rowCount);
}

/** Returns how many of `tileBounds`, which wrap over rows in reading order, precede `dropPoint`. */
export function findDropIndex(tileBounds: Rectangle[], dropPoint: Point): number {
  const nearestRow = minBy(tileBounds, (bounds) => Math.abs(getCenter(bounds).y - dropPoint.y));
  const isBelowLastRow = tileBounds.every(({ y, height }) => y + height <= dropPoint.y);
  if (!nearestRow || isBelowLastRow) return tileBounds.length;

  const dropY = getCenter(nearestRow).y;
  return tileBounds.filter((bounds) => {
    const isInEarlierRow = bounds.y + bounds.height <= dropY;
    const isInSameRow = !isInEarlierRow && bounds.y <= dropY;
    return isInEarlierRow || (isInSameRow && getCenter(bounds).x < dropPoint.x);
  }).length;
}
