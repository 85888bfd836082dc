import { v4 as createUuid } from 'uuid';

import { buildGridLevels } from '@/domain/grid';
import { findHoldingError } from '@/domain/holding';
import { appendTrade, findCapacityError, getPosition, getTrade, removeTrade, replaceTrade } from '@/domain/position';
import { buildTrade } from '@/domain/trades';

function buildPositionTrade({ security }, values, { id, createdAt }) {
  return buildTrade(values, { id, createdAt, security, gridLevels: buildGridLevels(security) });
}

export function createTradeActions({ get, set, repository }) {
  async function commitPosition(nextPosition, { changedTrade, writeChange }) {
    const positions = get().positions.map((position) =>
      position.security.id === nextPosition.security.id ? nextPosition : position,
    );
    const error = findHoldingError(nextPosition.trades, changedTrade) ?? findCapacityError(positions);
    if (error) throw error;
    await writeChange();
    set({ positions });
  }

  return {
    async addTrade(securityId, values) {
      const position = getPosition(get().positions, securityId);
      const trade = buildPositionTrade(position, values, { id: createUuid(), createdAt: new Date().toISOString() });
      await commitPosition(appendTrade(position, trade), {
        changedTrade: trade,
        writeChange: () => repository.addTrade(trade),
      });
      return trade;
    },

    async updateTrade(securityId, tradeId, values) {
      const position = getPosition(get().positions, securityId);
      const trade = buildPositionTrade(position, values, getTrade(position, tradeId));
      await commitPosition(replaceTrade(position, trade), {
        changedTrade: trade,
        writeChange: () => repository.updateTrade(trade),
      });
    },

    async deleteTrade(securityId, tradeId) {
      const position = getPosition(get().positions, securityId);
      const trade = getTrade(position, tradeId);
      await commitPosition(removeTrade(position, tradeId), { writeChange: () => repository.deleteTrade(trade) });
    },
  };
}
