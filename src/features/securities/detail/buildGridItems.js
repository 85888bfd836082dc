import { selectLevelStats, selectSummary } from '@/store/selectors';
import { SPACING } from '@/theme';

import { LevelRow, LevelTableHeader } from './LevelRow';
import { NextLevelCards } from './NextLevelCards';

/** Returns the Grid tab as DetailList items. */
export function buildGridItems(position, onPressLevel) {
  const summary = selectSummary(position);
  const levelStats = selectLevelStats(position);
  const maxTriggerCount = Math.max(...levelStats.map((levelStat) => levelStat.triggerCount));
  const levelItems = levelStats.map((levelStat) => ({
    type: 'level',
    key: `level:${levelStat.levelIndex}`,
    Component: LevelRow,
    props: {
      levelStat,
      maxTriggerCount,
      lastPriceMilli: levelStat.levelIndex === summary.valuationLevelIndex ? summary.valuationPriceMilli : null,
      isLast: levelStat === levelStats.at(-1),
      onPress: onPressLevel,
    },
  }));
  const tableItems = [{ type: 'levelHeader', Component: LevelTableHeader }, ...levelItems];
  if (position.security.archived) return tableItems;
  return [{ type: 'nextLevels', Component: NextLevelCards, props: { summary }, gap: SPACING.cardGap }, ...tableItems];
}
