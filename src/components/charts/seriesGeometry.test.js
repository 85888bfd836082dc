import { createPlotScale, downsampleSeries, findNearestPoint } from './seriesGeometry';

const buildPoint = (dayNumber, profitCents = 0) => ({ dayNumber, profitCents });

describe('downsampleSeries', () => {
  const spikes = { 1234: -900, 2001: 700 };
  const points = Array.from({ length: 3000 }, (_, index) => buildPoint(index, spikes[index] ?? index % 7));

  test('returns about the requested number of points', () => {
    expect(downsampleSeries(points, 200).length).toBeLessThanOrEqual(202);
  });

  test('keeps the extremes and both ends', () => {
    const expectedPoints = [points[0], points[1234], points[2001], points[2999]];

    expect(downsampleSeries(points, 200)).toEqual(expect.arrayContaining(expectedPoints));
  });
});

test('spaces points by date, not by index', () => {
  const points = [buildPoint(0), buildPoint(1), buildPoint(10)];

  const { getX } = createPlotScale(points, { minCents: 0, maxCents: 1 }, { width: 300, height: 100 });

  expect(points.map((point) => getX(point.dayNumber))).toEqual([0, 30, 300]);
});

test.each([
  [-5, 0],
  [4, 0],
  [6, 10],
  [99, 10],
])('the point nearest day %i is on day %i', (dayNumber, expectedDayNumber) => {
  expect(findNearestPoint([buildPoint(0), buildPoint(10)], dayNumber).dayNumber).toBe(expectedDayNumber);
});
