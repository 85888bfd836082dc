// Usage: npm run --silent report -- FILE
// Imports FILE into an empty ledger and prints the app's figures as JSON. A refused file exits with status 1.

import { readFileSync, statSync } from 'node:fs';

import { format } from 'date-fns/format';

import { parseLedgerFile } from '@/csv/parseLedgerFile';
import { planImport } from '@/csv/planImport';
import { getDayStart, getMonthStart } from '@/domain/calendar';
import { isOppositeSide, isOutOfGrid } from '@/domain/grid';
import { LedgerError } from '@/domain/LedgerError';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from '@/domain/limits';
import { toCents, toMilli } from '@/domain/money';
import { I18N_INSTANCES } from '@/i18n';
import { createFormatters } from '@/i18n/createFormatters';
import { formatScaled } from '@/lib/numberFormat';
import { selectFunds, selectLevelStats, selectMatching, selectProfitSources, selectSummary } from '@/store/selectors';

const { formatError } = createFormatters(I18N_INSTANCES.en, false);
const formatHundredths = (value) => (value === null ? null : formatScaled(value, 2));
const formatThousandths = (value) => (value === null ? null : formatScaled(value, 3));

function reportSharedFigures(totals, profitSources) {
  return {
    returnPct: formatHundredths(totals.returnBasisPoints),
    cash: formatHundredths(totals.cashCents),
    holdingValue: formatHundredths(totals.holdingValueCents),
    fees: formatHundredths(totals.totalFeeCents),
    gridProfit: formatHundredths(profitSources.gridProfitCents),
    intradayProfit: formatHundredths(profitSources.intradayProfitCents),
    openLotProfit: formatHundredths(profitSources.openLotProfitCents),
    requiredCash: formatHundredths(totals.requiredCashCents),
  };
}

function reportTrade(trade, gridLevels) {
  return {
    side: trade.side,
    price: formatThousandths(toMilli(trade.price)),
    qty: trade.qty,
    fee: formatHundredths(toCents(trade.fee)),
    tradedAt: trade.tradedAt,
    levelIndex: trade.levelIndex,
    isOutOfGrid: isOutOfGrid(gridLevels, toMilli(trade.price)),
    isOppositeSide: isOppositeSide(trade),
    note: trade.note,
  };
}

function reportSecurity(position) {
  const summary = selectSummary(position);
  const { code, name, archived } = position.security;
  return {
    code,
    name,
    archived,
    tradeCount: position.trades.length,
    holdingQty: summary.holdingQty,
    valuationPrice: formatThousandths(summary.valuationPriceMilli),
    avgCost: formatThousandths(summary.averageCostMilli),
    dilutedCost: formatThousandths(summary.dilutedCostMilli),
    capital: formatHundredths(summary.capitalCents),
    totalBuy: formatHundredths(summary.totalBuyCents),
    totalSell: formatHundredths(summary.totalSellCents),
    cumulativeProfit: formatHundredths(summary.profitCents),
    peakOutlay: formatHundredths(summary.peakOutlayCents),
    ...reportSharedFigures(summary, selectProfitSources(position)),
    roundTripCount: selectMatching(position).roundTrips.length,
    levels: selectLevelStats(position).map(({ levelIndex, priceMilli, triggerCount }) => ({
      levelIndex,
      price: formatThousandths(priceMilli),
      triggers: triggerCount,
    })),
    trades: position.trades.map((trade) => reportTrade(trade, summary.gridLevels)),
  };
}

function reportFunds({ totals, profitSources, monthlyProfit, profitSeries }) {
  return {
    totalInvested: formatHundredths(totals.capitalCents),
    totalAssets: formatHundredths(totals.assetsCents),
    totalProfit: formatHundredths(totals.profitCents),
    ...reportSharedFigures(totals, profitSources),
    monthlyProfit: monthlyProfit.map(({ monthNumber, profitCents }) => ({
      month: format(getMonthStart(monthNumber), 'yyyy-MM'),
      profit: formatHundredths(profitCents),
    })),
    profitSeries: profitSeries.map(({ dayNumber, profitCents }) => ({
      date: format(getDayStart(dayNumber), 'yyyy-MM-dd'),
      profit: formatHundredths(profitCents),
    })),
  };
}

function buildReport(filePath) {
  if (!filePath) throw new Error('Missing argument FILE. Usage: npm run --silent report -- FILE');
  if (statSync(filePath).size > MAX_FILE_BYTE_COUNT) throw new LedgerError('fileTooLarge', { max: MAX_FILE_MEGABYTES });

  const plan = planImport(parseLedgerFile(readFileSync(filePath)), []);
  const skippedRows = plan.skippedRows.map(({ rowNumber, error }) => ({ rowNumber, reason: formatError(error) }));
  if (plan.error) return { error: formatError(plan.error), skippedRows };
  return {
    securities: plan.positions.map(reportSecurity),
    funds: reportFunds(selectFunds(plan.positions)),
    skippedRows,
  };
}

function printReport(report) {
  console.log(JSON.stringify(report, null, 2));
  process.exitCode = report.error ? 1 : 0;
}

try {
  printReport(buildReport(process.argv[2]));
} catch (error) {
  printReport({ error: error instanceof LedgerError ? formatError(error) : error.message });
}
