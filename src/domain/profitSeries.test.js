import { buildBuy, buildPosition, toTimestamp } from '../../test/ledgerBuilders';
import { getDayNumber } from './calendar';
import { applyLastPrice, buildTradeProfitSeries, sliceProfitSeries, sumProfitSeries } from './profitSeries';
import { groupTradesByDay } from './trades';

const buildPoint = (date, profitCents) => ({ dayNumber: getDayNumber(toTimestamp(date)), profitCents });

test("values each day's holding at that day's last trade price", () => {
  const { trades } = buildPosition({
    trades: [buildBuy(1, 100, { at: '2026-03-02 10:00' }), buildBuy(0.9, 100, { at: '2026-03-02 14:00' })],
  });

  expect(buildTradeProfitSeries(groupTradesByDay(trades))).toEqual([buildPoint('2026-03-02', -1000)]);
});

describe('applyLastPrice', () => {
  const series = [buildPoint('2026-03-02', 0)];
  const buildSummary = (date) => ({ security: { lastPrice: 1, lastPriceAt: toTimestamp(date) }, profitCents: 500 });

  test('adds a point for a price typed after the last trade day', () => {
    expect(applyLastPrice(series, buildSummary('2026-03-09'))).toEqual([...series, buildPoint('2026-03-09', 500)]);
  });

  test('replaces the last point for a price typed earlier', () => {
    expect(applyLastPrice(series, buildSummary('2026-03-01'))).toEqual([buildPoint('2026-03-02', 500)]);
  });

  test('adds no point if there are no trades', () => {
    expect(applyLastPrice([], buildSummary('2026-03-09'))).toEqual([]);
  });
});

test('sums series by carrying each latest point forward', () => {
  const seriesList = [[buildPoint('2026-03-02', 10), buildPoint('2026-03-04', 30)], [buildPoint('2026-03-03', 500)]];

  expect(sumProfitSeries(seriesList).map((point) => point.profitCents)).toEqual([10, 510, 530]);
});

describe('sliceProfitSeries', () => {
  const series = [buildPoint('2026-01-05', 100), buildPoint('2026-02-10', 300), buildPoint('2026-03-31', 1000)];

  test('starts a range with the latest earlier value', () => {
    expect(sliceProfitSeries(series, 1)).toEqual({
      points: [buildPoint('2026-02-28', 300), series[2]],
      changeCents: 700,
    });
  });

  test('counts the change from 0 if the range covers the whole series', () => {
    expect(sliceProfitSeries(series, 12)).toEqual({ points: series, changeCents: 1000 });
  });
});
