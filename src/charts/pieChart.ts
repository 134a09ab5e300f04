import { sumBy } from '../domain/counting/sum';

/** The hole's diameter as a fraction of the pie's. */
const HOLE_RATIO = 0.62;

interface PieSlice {
  path: string;
  /** The middle of the slice, where a label fits. */
  center: { x: number; y: number };
}

/** `turn` runs clockwise from 0 at the top to 1. */
function getPoint(size: number, radius: number, turn: number): PieSlice['center'] {
  const angle = turn * 2 * Math.PI;
  return { x: size / 2 + radius * Math.sin(angle), y: size / 2 - radius * Math.cos(angle) };
}

function formatPoint(size: number, radius: number, turn: number): string {
  const { x, y } = getPoint(size, radius, turn);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** SVG omits an arc that ends at its start, so each edge is two arcs of at most half a turn. */
function formatEdge(size: number, radius: number, fromTurn: number, toTurn: number): string {
  const sweepFlag = toTurn > fromTurn ? 1 : 0;
  const arcs = [(fromTurn + toTurn) / 2, toTurn].map(
    (turn) => `A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(size, radius, turn)}`,
  );
  return formatPoint(size, radius, fromTurn) + arcs.join('');
}

/** Returns the SVG path of a part of the ring that fills a square of `size`. */
export function getRingPath(size: number, fromTurn = 0, toTurn = 1): string {
  const outerEdge = formatEdge(size, size / 2, fromTurn, toTurn);
  const innerEdge = formatEdge(size, Math.round((size / 2) * HOLE_RATIO), toTurn, fromTurn);
  // A whole ring is two closed subpaths, so that a stroke draws no seam across it.
  return `M${outerEdge}${toTurn - fromTurn === 1 ? 'ZM' : 'L'}${innerEdge}Z`;
}

/** Adds its slice to each item with recorded time, clockwise from the top. */
export function buildPieSlices<Item extends { recordedMinutes: number }>(
  items: readonly Item[],
  size: number,
): (Item & PieSlice)[] {
  const totalMinutes = sumBy(items, (item) => item.recordedMinutes);
  let cumulativeMinutes = 0;
  return items
    .filter((item) => item.recordedMinutes > 0)
    .map((item) => {
      const fromTurn = cumulativeMinutes / totalMinutes;
      cumulativeMinutes += item.recordedMinutes;
      const toTurn = cumulativeMinutes / totalMinutes;
      return {
        ...item,
        path: getRingPath(size, fromTurn, toTurn),
        center: getPoint(size, (size * (1 + HOLE_RATIO)) / 4, (fromTurn + toTurn) / 2),
      };
    });
}
