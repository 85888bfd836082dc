/** Reduces `points` to about `maxPointCount`. The first and last points and each bucket's extremes are kept. */
export function downsampleSeries(points, maxPointCount) {
  if (points.length <= maxPointCount) return points;
  const bucketSize = Math.ceil((2 * points.length) / maxPointCount);
  const keptIndexes = new Set([0]);
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const endIndex = Math.min(startIndex + bucketSize, points.length);
    let minIndex = startIndex;
    let maxIndex = startIndex;
    for (let index = startIndex + 1; index < endIndex; index += 1) {
      if (points[index].profitCents < points[minIndex].profitCents) minIndex = index;
      if (points[index].profitCents > points[maxIndex].profitCents) maxIndex = index;
    }
    keptIndexes.add(Math.min(minIndex, maxIndex)).add(Math.max(minIndex, maxIndex));
  }
  keptIndexes.add(points.length - 1);
  return [...keptIndexes].map((index) => points[index]);
}

/** Returns the lowest and highest profit of `points`, widened to include 0. */
export function getProfitExtent(points) {
  const values = points.map((point) => point.profitCents);
  return { minCents: Math.min(0, ...values), maxCents: Math.max(0, ...values) };
}

/** Returns the linear mapping from days and cents to a `width` × `height` plot. `points` must span two or more days. */
export function createPlotScale(points, { minCents, maxCents }, { width, height }) {
  const firstDayNumber = points[0].dayNumber;
  const daySpan = points.at(-1).dayNumber - firstDayNumber;
  return {
    width,
    height,
    getX: (dayNumber) => ((dayNumber - firstDayNumber) / daySpan) * width,
    getY: (cents) => (maxCents === minCents ? height / 2 : ((maxCents - cents) / (maxCents - minCents)) * height),
    getDayNumber: (x) => firstDayNumber + (x / width) * daySpan,
  };
}

/** Returns the SVG paths of the line through `points` and of the area between that line and zero. */
export function buildSeriesPaths(points, { getX, getY, width }) {
  const vertices = points.map((point) => `${getX(point.dayNumber).toFixed(1)} ${getY(point.profitCents).toFixed(1)}`);
  const linePath = `M${vertices.join('L')}`;
  return { linePath, areaPath: `${linePath}L${width} ${getY(0)}H0Z` };
}

export function findNearestPoint(points, dayNumber) {
  const nextIndex = points.findIndex((point) => point.dayNumber >= dayNumber);
  if (nextIndex === -1) return points.at(-1);
  const nextPoint = points[nextIndex];
  const previousPoint = points[nextIndex - 1] ?? nextPoint;
  return dayNumber - previousPoint.dayNumber < nextPoint.dayNumber - dayNumber ? previousPoint : nextPoint;
}
