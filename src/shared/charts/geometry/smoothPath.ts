import type { Point } from './scale';

function getSlope(from: Point, to: Point): number {
  return (to.y - from.y) / (to.x - from.x);
}

/** The harmonic mean of the adjacent slopes, or 0 at a peak, keeps the curve from overshooting. */
function getTangent(points: Point[], index: number): number {
  if (index === 0) return getSlope(points[0], points[1]);
  const slopeBefore = getSlope(points[index - 1], points[index]);
  if (index === points.length - 1) return slopeBefore;
  const slopeAfter = getSlope(points[index], points[index + 1]);
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

function formatCoordinates(x: number, y: number): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

/**
 * Returns the SVG path of a monotone cubic curve through `points`, whose `x` must increase.
 * A single point gives a zero-length line, which a round cap draws as a dot.
 */
export function buildSmoothPath(points: Point[]): string {
  const start = formatCoordinates(points[0].x, points[0].y);
  if (points.length === 1) return `M${start} L${start}`;

  const tangents = points.map((_, index) => getTangent(points, index));
  const curves = points.slice(1).map((to, index) => {
    const from = points[index];
    const offsetX = (to.x - from.x) / 3;
    const firstControl = formatCoordinates(from.x + offsetX, from.y + offsetX * tangents[index]);
    const secondControl = formatCoordinates(to.x - offsetX, to.y - offsetX * tangents[index + 1]);
    return `C${firstControl} ${secondControl} ${formatCoordinates(to.x, to.y)}`;
  });
  return `M${start} ${curves.join(' ')}`;
}
