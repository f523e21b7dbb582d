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
  return [...new Set(indexes)].map((index) => ({ index, value: values[index] }));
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
