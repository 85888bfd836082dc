import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, CardTitle, DateTimeInput, OptionSheet } from '@/components/ui';
import { getDayNumber, getDayStart } from '@/domain/calendar';

import { FieldColumns } from '../../common/FormField';

/** Each preset maps today's Date to the first date of a range that ends today. */
const DATE_PRESETS = {
  today: (today) => today,
  last7Days: (today) => subDays(today, 6),
  last30Days: (today) => subDays(today, 29),
  thisMonth: startOfMonth,
  thisYear: startOfYear,
};

function buildPresetRange(presetName) {
  const today = new Date();
  return {
    presetName,
    firstDayNumber: getDayNumber(DATE_PRESETS[presetName](today)),
    lastDayNumber: getDayNumber(today),
  };
}

function CustomRangeCard({ initialRange, onApply }) {
  const { t } = useTranslation();
  const [firstDayNumber, setFirstDayNumber] = useState(initialRange.firstDayNumber);
  const [lastDayNumber, setLastDayNumber] = useState(initialRange.lastDayNumber);
  const isReversed = firstDayNumber > lastDayNumber;
  return (
    <Card>
      <CardTitle>{t('trades.customRange')}</CardTitle>
      <FieldColumns isStackedWhenCompact>
        <DateTimeInput
          label={t('trades.from')}
          mode="date"
          value={getDayStart(firstDayNumber)}
          onChange={(date) => setFirstDayNumber(getDayNumber(date))}
        />
        <DateTimeInput
          label={t('trades.to')}
          mode="date"
          value={getDayStart(lastDayNumber)}
          errorMessage={isReversed ? t('trades.reversedRange') : undefined}
          onChange={(date) => setLastDayNumber(getDayNumber(date))}
        />
      </FieldColumns>
      <Button
        label={t('trades.applyRange')}
        disabled={isReversed}
        onPress={() => onApply({ firstDayNumber, lastDayNumber })}
      />
    </Card>
  );
}

/** Picks a `dayRange`, or null for any date. A range from a preset also holds its `presetName`. */
export function DateFilterSheet({ trades, dayRange, onChange, onClose }) {
  const { t } = useTranslation();
  const presetOptions = Object.keys(DATE_PRESETS).map((name) => ({
    value: name,
    label: t(`trades.datePresets.${name}`),
  }));
  const fullRange = {
    firstDayNumber: getDayNumber(trades[0].tradedAt),
    lastDayNumber: getDayNumber(trades.at(-1).tradedAt),
  };

  function applyCustomRange(customRange) {
    onChange(customRange);
    onClose();
  }

  return (
    <OptionSheet
      title={t('trades.date')}
      options={[{ value: null, label: t('trades.anyDate') }, ...presetOptions]}
      value={dayRange && dayRange.presetName}
      onChange={(presetName) => onChange(presetName && buildPresetRange(presetName))}
      onClose={onClose}
    >
      <CustomRangeCard initialRange={dayRange ?? fullRange} onApply={applyCustomRange} />
    </OptionSheet>
  );
}
