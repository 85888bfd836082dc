import { startOfSecond } from 'date-fns/startOfSecond';
import { v4 as createUuid } from 'uuid';

import { buildSecurity, createPosition, getPosition, replaceSecurity } from '@/domain/position';

function applySecurityChanges(security, changes) {
  const now = new Date();
  const nextSecurity = { ...security, ...changes, updatedAt: now.toISOString() };
  if ('lastPrice' in changes) {
    nextSecurity.lastPriceAt = changes.lastPrice === null ? null : startOfSecond(now).toISOString();
  }
  return nextSecurity;
}

export function createSecurityActions({ get, commitPositions }) {
  /** Commits a Map of security id to changed fields as one write. A `lastPrice` in the changes counts as typed now. */
  function updateSecurities(changesBySecurityId) {
    const positions = [...get().positions];
    changesBySecurityId.forEach((changes, securityId) => {
      const position = getPosition(positions, securityId);
      const security = applySecurityChanges(position.security, changes);
      positions[positions.indexOf(position)] = replaceSecurity(position, security);
    });
    return commitPositions(positions);
  }

  return {
    async addSecurity(values) {
      const security = buildSecurity(values, { id: createUuid(), createdAt: new Date().toISOString() });
      await commitPositions([...get().positions, createPosition(security, [])]);
      return security;
    },

    updateSecurities,

    updateSecurity: (securityId, changes) => updateSecurities(new Map([[securityId, changes]])),

    deleteSecurity: (securityId) =>
      commitPositions(get().positions.filter((position) => position.security.id !== securityId)),
  };
}
