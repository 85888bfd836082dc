import { createPosition } from '@/domain/position';
import { getSignedQty } from '@/domain/trades';
import { groupItems } from '@/lib/collections';

import { orderImportedTrades } from './orderImportedTrades';

/** Returns whether `change` lowers the holding of `securityId` at any time. */
function isHoldingReduced({ trade, storedTrade }, securityId) {
  const getContribution = (version, time) =>
    version?.securityId === securityId && version.tradedAt <= time ? getSignedQty(version) : 0;
  const times = storedTrade ? [trade.tradedAt, storedTrade.tradedAt] : [trade.tradedAt];
  return times.some((time) => getContribution(trade, time) < getContribution(storedTrade, time));
}

/** Returns the trades of `position` in entry order after `changes`. An updated trade keeps its index. */
function applyChanges({ security, enteredTrades }, changes) {
  const replacements = new Map();
  const appendedTrades = [];
  for (const { trade, storedTrade } of changes) {
    if (storedTrade?.securityId === security.id) replacements.set(storedTrade, trade);
    else appendedTrades.push(trade);
  }
  return enteredTrades
    .map((trade) => replacements.get(trade) ?? trade)
    .filter((trade) => trade.securityId === security.id)
    .concat(appendedTrades);
}

/** Returns `{ change, error }` for each of `changes` that is responsible for one of `uncoveredSells`. */
function findRejections(securityId, changes, uncoveredSells) {
  const reducingChanges = changes.filter((change) => isHoldingReduced(change, securityId));
  const reducingTrades = new Set(reducingChanges.map((change) => change.trade));
  const storedSell = [...uncoveredSells.keys()].find((sell) => !reducingTrades.has(sell));

  return reducingChanges
    .filter((change) => storedSell || uncoveredSells.has(change.trade))
    .map((change) => ({
      change,
      error: uncoveredSells.has(change.trade)
        ? { code: 'sellExceedsHolding', values: { sellableQty: uncoveredSells.get(change.trade) } }
        : { code: 'uncoversStoredSell', values: { tradedAt: storedSell.tradedAt } },
    }));
}

function mergePosition(position, changes) {
  if (changes.length === 0) return { position, rejections: [] };
  const { trades, uncoveredSells } = orderImportedTrades(applyChanges(position, changes));
  return {
    position: createPosition(position.security, trades),
    rejections: uncoveredSells.size > 0 ? findRejections(position.security.id, changes, uncoveredSells) : [],
  };
}

function mergePositions(positions, changes) {
  const changesByTargetId = groupItems(changes, (change) => change.trade.securityId);
  const moves = changes.filter(({ trade, storedTrade }) => storedTrade && storedTrade.securityId !== trade.securityId);
  const movesBySourceId = groupItems(moves, (change) => change.storedTrade.securityId);
  return positions.map((position) => {
    const { id } = position.security;
    return mergePosition(position, (changesByTargetId.get(id) ?? []).concat(movesBySourceId.get(id) ?? []));
  });
}

/**
 * Applies those of `changes` that leave no holding negative. A position with no accepted change keeps its identity.
 * Rejecting an update restores the stored trade, which can uncover another sell, so the merge repeats until it is valid.
 */
export function mergeTrades(positions, changes) {
  const errorsByChange = new Map();
  let acceptedChanges;
  let results;
  let rejections;
  do {
    acceptedChanges = errorsByChange.size === 0 ? changes : changes.filter((change) => !errorsByChange.has(change));
    results = mergePositions(positions, acceptedChanges);
    rejections = results.flatMap((result) => result.rejections);
    for (const { change, error } of rejections) errorsByChange.set(change, error);
  } while (rejections.length > 0);

  return {
    positions: results.map((result) => result.position),
    acceptedChanges,
    skippedRows: [...errorsByChange].map(([{ rowNumber }, error]) => ({ rowNumber, error })),
  };
}
