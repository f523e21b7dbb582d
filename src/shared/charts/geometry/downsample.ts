export interface IndexedValue {
  index: number;
  value: number;
}

/** Returns the minimum and the maximum from `start` until `end`, in index order. */
function findExtremes(values: number[], start: number, end: number): number[] {
  const column = values.slice(start, end);
  const minIndex = start + column.indexOf(Math.min(...column));
  const maxIndex = start + column.indexOf(Math.max(...column));
  return minIndex < maxIndex ? [minIndex, maxIndex] : [maxIndex, minIndex];
}

/** Removes crowded points that are neither a peak nor a trough, which would draw as stairs. */
function thinSlopes(points: IndexedValue[], columnSize: number): IndexedValue[] {
  const keptPoints = [points[0]];
  for (let index = 1; index < points.length; index++) {
    const previous = keptPoints[keptPoints.length - 1];
    const point = points[index];
    const next = points[index + 1];
    const isKept =
      next === undefined ||
      (point.value - previous.value) * (next.value - point.value) < 0 ||
      (point.index - previous.index >= columnSize && next.index - point.index >= columnSize / 2);
    if (isKept) keptPoints.push(point);
  }
  return keptPoints;
}

function downsampleSegment(
  values: number[],
  start: number,
  end: number,
  columnSize: number
): IndexedValue[] {
  const indexes = [start];
  for (let columnStart = start; columnStart < end; columnStart += columnSize) {
    indexes.push(...findExtremes(values, columnStart, Math.min(columnStart + columnSize, end)));
  }
  indexes.push(end - 1);
  const points = [...new Set(indexes)].map((index) => ({ index, value: values[index] }));
  return thinSlopes(points, columnSize);
}

/**
 * Splits `values` into segments at every null. Each segment keeps its two ends, and the minimum and
 * maximum of each of about `columnCount` columns, so that peaks survive.
 */
export function downsampleMinMax(values: (number | null)[], columnCount: number): IndexedValue[][] {
  const columnSize = Math.ceil(values.length / columnCount);
  const segments = [];
  let start = 0;
  while (start < values.length) {
    const nullIndex = values.indexOf(null, start);
    const end = nullIndex === -1 ? values.length : nullIndex;
    if (end > start) segments.push(downsampleSegment(values as number[], start, end, columnSize));
    start = end + 1;
  }
  return segments;
}
