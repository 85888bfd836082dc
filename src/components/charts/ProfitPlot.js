import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Line, Svg } from 'react-native-svg';

import { getDayStart } from '@/domain/calendar';
import { useFormatters } from '@/i18n/useFormatters';
import { getProfitTone, useColors } from '@/theme';

import { FittedText } from '../ui';
import { buildDateTicks } from './axisTicks';
import { SeriesArea } from './SeriesArea';
import { buildSeriesPaths, getProfitExtent } from './seriesGeometry';
import { SignGradient, useGradientId } from './SignGradient';

export const VALUE_AXIS_WIDTH = 42;
export const DATE_AXIS_HEIGHT = 24;

const LABEL_HEIGHT = 20;
const DATE_LABEL_WIDTH = 52;
/** gifted-charts draws its maximum value this far below the top of its canvas. */
const LIBRARY_TOP_PADDING = 10;

/** gifted-charts mis-sizes negative ranges and spaces points by index, so it receives plot coordinates, not cents. */
function SeriesLine({ points, scale }) {
  const colors = useColors();
  const gradientId = useGradientId();
  const { minCents, maxCents } = getProfitExtent(points);
  const data = points.map((point, index) => ({
    value: scale.height - scale.getY(point.profitCents),
    spacing: scale.getX((points[index + 1] ?? point).dayNumber) - scale.getX(point.dayNumber),
  }));
  // A series that stays on one side of zero has one colour, so the stroke is not split where it touches zero.
  const renderGradient = () => (
    <SignGradient
      id={gradientId}
      scale={scale}
      top={LIBRARY_TOP_PADDING}
      positiveColor={colors[getProfitTone(maxCents || minCents)]}
      negativeColor={colors[getProfitTone(minCents || maxCents)]}
    />
  );

  return (
    <View style={styles.line}>
      <LineChart
        data={data}
        width={scale.width}
        height={scale.height}
        maxValue={scale.height}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={LIBRARY_TOP_PADDING}
        thickness={2}
        strokeLinecap="round"
        hideAxesAndRules
        hideDataPoints
        disableScroll
        lineGradient
        lineGradientId={gradientId}
        lineGradientComponent={renderGradient}
      />
    </View>
  );
}

function AxisLabels({ points, scale, valueTicks }) {
  const { formatAxisMoney, formatShortDate, formatShortMonth, formatYear } = useFormatters();
  const dateFormatters = { day: formatShortDate, month: formatShortMonth, year: formatYear };
  const maxLabelLeft = scale.width - DATE_LABEL_WIDTH * 0.75;
  return (
    <>
      {valueTicks.map((cents) => (
        <View key={cents} style={[styles.valueLabel, { top: scale.getY(cents) - LABEL_HEIGHT / 2 }]}>
          <FittedText variant="caption" tone="secondary">
            {formatAxisMoney(cents)}
          </FittedText>
        </View>
      ))}
      {buildDateTicks(points[0].dayNumber, points.at(-1).dayNumber).map(({ dayNumber, unit }) => (
        <View
          key={dayNumber}
          style={[styles.dateLabel, { left: Math.min(scale.getX(dayNumber) - DATE_LABEL_WIDTH / 2, maxLabelLeft) }]}
        >
          <FittedText variant="caption" tone="secondary">
            {dateFormatters[unit](getDayStart(dayNumber))}
          </FittedText>
        </View>
      ))}
    </>
  );
}

/** The rules, area, line and axis labels. It is memoized so that scrubbing redraws only the cursor. */
export const ProfitPlot = memo(function ProfitPlot({ points, scale, valueTicks }) {
  const colors = useColors();
  const { areaPath } = buildSeriesPaths(points, scale);
  return (
    <View aria-hidden style={styles.plot}>
      <Svg
        width={scale.width}
        height={scale.height + 2}
        viewBox={`0 -1 ${scale.width} ${scale.height + 2}`}
        style={styles.rules}
      >
        {valueTicks.map((cents) => (
          <Line
            key={cents}
            x2={scale.width}
            y1={scale.getY(cents)}
            y2={scale.getY(cents)}
            stroke={cents === 0 ? colors.chartOther : colors.border}
            strokeDasharray={cents === 0 ? '3 3' : undefined}
          />
        ))}
        <SeriesArea path={areaPath} scale={scale} positiveColor={colors.profit} negativeColor={colors.loss} />
      </Svg>
      <SeriesLine points={points} scale={scale} />
      <AxisLabels points={points} scale={scale} valueTicks={valueTicks} />
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  rules: { position: 'absolute', top: -1 },
  line: { position: 'absolute', left: 0, right: 0, top: -LIBRARY_TOP_PADDING },
  valueLabel: {
    position: 'absolute',
    left: -VALUE_AXIS_WIDTH,
    width: VALUE_AXIS_WIDTH - 4,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  dateLabel: { position: 'absolute', bottom: -DATE_AXIS_HEIGHT, width: DATE_LABEL_WIDTH, alignItems: 'center' },
});
