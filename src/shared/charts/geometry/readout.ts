export interface ReadoutPoint {
  x: number;
  /** Null for a point that has no dot, such as one in a gap. */
  y: number | null;
  title: string;
  subtitle: string;
}

export function findNearestPoint(points: ReadoutPoint[], x: number): ReadoutPoint {
  'worklet';
  let nearestPoint = points[0];
  for (const point of points) {
    if (Math.abs(point.x - x) < Math.abs(nearestPoint.x - x)) nearestPoint = point;
  }
  return nearestPoint;
}
