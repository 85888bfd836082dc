import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfitLineChart } from '@/components/charts/ProfitLineChart';
import { Card, MessageView, SegmentedControl } from '@/components/ui';
import { getDayStart } from '@/domain/calendar';
import { sliceProfitSeries } from '@/domain/profitSeries';
import { useFormatters } from '@/i18n/useFormatters';
import { useIsCompact } from '@/theme';

import { ProfitText } from './ProfitFigures';

const RANGE_MONTH_COUNTS = { oneMonth: 1, threeMonths: 3, oneYear: 12, all: null };

function RangedChart({ series, renderHeading }) {
  const { t } = useTranslation();
  const { formatDate, formatSignedMoney } = useFormatters();
  const isCompact = useIsCompact();
  const [rangeName, setRangeName] = useState('all');
  const [scrubbedPoint, setScrubbedPoint] = useState(null);
  const { points, changeCents } = useMemo(
    () => sliceProfitSeries(series, RANGE_MONTH_COUNTS[rangeName]),
    [series, rangeName],
  );
  const selectedPoint = points.includes(scrubbedPoint) ? scrubbedPoint : null;
  const { dayNumber, profitCents } = selectedPoint ?? points.at(-1);
  const dateText = formatDate(getDayStart(dayNumber));
  const rangeOptions = Object.keys(RANGE_MONTH_COUNTS).map((name) => ({
    value: name,
    label: t(`chart.ranges.${name}`),
  }));

  return (
    <Card>
      <View style={[styles.header, !isCompact && styles.wideHeader]}>
        <View style={!isCompact && styles.wideHeading}>
          {renderHeading({ dateText, profitCents, changeCents, isScrubbing: selectedPoint !== null })}
        </View>
        <SegmentedControl size="small" options={rangeOptions} value={rangeName} onChange={setRangeName} />
      </View>
      <ProfitLineChart
        points={points}
        selectedPoint={selectedPoint}
        summary={t('chart.summary', {
          firstDate: formatDate(getDayStart(points[0].dayNumber)),
          lastDate: formatDate(getDayStart(points.at(-1).dayNumber)),
          change: formatSignedMoney(changeCents),
          profit: formatSignedMoney(points.at(-1).profitCents),
        })}
        valueText={`${dateText}, ${formatSignedMoney(profitCents)}`}
        onSelectPoint={setScrubbedPoint}
      />
    </Card>
  );
}

/** Profit over time. `renderHeading` receives the scrubbed or last point's figures, and the change in the range. */
export function ProfitChartCard({ series, renderHeading, emptyAction }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (series.length > 1) return <RangedChart series={series} renderHeading={renderHeading} />;

  const [onlyPoint] = series;
  return (
    <Card>
      {onlyPoint ? (
        <MessageView
          icon="today-outline"
          title={t('chart.singleDayTitle')}
          message={t('chart.singleDayMessage', { date: formatDate(getDayStart(onlyPoint.dayNumber)) })}
        >
          <ProfitText variant="title" cents={onlyPoint.profitCents} />
        </MessageView>
      ) : (
        <MessageView icon="analytics-outline" title={t('chart.emptyTitle')} message={t('chart.emptyMessage')}>
          {emptyAction}
        </MessageView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  wideHeader: { flexDirection: 'row', alignItems: 'center' },
  wideHeading: { flex: 1 },
});
