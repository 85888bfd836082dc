// Ledgers in the states that the screen tests and the screenshots share.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseLedgerFile } from '@/csv/parseLedgerFile';
import { planImport } from '@/csv/planImport';

import { buildBuy, buildPosition, buildSell, toTimestamp } from './ledgerBuilders';

export const SAMPLE_LEDGER_PATH = path.join(__dirname, '../dev/sample-ledger.csv');

const LONG_NAMES = ['华泰柏瑞中证红利低波动交易型开放式指数证券投资基金联接基', 'Global Semiconductor Leaders'];
const LONG_NOTE = '回调到支撑位后分批买入，尾盘放量。Scaled in on the dip. '.repeat(6).slice(0, 200);

export function loadSamplePositions() {
  return planImport(parseLedgerFile(readFileSync(SAMPLE_LEDGER_PATH)), []).positions;
}

function buildLongNamedPosition(index) {
  return buildPosition({
    id: `long-${index}`,
    code: `SH5100${String(index).padStart(2, '0')}.ETF`,
    name: LONG_NAMES[index % 2] + String(index).padStart(2, '0'),
    capital: 50_000,
    levels: 30,
    stepPct: 1,
    trades: [buildBuy(1, 1000 * (index + 2), { note: LONG_NOTE }), buildSell((900 + index * 10) / 1000, 1000)],
  });
}

const ROUND_TRIP_TRADES = [buildBuy(0.948, 100), buildSell(1.052, 100)];

export const LEDGER_SCENARIOS = {
  noSecurities: [],
  allArchived: [buildPosition({ archived: true, capital: 10_000, trades: ROUND_TRIP_TRADES })],
  noTrades: [buildPosition({ capital: 10_000 })],
  oneTrade: [buildPosition({ capital: 10_000, trades: [buildBuy(0.95, 1000, { fee: 5 })] })],
  everythingSold: [buildPosition({ capital: 10_000, trades: ROUND_TRIP_TRADES })],
  zeroCapital: [buildPosition({ trades: [buildBuy(1, 1000), buildSell(1.05, 500)] })],
  negativeCash: [buildPosition({ capital: 1000, trades: [buildBuy(1, 1000), buildBuy(0.95, 1000)] })],
  lossThroughout: [
    buildPosition({
      capital: 10_000,
      trades: [buildBuy(1, 2000, { fee: 5 }), buildBuy(0.95, 1000), buildSell(0.9, 1000), buildBuy(0.8, 1000)],
    }),
  ],
  dominantLoss: [
    buildPosition({
      capital: 200_000,
      trades: [
        buildBuy(1, 100, { at: '2024-11-04' }),
        buildSell(1.1, 100, { at: '2024-12-02' }),
        buildBuy(1.15, 150_000, { at: '2025-09-01' }),
        buildSell(1.151, 10_000, { at: '2025-10-09' }),
        buildSell(0.55, 100_000, { at: '2026-03-02' }),
      ],
    }),
  ],
  longNames: Array.from({ length: 30 }, (_, index) => buildLongNamedPosition(index)),
  billions: [
    buildPosition({
      startPrice: 1800,
      sharesPerLevel: 50_000,
      capital: 10_000_000_000,
      lastPrice: 99_999.999,
      lastPriceAt: toTimestamp('2026-04-20'),
      trades: [...Array(30).fill(buildBuy(1799.999, 55_555, { fee: 9999.89 })), buildSell(1980, 50_000)],
    }),
  ],
};
