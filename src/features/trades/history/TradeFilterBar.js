import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipScroller, OptionSheet } from '@/components/ui';
import { getDayStart } from '@/domain/calendar';
import { EMPTY_TRADE_FILTER, isFilterActive } from '@/domain/tradeFilter';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice } from '@/lib/numberFormat';
import { selectLevelStats } from '@/store/selectors';

import { DateFilterSheet } from './DateFilterSheet';

function LevelFilterSheet({ position, levelIndex, onChange, onClose }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();
  const levelOptions = selectLevelStats(position)
    .filter((levelStat) => levelStat.triggerCount > 0)
    .map((levelStat) => ({
      value: levelStat.levelIndex,
      label: `${formatLevel(levelStat.levelIndex)} · ${formatPrice(levelStat.priceMilli)}`,
      detail: t('counts.trades', { count: levelStat.triggerCount }),
    }));
  const options = [{ value: null, label: t('trades.anyLevel') }, ...levelOptions];
  return (
    <OptionSheet title={t('fields.level')} options={options} value={levelIndex} onChange={onChange} onClose={onClose} />
  );
}

/** `onChange` receives the criteria of `filter` that change. */
export function TradeFilterBar({ position, filter, onChange }) {
  const { t } = useTranslation();
  const { formatLevel, formatShortDate } = useFormatters();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const { levelIndex, dayRange } = filter;

  function formatDayRange() {
    if (!dayRange) return t('trades.date');
    if (dayRange.presetName) return t(`trades.datePresets.${dayRange.presetName}`);
    return [dayRange.firstDayNumber, dayRange.lastDayNumber].map(getDayStart).map(formatShortDate).join(' – ');
  }

  return (
    <View style={styles.bar}>
      <ChipScroller>
        <Chip
          label={t('trades.all', { number: position.trades.length })}
          isSelected={!isFilterActive(filter)}
          onPress={() => onChange(EMPTY_TRADE_FILTER)}
        />
        {['buy', 'sell'].map((side) => (
          <Chip
            key={side}
            label={t(`side.${side}s`)}
            isSelected={filter.side === side}
            onPress={() => onChange({ side: filter.side === side ? null : side })}
          />
        ))}
        <Chip
          label={formatDayRange()}
          trailingIcon="chevron-down"
          isSelected={dayRange !== null}
          onPress={() => setOpenSheetName('date')}
        />
        <Chip
          label={levelIndex === null ? t('fields.level') : formatLevel(levelIndex)}
          trailingIcon="chevron-down"
          isSelected={levelIndex !== null}
          onPress={() => setOpenSheetName('level')}
        />
      </ChipScroller>
      {openSheetName === 'date' && (
        <DateFilterSheet
          trades={position.trades}
          dayRange={dayRange}
          onChange={(value) => onChange({ dayRange: value })}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'level' && (
        <LevelFilterSheet
          position={position}
          levelIndex={levelIndex}
          onChange={(value) => onChange({ levelIndex: value })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -6, paddingBottom: 4 },
});
